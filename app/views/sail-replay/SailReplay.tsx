import type {AnalysedSail} from '@sailtrack/core/analysis';
import {statedWindDeg} from '@sailtrack/core/debrief';
import {type FC, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Replay} from '../../components/replay/Replay';
import {ChartLegend} from '../../components/sails/Legend';
import {LoadedSail} from '../../components/sails/LoadedSail';
import {raceMarks, startRange} from '../../components/sails/raceMarks';
import {raceName} from '../../components/sails/raceNames';
import {Readout} from '../../components/sails/Readout';
import {SpeedStrip} from '../../components/sails/SpeedStrip';
import {trackCamera} from '../../components/sails/trackCamera';
import {
  linesBySide,
  linesBySpeed,
  speedRangeOf,
} from '../../components/sails/trackLines';
import {useRaceDrawing} from '../../components/sails/useRaceDrawing';
import {useStudy} from '../../components/sails/useStudy';
import {WindPlate} from '../../components/wind/WindPlate';
import {joinFacts} from '../../locale/format';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {useSail} from '../../services/library';
import {useTheme} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import {stretchOver} from '../../ui/charts/playhead';
import {messages} from '../sail-detail/messages';

interface SailReplayProps {
  sailId: string;
  /** As Sail detail read it, which may be under a fleet's wind or a viewer's pick. */
  analysed?: AnalysedSail;
  /** The index of the one race to play, from its approach. */
  race?: number;
  /** Where to begin. */
  atMs?: number;
}

interface OneBoatProps extends Pick<SailReplayProps, 'race' | 'atMs'> {
  whole: AnalysedSail;
}

const sheet = StyleSheet.create({
  wind: {position: 'absolute', top: 8, left: 8},
});

const OneBoat: FC<OneBoatProps> = ({whole, race: index, atMs}) => {
  const {colors} = useTheme();
  const {ownBoat} = useChartColors();
  const race = index === undefined ? undefined : whole.races.at(index);
  const study = useStudy(
    whole,
    useMemo(
      () =>
        race ? stretchOver({...startRange(race), toMs: race.finish.t}) : null,
      [race],
    ),
  );
  const {track, wind} = study.analysed;
  const races = useMemo(() => (race ? [race] : whole.races), [race, whole]);
  const course = useRaceDrawing(races);
  const [windUp, setWindUp] = useState(!!race);
  const bearingDeg = wind && windUp ? statedWindDeg(wind) : 0;

  const camera = useMemo(
    () => trackCamera(track, bearingDeg),
    [track, bearingDeg],
  );
  const {speeds, marks, ...drawing} = useMemo(() => {
    const range = wind ? null : speedRangeOf(study.series);
    return {
      speeds: range,
      marks: raceMarks(races),
      boats: [{id: 'boat', track, color: ownBoat}],
      markers: course.markers,
      lines: [
        ...course.lines,
        ...(range
          ? linesBySpeed(study.series, range, colors)
          : linesBySide(study.series, colors)),
      ],
    };
  }, [study, track, wind, races, course, colors, ownBoat]);

  const overlay = (
    <>
      <View style={sheet.wind}>
        {wind && <WindPlate wind={wind} windUp={windUp} onChange={setWindUp} />}
      </View>
      <ChartLegend speeds={speeds} />
    </>
  );

  return (
    <Replay
      {...drawing}
      camera={camera}
      // Played from its end, a replay would stop at once.
      startT={atMs !== undefined && atMs < study.range.toMs ? atMs : undefined}
      plot={<SpeedStrip study={study} marks={marks} />}
      overlay={overlay}>
      {playhead => (
        <Readout study={study} playhead={playhead} showTime={false} />
      )}
    </Replay>
  );
};

export const SailReplay: FC<SailReplayProps> = ({
  sailId,
  analysed: asRead,
  ...props
}) => {
  const text = useText();
  useTopBar(
    joinFacts(
      text(messages.replay),
      props.race !== undefined && raceName(text, props.race),
    ),
  );
  return (
    <LoadedSail state={useSail(sailId)}>
      {({analysed}) => <OneBoat whole={asRead ?? analysed} {...props} />}
    </LoadedSail>
  );
};
