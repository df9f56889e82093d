import {CAUSES, lossesTo, totalLoss} from '@sailtrack/core/fleet';
import type {FC} from 'react';
import {View} from 'react-native';
import {legName} from '../../components/sails/raceNames';
import {UNKNOWN} from '../../locale/format';
import {useText} from '../../locale/text';
import {themedSheet} from '../../theme';
import {Icon} from '../../ui/icons/Icon';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import type {Duel} from './scene';

/** A few seconds must not fill a column. */
const MIN_SCALE_S = 20;

/** Of half a column, so that two bars never touch. */
const BAR_PERCENT = 90;

const useSheet = themedSheet(({colors}) => ({
  key: {marginBottom: 6, marginRight: -8},
  title: {flexGrow: 1},
  between: {
    width: 1,
    height: 14,
    marginHorizontal: 6,
    backgroundColor: colors.outline,
  },
  keyName: {flexShrink: 1, fontWeight: '600'},
  row: {alignItems: 'stretch', minHeight: 28},
  sum: {marginTop: 2, borderTopWidth: 1, borderColor: colors.outline},
  name: {flex: 1.25, alignSelf: 'center'},
  head: {flex: 1, fontSize: 11, fontWeight: '600'},
  unknown: {flex: 1, alignSelf: 'center'},
  cell: {flex: 1, flexDirection: 'row'},
  half: {flex: 1, justifyContent: 'center'},
  left: {
    alignItems: 'flex-end',
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  right: {alignItems: 'flex-start'},
  lost: {height: 14, minWidth: 1, backgroundColor: colors.rival},
  won: {height: 14, minWidth: 1, backgroundColor: colors.accent},
  seconds: {paddingHorizontal: 3, fontSize: 12, fontVariant: ['tabular-nums']},
  total: {width: 42, alignSelf: 'center', textAlign: 'right', fontSize: 14},
  totalHead: {width: 42, textAlign: 'right', fontSize: 11, fontWeight: '600'},
}));

const colorOf = (lossS: number) =>
  lossS === 0 ? 'textMuted' : lossS > 0 ? 'rival' : 'accent';

/** A bar towards whoever gained, with its seconds across the line from it. */
const Bar: FC<{lossS: number; scaleS: number}> = ({lossS, scaleS}) => {
  const sheet = useSheet();
  const width = `${(Math.abs(lossS) / scaleS) * BAR_PERCENT}%` as const;
  const seconds = (
    <Text variant="caption" color={colorOf(lossS)} style={sheet.seconds}>
      {Math.abs(lossS)}
    </Text>
  );
  return (
    <View style={sheet.cell}>
      <View style={[sheet.half, sheet.left]}>
        {lossS < 0 ? (
          <View style={[sheet.won, {width}]} />
        ) : (
          lossS > 0 && seconds
        )}
      </View>
      <View style={[sheet.half, sheet.right]}>
        {lossS > 0 ? <View style={[sheet.lost, {width}]} /> : seconds}
      </View>
    </View>
  );
};

/** Each leg's seconds, by cause. The sentences under it say the same, so a screen reader skips it. */
export const GainsTable: FC<Duel> = ({race, boat, rival}) => {
  const sheet = useSheet();
  const text = useText();
  const legs = lossesTo(boat, rival);
  const kinds = race.legs.map(kind => ({kind}));
  const rows = [
    ...legs.map((leg, index) => ({...leg, name: legName(text, kinds, index)})),
    {
      name: text(messages.total),
      lossS: totalLoss(legs),
      isExplained: legs.every(({isExplained}) => isExplained),
    },
  ];
  const scaleS = Math.max(
    MIN_SCALE_S,
    ...rows.flatMap(({lossS, isExplained}) =>
      isExplained ? CAUSES.map(cause => Math.abs(lossS[cause])) : [],
    ),
  );

  return (
    <View aria-hidden>
      <Row gap={0} style={sheet.key}>
        <Text variant="label" style={sheet.title}>
          {text(messages.inSeconds)}
        </Text>
        <Icon name="menu-left" color="accent" />
        <Text
          variant="caption"
          color="accent"
          numberOfLines={1}
          style={sheet.keyName}>
          {boat.boat.name}
        </Text>
        <View style={sheet.between} />
        <Text
          variant="caption"
          color="rival"
          numberOfLines={1}
          style={sheet.keyName}>
          {rival.boat?.name ?? text(messages.fleet)}
        </Text>
        <Icon name="menu-right" color="rival" />
      </Row>
      <Row gap={2}>
        <View style={sheet.name} />
        {CAUSES.map(cause => (
          <Text key={cause} variant="caption" centered style={sheet.head}>
            {text(messages[cause])}
          </Text>
        ))}
        <Text variant="caption" style={sheet.totalHead}>
          {text(messages.total)}
        </Text>
      </Row>
      {rows.map(({name, lossS, isExplained}, index) => (
        <Row
          key={index}
          gap={2}
          style={[sheet.row, index === legs.length && sheet.sum]}>
          <Text variant="caption" color="text" style={sheet.name}>
            {name}
          </Text>
          {CAUSES.map(cause =>
            isExplained ? (
              <Bar key={cause} lossS={lossS[cause]} scaleS={scaleS} />
            ) : (
              <Text
                key={cause}
                variant="caption"
                centered
                style={sheet.unknown}>
                {UNKNOWN}
              </Text>
            ),
          )}
          <Text
            variant="figure"
            color={colorOf(lossS.total)}
            style={sheet.total}>
            {lossS.total > 0
              ? `−${lossS.total}`
              : lossS.total < 0
                ? `+${-lossS.total}`
                : 0}
          </Text>
        </Row>
      ))}
    </View>
  );
};
