import type {AnalysedSail} from '@sailtrack/core/analysis';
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
  analysed: AnalysedSail;
}

const OneBoat: FC<OneBoatProps> = ({analysed}) => {
  const {ownBoat, noSignal} = useChartColors();
  const study = useStudy(analysed);
  const boats = useMemo(
    () => [{id: 'boat', track: analysed.track, color: ownBoat}],
    [analysed, ownBoat],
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
  race?: number;
  atMs?: number;
}

export const SailReplay: FC<SailReplayProps> = ({sailId}) => {
  useTopBar(useText()(messages.replay));
  return (
    <LoadedSail state={useSail(sailId)}>
      {({analysed}) => <OneBoat analysed={analysed} />}
    </LoadedSail>
  );
};
