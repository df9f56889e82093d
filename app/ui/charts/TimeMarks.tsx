import {type FC, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedSheet} from '../../theme';
import {Icon, type IconName} from '../icons/Icon';
import {Text} from '../Text';
import {useSize} from '../useSize';
import {clampTo, fractionOf, type TimeRange} from './playhead';

/** A moment that stands out on a time axis. */
export interface TimeMark {
  t: number;
  /** Its head is an icon, or else a number in a disc. */
  head: IconName | number;
}

interface TimeMarksProps {
  /** Where heads would overlap, the earlier in this list keeps its own. */
  marks: TimeMark[];
  range: TimeRange;
  /** For a plot under another that has the heads. */
  linesOnly?: boolean;
}

const HEAD = 15;
const LINES_APART = 6;
/** A race's range runs from fix to fix, so its gun may lie just outside. */
const SLACK = 0.02;

const useSheet = themedSheet(({colors}) => ({
  over: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HEAD,
    alignItems: 'center',
  },
  // The line is the flag's pole.
  onPole: {left: 3.5},
  line: {flex: 1, width: 1, opacity: 0.6, backgroundColor: colors.outline},
  disc: {borderRadius: HEAD, backgroundColor: colors.mark},
  number: {fontWeight: '700'},
}));

export const MarkHead: FC<Pick<TimeMark, 'head'> & {size?: number}> = ({
  head,
  size = HEAD,
}) => {
  const sheet = useSheet();
  return typeof head === 'number' ? (
    <View style={[sheet.disc, {width: size, height: size}]}>
      <Text
        centered
        color="onMark"
        allowFontScaling={false}
        style={[sheet.number, {fontSize: size * 0.66, lineHeight: size}]}>
        {head}
      </Text>
    </View>
  ) : (
    <Icon name={head} size={size} />
  );
};

/** Each mark's place along `width`, and whether it has room for its head, or even for its line. */
const placed = (marks: TimeMark[], range: TimeRange, width: number) => {
  const slackMs = (range.toMs - range.fromMs) * SLACK;
  const kept: {x: number; head: TimeMark['head'] | null}[] = [];
  for (const {t, head} of marks) {
    const x = fractionOf(range, t) * width;
    const near = kept.filter(other => Math.abs(other.x - x) <= HEAD);
    if (
      Math.abs(clampTo(range, t) - t) <= slackMs &&
      near.every(other => Math.abs(other.x - x) > LINES_APART)
    ) {
      kept.push({x, head: near.some(other => other.head) ? null : head});
    }
  }
  return kept;
};

/** A line at each mark, laid over a plot. */
export const TimeMarks = memo(({marks, range, linesOnly}: TimeMarksProps) => {
  const sheet = useSheet();
  const [size, onLayout] = useSize();
  return (
    <View aria-hidden onLayout={onLayout} style={sheet.over}>
      {size &&
        placed(marks, range, size.width).map(({x, head}) => (
          <View key={x} style={[sheet.mark, {left: x - HEAD / 2}]}>
            {head && !linesOnly && (
              <View style={head === 'flag' && sheet.onPole}>
                <MarkHead head={head} />
              </View>
            )}
            <View style={sheet.line} />
          </View>
        ))}
    </View>
  );
});
