import type {SailReport} from '@sailtrack/core/analysis';
import type {Track} from '@sailtrack/core/track';
import {type FC, useMemo} from 'react';
import {Replay} from '../../components/replay/Replay';
import {LoadedSail} from '../../components/sails/LoadedSail';
import {Readout} from '../../components/sails/Readout';
import {useStudy} from '../../components/sails/useStudy';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {useSail} from '../../services/library';
import {useChartColors} from '../../theme/chartColors';
import {messages} from '../sail-detail/messages';

interface OneBoatProps {
  track: Track;
  report: SailReport;
}

const OneBoat: FC<OneBoatProps> = ({track, report}) => {
  const {ownBoat, noSignal} = useChartColors();
  const study = useStudy(track, report, null);
  const boats = useMemo(
    () => [{id: 'boat', track: study.track, color: ownBoat}],
    [study, ownBoat],
  );
  const lines = useMemo(
    () => study.series.map(points => ({points, color: noSignal, width: 1})),
    [study, noSignal],
  );
  return (
    <Replay boats={boats} lines={lines}>
      {playhead => (
        <Readout study={study} playhead={playhead} showTime={false} />
      )}
    </Replay>
  );
};

interface SailReplayProps {
  sailId: string;
}

export const SailReplay: FC<SailReplayProps> = ({sailId}) => {
  useTopBar(useText()(messages.replay));
  return (
    <LoadedSail state={useSail(sailId)}>
      {({track, report}) => <OneBoat track={track} report={report} />}
    </LoadedSail>
  );
};
