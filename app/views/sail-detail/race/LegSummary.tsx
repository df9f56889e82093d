import type {LegFigures} from '@sailtrack/core/debrief';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {messages as sailMessages} from '../../../components/sails/messages';
import {legName} from '../../../components/sails/raceNames';
import type {Message} from '../../../i18n/scopedMessages';
import {UNKNOWN, useFormat} from '../../../locale/format';
import {useText} from '../../../locale/text';
import {GUTTER} from '../../../theme';
import {Table} from '../../../ui/Table';
import {Text} from '../../../ui/Text';
import {messages as detailMessages} from '../messages';
import type {RaceProps} from '../reading';
import {LegEvents} from './CourseLog';
import {Headline} from './Headline';
import {messages} from './messages';
import {CostRows} from './RemarkRow';

/** A row, which is left out if no lap has a figure for it. */
type Measure = [
  name: Message,
  show: (leg: LegFigures) => string | false | null,
];

const sheet = StyleSheet.create({
  table: {paddingHorizontal: GUTTER},
  head: {fontWeight: '600', textAlign: 'right'},
});

/** One leg's figures, beside those of the same leg on another lap. */
export const LegSummary: FC<RaceProps & {index: number}> = props => {
  const text = useText();
  const format = useFormat();
  const {
    reading,
    debrief: {legs, verdict},
    index,
  } = props;
  const {range} = reading.study;
  const {otherLap} = legs[index];
  const laps = otherLap === null ? [index] : [index, otherLap];
  const name = legName(text, legs, index);

  const measures: Measure[] = [
    [sailMessages.duration, leg => format.clock(leg.durationS)],
    [messages['leg.vmg'], leg => format.speed(leg.vmgKn)],
    [detailMessages['sides.speed'], leg => format.speed(leg.avgSogKn)],
    [messages['leg.sailed'], leg => format.metres(leg.distanceM)],
    [messages['leg.straight'], leg => format.metres(leg.straightM)],
    [detailMessages.tacks, ({tacks}) => tacks > 0 && format.number(tacks)],
    [
      detailMessages.quickTacks,
      ({quickTacks}) => quickTacks > 0 && format.number(quickTacks),
    ],
    [detailMessages.gybes, ({gybes}) => gybes > 0 && format.number(gybes)],
    [
      messages['leg.turnsCost'],
      ({turnsLossS}) => turnsLossS > 0 && format.seconds(turnsLossS),
    ],
    [
      messages['leg.side'],
      ({side}) => side && text(messages['leg.sideTaken'], {side}),
    ],
    [
      messages['leg.lifted'],
      ({beat}) =>
        !!beat &&
        beat.liftedS + beat.headedS > 0 &&
        text(messages['leg.countOf'], {
          count: format.clock(beat.liftedS),
          all: format.clock(beat.liftedS + beat.headedS),
        }),
    ],
    [
      messages['leg.headers'],
      ({beat}) =>
        !!beat?.headers &&
        text(messages['leg.countOf'], {
          count: beat.headersTackedOn,
          all: beat.headers,
        }),
    ],
    [
      messages['leg.overstood'],
      ({beat}) => beat && format.metres(beat.overstoodM),
    ],
  ];
  const rows = measures.flatMap(([message, show]) => {
    const values = laps.map(lap => show(legs[lap]));
    return values.some(Boolean)
      ? {name: text(message), values: values.map(value => value || UNKNOWN)}
      : [];
  });
  const isEstimated =
    reading.whole.wind?.source !== 'instruments' &&
    laps.some(lap => legs[lap].beat?.liftedS || legs[lap].beat?.headedS);
  const costs = verdict.costs.filter(({evidence}) =>
    evidence.stretches.every(({fromMs, toMs}) => {
      const middleMs = (fromMs + toMs) / 2;
      return range.fromMs <= middleMs && middleMs <= range.toMs;
    }),
  );

  return (
    <>
      <Headline title={name}>
        <Text variant="caption">
          {text(detailMessages['stretch.chosen'], {
            from: format.time(range.fromMs),
            to: format.time(range.toMs),
          })}
        </Text>
      </Headline>
      <CostRows reading={reading} costs={costs} />
      <View style={sheet.table}>
        <Table
          name={name}
          heads={laps.map(lap => (
            <Text
              variant="caption"
              style={sheet.head}
              color={lap === index ? 'text' : undefined}>
              {legName(text, legs, lap)}
            </Text>
          ))}
          rows={rows}
        />
        {isEstimated && (
          <Text variant="caption">{text(messages['leg.estimated'])}</Text>
        )}
      </View>
      <LegEvents {...props} alone />
    </>
  );
};
