import {type FC, memo} from 'react';
import {View} from 'react-native';
import {UNKNOWN} from '../../locale/format';
import {themedSheet} from '../../theme';
import {DragArea} from '../DragArea';
import {Row} from '../Layout';
import {Text} from '../Text';
import {Needle} from './Needle';
import {momentAt, type Playhead, useMomentEvery} from './playhead';
import {Plot, type Plotted} from './Plot';
import {TimeAxis} from './TimeAxis';
import {type TimeMark, TimeMarks} from './TimeMarks';

/** One figure through time. */
export interface Trace {
  title: string;
  plotted: Plotted;
  showValue: (value: number) => string;
  /** Finer than what is plotted. */
  valueAt: (t: number) => number | null;
}

interface TraceProps extends Trace {
  playhead: Playhead;
}

interface TimeChartProps extends TraceProps {
  marks: TimeMark[];
}

const REDRAW_MS = 100;
/** The room for a lane's name. */
export const LANE_NAME_WIDTH = 160;

const useSheet = themedSheet(({colors}) => ({
  head: {justifyContent: 'space-between', marginBottom: 4},
  value: {fontSize: 16, lineHeight: 20},
  plot: {height: 96},
  curves: {flex: 1},
  underHeads: {marginTop: 16},
  lane: {alignItems: 'stretch', borderTopWidth: 1, borderColor: colors.divider},
  laneName: {
    width: LANE_NAME_WIDTH,
    justifyContent: 'center',
    paddingRight: 12,
  },
  lanePlot: {flex: 1},
  scale: {
    position: 'absolute',
    right: 2,
    paddingHorizontal: 2,
    fontSize: 11,
    lineHeight: 13,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  max: {top: 0},
  min: {bottom: 0},
}));

const ValueNow: FC<TraceProps> = ({valueAt, showValue, playhead}) => {
  const sheet = useSheet();
  const value = valueAt(useMomentEvery(playhead, REDRAW_MS));
  return (
    <Text variant="figure" style={sheet.value}>
      {value === null ? UNKNOWN : showValue(value)}
    </Text>
  );
};

const Dragged: FC<TimeChartProps & {lane?: boolean}> = ({
  title,
  plotted,
  showValue,
  playhead,
  marks,
  lane,
}) => {
  const sheet = useSheet();
  const {range, min, max} = plotted;
  return (
    <DragArea
      sidewaysOnly
      role="img"
      aria-label={title}
      onDrag={({x}) => playhead.set(momentAt(range, x))}
      style={lane ? sheet.lanePlot : sheet.plot}>
      <TimeMarks marks={marks} range={range} linesOnly={lane} />
      <View
        style={[sheet.curves, !lane && marks.length > 0 && sheet.underHeads]}>
        <Plot {...plotted} />
        <Text
          variant="caption"
          allowFontScaling={false}
          style={[sheet.scale, sheet.max]}>
          {showValue(max)}
        </Text>
        {min !== 0 && (
          <Text
            variant="caption"
            allowFontScaling={false}
            style={[sheet.scale, sheet.min]}>
            {showValue(min)}
          </Text>
        )}
      </View>
      <Needle playhead={playhead} range={range} />
    </DragArea>
  );
};

/** A trace on its own time axis, with its value at the playhead. Dragging along it moves that. */
export const TimeChart = memo((props: TimeChartProps) => {
  const sheet = useSheet();
  return (
    <View>
      <Row style={sheet.head}>
        <Text variant="label" grow>
          {props.title}
        </Text>
        <ValueNow {...props} />
      </Row>
      <Dragged {...props} />
      <TimeAxis range={props.plotted.range} />
    </View>
  );
});

/** The same, as one of several that share an axis across a wide window. */
export const TimeLane = memo(
  ({height, ...props}: TimeChartProps & {height: number}) => {
    const sheet = useSheet();
    return (
      <Row gap={0} style={[sheet.lane, {minHeight: height}]}>
        <View style={sheet.laneName}>
          <Text variant="label" numberOfLines={1}>
            {props.title}
          </Text>
          <ValueNow {...props} />
        </View>
        <Dragged lane {...props} />
      </Row>
    );
  },
);
