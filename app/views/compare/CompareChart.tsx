import type {RaceEvent} from '@sailtrack/core/api/events';
import {statedWindDeg} from '@sailtrack/core/debrief';
import type {FleetBoat, Starter} from '@sailtrack/core/fleet';
import {isoTime} from '@sailtrack/core/time';
import {sliceTrack} from '@sailtrack/core/track';
import type {Wind} from '@sailtrack/core/wind';
import {type FC, type ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MapLine} from '../../components/map';
import {FleetChart, type Following} from '../../components/replay/FleetChart';
import {messages as replayMessages} from '../../components/replay/messages';
import {trackCamera} from '../../components/sails/trackCamera';
import {WindPlate} from '../../components/wind/WindPlate';
import {useText} from '../../locale/text';
import {useTheme} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import type {Playhead, TimeRange} from '../../ui/charts/playhead';
import type {Scene} from './scene';
import type {NamedBoat} from './useBoats';
import {useCourse} from './useCourse';

interface CompareChartProps extends Following {
  scene: Scene;
  boats: NamedBoat[];
  playhead: Playhead;
  wind: Wind | null;
  event?: RaceEvent;
  /** The stretches that a sentence speaks of. */
  evidence: TimeRange[] | null;
  onShowAll: () => void;
  button: ReactNode;
}

const sheet = StyleSheet.create({
  wind: {position: 'absolute', top: 8, left: 8},
});

const during = ({sail}: FleetBoat, {fromMs, toMs}: TimeRange) =>
  sliceTrack(sail.track, {from: isoTime(fromMs), to: isoTime(toMs)});

const racedBy = ({boat, race}: Starter) =>
  during(boat, {fromMs: race.gun.t, toMs: race.finish.t});

/** What is drawn of each of the pair: the evidence, or else all that she sailed in the race or the day. */
const wakesOf = ({pair, duel}: Scene, evidence: TimeRange[] | null) =>
  [pair?.boat, pair?.rival].map(boat => {
    if (boat && evidence) {
      return evidence.flatMap(stretch => during(boat, stretch));
    }
    const starter = duel?.race.starters.find(each => each.boat === boat);
    return starter ? racedBy(starter) : (boat?.sail.track ?? []);
  });

export const CompareChart: FC<CompareChartProps> = ({
  scene,
  wind,
  event,
  evidence,
  onShowAll,
  ...chart
}) => {
  const text = useText();
  const colors = useChartColors();
  const isNight = useTheme().name === 'night';
  const {duel} = scene;
  const [wantsWindUp, setWantsWindUp] = useState<boolean | null>(null);
  const windUp = wind !== null && (wantsWindUp ?? duel !== null);
  const bearingDeg = windUp ? statedWindDeg(wind) : 0;
  const course = useCourse(duel?.race, event);

  const {lines, camera} = useMemo(() => {
    const wakes = wakesOf(scene, evidence);
    const drawn = wakes.flatMap((wake, index) =>
      wake.map((points): MapLine => ({
        points,
        color: colors.fleet[index],
        width: evidence ? 3 : 1,
        under: !evidence,
        dash: isNight && index > 0 ? 'dashed' : undefined,
      })),
    );
    return {
      lines: [...drawn, ...course.lines],
      camera: evidence
        ? trackCamera(wakes.flat(), bearingDeg)
        : trackCamera(
            scene.duel?.race.starters.flatMap(racedBy) ??
              scene.boats.flatMap(({track}) => track),
            bearingDeg,
            course.markers.map(({position}) => position),
          ),
    };
  }, [scene, evidence, course, bearingDeg, colors, isNight]);

  return (
    <FleetChart
      name={text(replayMessages.chart)}
      {...chart}
      {...{lines, camera}}
      markers={course.markers}
      subject={camera}
      onShowAll={evidence ? onShowAll : undefined}>
      <View style={sheet.wind}>
        {wind && (
          <WindPlate wind={wind} windUp={windUp} onChange={setWantsWindUp} />
        )}
      </View>
    </FleetChart>
  );
};
