import type {Cost, Remark} from '@sailtrack/core/debrief';
import {type FC, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSentence} from '../../../components/sails/useSentence';
import {useFormat} from '../../../locale/format';
import {useText} from '../../../locale/text';
import {GUTTER, themedSheet} from '../../../theme';
import {Icon} from '../../../ui/icons/Icon';
import {Row} from '../../../ui/Layout';
import {type ColorRole, Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import type {Reading} from '../reading';
import {messages} from './messages';

interface RemarkRowProps {
  reading: Reading;
  remark: Remark;
  label: string;
  color?: ColorRole;
  /** At the left. */
  children: ReactNode;
}

export const LEAD_WIDTH = 66;

const useSheet = themedSheet(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  shown: {backgroundColor: colors.warningSurface},
  lead: {minWidth: LEAD_WIDTH, alignItems: 'center', gap: 3},
  words: {flex: 1},
  seconds: {fontSize: 26, lineHeight: 30},
  unit: {fontSize: 15},
  rail: {alignSelf: 'stretch', height: 4, backgroundColor: colors.divider},
  bar: {height: 4, backgroundColor: colors.danger},
}));

/** One of a verdict's sentences. A tap lights its evidence on the chart, in the row's own yellow. */
export const RemarkRow: FC<RemarkRowProps> = ({
  reading: {whole, focus, showEvidence},
  remark,
  label,
  color,
  children,
}) => {
  const sheet = useSheet();
  const sentence = useSentence(whole);
  // A copy, since two sentences can share their evidence.
  const stretches = useMemo(() => [...remark.evidence.stretches], [remark]);
  const shown = focus === stretches;
  return (
    <Touchable
      onPress={() => showEvidence({...remark.evidence, stretches})}
      style={[sheet.row, shown && sheet.shown]}>
      <View style={sheet.lead}>{children}</View>
      <View style={sheet.words}>
        <Row gap={4}>
          <Text grow variant="label" color={color}>
            {label}
          </Text>
          <Icon
            name={shown ? 'crosshairs-gps' : 'crosshairs'}
            color="accent"
            size={16}
          />
        </Row>
        <Text>{sentence(remark.finding)}</Text>
      </View>
    </Touchable>
  );
};

interface CostRowsProps {
  reading: Reading;
  /** The dearest first. */
  costs: Cost[];
}

/** Each with its seconds, and a bar that compares them. */
export const CostRows: FC<CostRowsProps> = ({reading, costs}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  return costs.map((cost, index) => (
    <RemarkRow
      key={index}
      reading={reading}
      remark={cost}
      label={text(messages.topic, {topic: cost.topic})}>
      <Text
        variant="figure"
        color="danger"
        maxFontSizeMultiplier={1.3}
        style={sheet.seconds}>
        {format.number(cost.lossS)}
        <Text variant="strong" color="danger" style={sheet.unit}>
          {'\u00a0s'}
        </Text>
      </Text>
      <View style={sheet.rail}>
        <View
          style={[
            sheet.bar,
            {width: `${(100 * cost.lossS) / costs[0].lossS}%`},
          ]}
        />
      </View>
    </RemarkRow>
  ));
};
