import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, useTheme} from '../theme';
import {Icon, type IconName} from './icons/Icon';
import {Row} from './Layout';
import {type ColorRole, Text} from './Text';

const TONES = {
  neutral: {fill: 'surface', ink: 'text'},
  overPicture: {fill: 'strip', ink: 'onStrip'},
  accent: {fill: 'accentSoft', ink: 'accent'},
  warning: {fill: 'warningSurface', ink: 'onWarning'},
  danger: {fill: 'dangerFill', ink: 'onDanger'},
} satisfies Record<string, {fill: ColorRole; ink: ColorRole}>;

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
}

const sheet = StyleSheet.create({
  chip: {paddingHorizontal: 7, paddingVertical: 3, borderRadius: RADIUS},
  label: {fontWeight: '600', flexShrink: 1},
});

export const Chip: FC<ChipProps> = ({label, icon, tone = 'neutral'}) => {
  const {colors} = useTheme();
  const {fill, ink} = TONES[tone];
  return (
    <Row gap={4} style={[sheet.chip, {backgroundColor: colors[fill]}]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" color={ink} style={sheet.label}>
        {label}
      </Text>
    </Row>
  );
};
