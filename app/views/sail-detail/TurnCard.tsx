import type {AnalysedSail, Manoeuvre} from '@sailtrack/core/analysis';
import {bestLike, speedCurve} from '@sailtrack/core/debrief';
import {SECOND_MS} from '@sailtrack/core/time';
import {type FC, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, themedSheet} from '../../theme';
import {type Curve, Plot, type Plotted} from '../../ui/charts/Plot';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import type {Moment} from './MomentList';

interface TurnCardProps {
  whole: AnalysedSail;
  manoeuvre: Manoeuvre;
  described: Moment;
  time: string;
  onPress: () => void;
}

const RANGE = {fromMs: -20 * SECOND_MS, toMs: 40 * SECOND_MS};
const HEADROOM = 1.04;
/** Of the top speed, kept under the lowest: from zero, every gybe would look flat. */
const FOOT_SHARE = 0.2;

const useSheet = themedSheet(({colors}) => ({
  card: {
    flex: 1,
    gap: 2,
    padding: 10,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  head: {minHeight: 24, flexWrap: 'wrap', columnGap: 6},
  badge: {marginLeft: 'auto'},
  plot: {height: 52, marginVertical: 2},
  middle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${(100 * RANGE.fromMs) / (RANGE.fromMs - RANGE.toMs)}%`,
    width: StyleSheet.hairlineWidth,
    backgroundColor: colors.outline,
  },
}));

const plotOf = (whole: AnalysedSail, manoeuvre: Manoeuvre): Plotted | null => {
  const samplesOf = (one: Manoeuvre | null) =>
    (one ? speedCurve(whole, one) : []).map(({atS, sogKn}) => ({
      t: atS * SECOND_MS,
      value: sogKn,
    }));
  const own = samplesOf(manoeuvre);
  const best = samplesOf(bestLike(whole, manoeuvre));
  const curves: Curve[] = [
    {samples: best, color: 'text', dashed: true},
    {samples: own, color: 'accent', filled: true},
  ];
  const speedsKn = [...own, ...best].map(({value}) => value);
  const topKn = Math.max(...speedsKn);
  return own.length > 1
    ? {
        curves: curves.filter(({samples}) => samples.length > 1),
        range: RANGE,
        min: Math.max(0, Math.min(...speedsKn) - FOOT_SHARE * topKn),
        max: HEADROOM * topKn,
      }
    : null;
};

/** A tack or gybe, with its speed drawn over that of the day's best. The upright line is mid-turn. */
export const TurnCard: FC<TurnCardProps> = ({
  whole,
  manoeuvre,
  described: {title, badge, value, details = []},
  time,
  onPress,
}) => {
  const sheet = useSheet();
  const plotted = useMemo(() => plotOf(whole, manoeuvre), [whole, manoeuvre]);
  return (
    <Touchable onPress={onPress} style={sheet.card}>
      <Row gap={0} style={sheet.head}>
        <Text variant="caption">{`${time} ${title}`}</Text>
        <View style={sheet.badge}>{badge}</View>
      </Row>
      {manoeuvre.lossM === null ? (
        <Text color="textMuted">{value}</Text>
      ) : (
        <Text variant="strong">{value}</Text>
      )}
      {plotted && (
        <View style={sheet.plot}>
          <View style={sheet.middle} />
          <Plot {...plotted} />
        </View>
      )}
      <Text variant="caption">{details.filter(Boolean).join('\n')}</Text>
    </Touchable>
  );
};
