import {type FC, useMemo} from 'react';
import {fleetColor} from '../../components/race/usePlaceRows';
import {Replay} from '../../components/replay/Replay';
import {AsSailed} from '../../components/sails/AsSailed';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {useSources} from '../../services/fleet';
import {useRecheck} from '../../store/useRecheck';
import {useChartColors} from '../../theme/chartColors';
import {Empty} from '../../ui/states/Empty';
import {Failed} from '../../ui/states/Failed';
import {Loading} from '../../ui/states/Loading';
import {messages} from './messages';

interface CompareProps {
  /** Of my sails, others' sails and imported boats, in any order. A link joins them with commas. */
  sailIds: string[] | string;
}

export const Compare: FC<CompareProps> = ({sailIds}) => {
  const text = useText();
  const {fleet} = useChartColors();
  const {sources, failures, reload} = useSources(String(sailIds).split(','));
  useRecheck(reload);
  useTopBar(text(messages.title));
  const boats = useMemo(
    () =>
      sources
        ?.filter(({track}) => track.length > 0)
        .map(({id, name, isMine, track}, index) => ({
          id,
          track,
          label: isMine ? text(messages.you) : name,
          color: fleetColor(fleet, index),
          featured: isMine,
        })),
    [sources, fleet, text],
  );

  if (!boats) {
    return <Loading />;
  }
  if (boats.length === 0) {
    return failures.length > 0 ? (
      <Failed error={failures[0]} onRetry={reload} />
    ) : (
      <Empty icon="sail-boat" text={text(messages.none)} />
    );
  }
  return (
    <AsSailed track={boats[0].track}>
      <Replay boats={boats} />
    </AsSailed>
  );
};
