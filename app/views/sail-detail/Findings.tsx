import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {Finding} from '@sailtrack/core/debrief';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSentence} from '../../components/sails/useSentence';
import {themedSheet, TOUCH_TARGET} from '../../theme';
import {Icon, type IconName} from '../../ui/icons/Icon';
import {type ColorRole, Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import type {GoTo} from './useFocus';

interface FindingsProps {
  analysed: AnalysedSail;
  findings: Finding[];
  goTo: GoTo;
}

/** By what a finding's id speaks of. The first that fits is used. */
const ICONS: [RegExp, IconName, ColorRole?][] = [
  [/^shift/, 'rhombus', 'wind'],
  [/^wind\./, 'navigation-variant', 'wind'],
  [/^wind/, 'chart-bell-curve-cumulative', 'wind'],
  [/^breeze/, 'weather-windy', 'wind'],
  [/^current/, 'waves-arrow-right', 'wind'],
  [/^tackingAngle/, 'angle-acute'],
  [/^(worst|slow)Tack/, 'speedometer-slow'],
  [/tack/i, 'arrow-top-right-bottom-left'],
  [/gybe/i, 'arrow-u-down-left'],
  [/^start/, 'flag'],
  [/Side/, 'scale-unbalanced'],
  [/^distance/, 'map-marker-distance'],
  [/^average/, 'speedometer-medium'],
  [/motored/i, 'engine-outline'],
];

const useSheet = themedSheet(({colors}) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));

/** A sentence a row. One that names a moment leads to it. */
export const Findings: FC<FindingsProps> = ({analysed, findings, goTo}) => {
  const sheet = useSheet();
  const sentence = useSentence(analysed);

  return findings.map((finding, index) => {
    const [, icon = 'information-outline', color = 'textMuted'] =
      ICONS.find(([subject]) => subject.test(finding.id)) ?? [];
    const atMs = Object.entries(finding.values).find(([name]) =>
      name.endsWith('At'),
    )?.[1];
    const content = (
      <>
        <Icon name={icon} color={color} size={22} />
        <Text grow variant={index === 0 ? 'strong' : 'body'}>
          {sentence(finding)}
        </Text>
      </>
    );
    return atMs === undefined ? (
      <View key={finding.id} style={sheet.row}>
        {content}
      </View>
    ) : (
      <Touchable
        key={finding.id}
        onPress={() => goTo(Number(atMs))}
        style={sheet.row}>
        {content}
        <Icon name="crosshairs" color="accent" size={20} />
      </Touchable>
    );
  });
};
