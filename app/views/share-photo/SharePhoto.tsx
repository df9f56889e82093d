import {type FC, useState} from 'react';
import {LoadedSail} from '../../components/sails/LoadedSail';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {useSail} from '../../services/library';
import {useSailCut} from '../../services/privacy';
import {useTheme} from '../../theme';
import {Notice} from '../../ui/Notice';
import {Empty} from '../../ui/states/Empty';
import {messages} from './messages';
import {Studio} from './Studio';
import {useCardContent} from './useCardContent';

interface CutSailProps {
  title: string;
  cut: NonNullable<ReturnType<typeof useSailCut>>;
}

const CutSail: FC<CutSailProps> = ({title, cut}) => {
  const text = useText();
  const sail = useCardContent(title, cut.visible, cut.edits);
  const [uncovered, setUncovered] = useState(false);
  const night = useTheme().name === 'night';

  if (!cut.complete || !sail) {
    return (
      <Empty
        icon="shield-home-outline"
        text={text(cut.complete ? messages.allHidden : messages.cutPending)}
      />
    );
  }
  if (night && !uncovered) {
    return (
      <Empty
        icon="eye-off-outline"
        text={text(messages.covered)}
        action={{
          label: text(messages.uncover),
          onPress: () => setUncovered(true),
        }}
      />
    );
  }
  return (
    <>
      {cut.hidden.length > 0 && (
        <Notice icon="shield-home-outline" text={text(messages.cut)} />
      )}
      <Studio sail={sail} />
    </>
  );
};

interface SharePhotoProps {
  sailId: string;
}

export const SharePhoto: FC<SharePhotoProps> = ({sailId}) => {
  const state = useSail(sailId);
  const cut = useSailCut(state.entry, state.track);
  useTopBar(useText()(messages.title));
  return (
    <LoadedSail state={state}>
      {({sail}) => cut && <CutSail title={sail.title} cut={cut} />}
    </LoadedSail>
  );
};
