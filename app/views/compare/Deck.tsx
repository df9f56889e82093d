import {sailSeries} from '@sailtrack/core/analysis';
import {gapSeries} from '@sailtrack/core/fleet';
import {type FC, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {messages as replayMessages} from '../../components/replay/messages';
import {Scrubber} from '../../components/replay/Scrubber';
import {RATES, type usePlayback} from '../../components/replay/usePlayback';
import {GUN_ICON, raceMarks} from '../../components/sails/raceMarks';
import {useText} from '../../locale/text';
import {GUTTER, TOUCH_TARGET} from '../../theme';
import type {Playhead} from '../../ui/charts/playhead';
import {Plot, type Plotted} from '../../ui/charts/Plot';
import {useStageShape} from '../../ui/charts/StageLayout';
import {TimeAxis} from '../../ui/charts/TimeAxis';
import {type TimeMark, TimeMarks} from '../../ui/charts/TimeMarks';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {GapPlot} from './GapPlot';
import {messages} from './messages';
import {Readout} from './Readout';
import type {Scene} from './scene';

interface DeckProps {
  scene: Scene;
  playhead: Playhead;
  playback: ReturnType<typeof usePlayback>;
}

const PLOT_POINTS = 240;
const PLOT_HEIGHT = {stacked: 60, beside: TOUCH_TARGET, wide: 110};

const sheet = StyleSheet.create({
  instruments: {
    minHeight: 50,
    maxWidth: 560,
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  rate: {width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center'},
  axis: {marginHorizontal: GUTTER},
});

const speedsOf = ({pair, range}: Scene): Plotted | null => {
  const curves = [pair?.boat, pair?.rival].flatMap((boat, index) =>
    (boat ? sailSeries(boat.sail, PLOT_POINTS) : []).map(run => ({
      samples: run.map(({t, sogKn}) => ({t, value: sogKn})),
      color: index === 0 ? ('accent' as const) : ('rival' as const),
      dashed: index > 0,
    })),
  );
  const max = Math.max(
    ...curves.flatMap(({samples}) => samples.map(({value}) => value)),
  );
  return curves.length > 0 ? {curves, range, min: 0, max} : null;
};

/** The gap at the playhead and through the race. Out of a race, the two boats' speeds. */
export const Deck: FC<DeckProps> = ({scene, playhead, playback}) => {
  const {range} = scene;
  const {playing, toggle, rate, setRate} = playback;
  const text = useText();
  const height = PLOT_HEIGHT[useStageShape()];
  const {gaps, speeds, marks} = useMemo(() => {
    const {duel, races, markNumbers} = scene;
    return duel
      ? {
          gaps: gapSeries(duel.race, duel.boat, duel.rival),
          marks: raceMarks([duel.boat.race]).map(({t, head}) => ({
            t,
            head: typeof head === 'number' ? markNumbers[head - 1] : head,
          })),
        }
      : {
          speeds: speedsOf(scene),
          marks: races.map(({gunT}): TimeMark => ({t: gunT, head: GUN_ICON})),
        };
  }, [scene]);

  return (
    <>
      <Row gap={0} style={sheet.instruments}>
        <Readout {...{scene, gaps, playhead}} />
        <Touchable
          repeats
          aria-label={text(messages.rate, {rate})}
          onPress={() =>
            setRate(RATES[(RATES.indexOf(rate) + 1) % RATES.length])
          }
          style={sheet.rate}>
          <Text variant="strong" color="accent" centered>
            {rate}×
          </Text>
        </Touchable>
        <IconButton
          icon={playing ? 'pause-circle' : 'play-circle'}
          size={36}
          label={text(replayMessages[playing ? 'pause' : 'play'])}
          onPress={toggle}
        />
      </Row>
      <Scrubber playhead={playhead} range={range} height={height}>
        {(gaps || speeds) && (
          <>
            {gaps && <GapPlot gaps={gaps} range={range} />}
            {speeds && <Plot {...speeds} />}
            <TimeMarks marks={marks} range={range} />
          </>
        )}
      </Scrubber>
      <TimeAxis range={range} style={sheet.axis} />
    </>
  );
};
