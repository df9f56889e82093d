import type {Track} from '@sailtrack/core/track';
import type {FC} from 'react';
import {common} from '../../components/messages';
import type {SwipeAction} from '../../components/SwipeRow';
import {useText} from '../../helpers/locale';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useSail} from '../../services/library';
import {LoadedSail} from './LoadedSail';
import {messages} from './messages';
import {SailActions} from './SailActions';
import {SailHeading} from './SailHeading';
import {SailStudy} from './SailStudy';
import {useDeleteSail} from './useDeleteSail';

interface SailDetailProps {
  sailId: string;
}

const NOTHING_HIDDEN: Track = [];

export const SailDetail: FC<SailDetailProps> = ({sailId}) => {
  const text = useText();
  const {open, close} = useNavigation();
  const deleteSail = useDeleteSail();
  const state = useSail(sailId);
  const {entry} = state;
  useTopBar(state.sail?.title ?? text(messages.title));

  const actions: SwipeAction[] = [
    {
      icon: 'play-circle-outline',
      label: text(messages.replay),
      onPress: () => open('SailReplay', {sailId}),
    },
  ];
  if (entry) {
    actions.push(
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
    <LoadedSail state={state}>
      {({sail, track, report}) => (
        <SailStudy
          track={track}
          report={report}
          starts={sail.starts}
          hidden={NOTHING_HIDDEN}
          heading={<SailHeading sail={sail} startedAt={report.startedAt} />}
          actions={<SailActions actions={actions} />}
          onEnterWind={
            entry ? () => open('EditSail', {sailId, windOnly: true}) : undefined
          }
        />
      )}
    </LoadedSail>
  );
};
