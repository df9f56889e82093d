import type {Track} from '@sailtrack/core/track';
import type {FC} from 'react';
import {LoadedSail} from '../../components/sails/LoadedSail';
import {useDeleteSail} from '../../components/sails/useDeleteSail';
import {AsOthersNotice, SailOwner, SharingRows} from '../../components/sharing';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useSail} from '../../services/library';
import {useSailCut} from '../../services/privacy';
import type {IconAction} from '../../ui/actions';
import {messages as sharePhotoMessages} from '../share-photo/messages';
import {messages} from './messages';
import {SailActions} from './SailActions';
import {SailHeading} from './SailHeading';
import {SailStudy} from './SailStudy';

interface SailDetailProps {
  sailId: string;
  /** My own sail, as the server gives it to others. */
  asOthers?: boolean;
}

const NOTHING_HIDDEN: Track = [];

export const SailDetail: FC<SailDetailProps> = ({sailId, asOthers}) => {
  const text = useText();
  const {open, close} = useNavigation();
  const deleteSail = useDeleteSail();
  const state = useSail(sailId, {asOthers});
  const {entry} = state;
  const hidden = useSailCut(entry, state.track)?.hidden ?? NOTHING_HIDDEN;
  useTopBar(state.sail?.title ?? text(messages.title));

  const actions: IconAction[] = [
    {
      icon: 'play-circle-outline',
      label: text(messages.replay),
      onPress: () => open('SailReplay', {sailId}),
    },
  ];
  if (entry) {
    actions.push(
      {
        icon: 'share-variant-outline',
        label: text(sharePhotoMessages.title),
        onPress: () => open('SharePhoto', {sailId}),
      },
      {
        icon: 'pencil-outline',
        label: text(common.edit),
        onPress: () => open('EditSail', {sailId}),
      },
      {
        icon: 'delete-outline',
        label: text(common.delete),
        danger: true,
        onPress: () => deleteSail(entry, close),
      },
    );
  }

  return (
    <>
      {asOthers && <AsOthersNotice sailId={sailId} />}
      <LoadedSail state={state}>
        {({sail, analysed}) => (
          <SailStudy
            analysed={analysed}
            starts={sail.starts}
            hidden={hidden}
            heading={
              <>
                {'userId' in sail && <SailOwner userId={sail.userId} />}
                <SailHeading sail={sail} startedAt={analysed.startedAt} />
              </>
            }
            actions={
              <>
                {!asOthers && <SailActions actions={actions} />}
                {entry && (
                  <SharingRows entry={entry} partlyHidden={hidden.length > 0} />
                )}
              </>
            }
            entry={entry}
          />
        )}
      </LoadedSail>
    </>
  );
};
