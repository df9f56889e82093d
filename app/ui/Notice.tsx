import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {GUTTER, useTheme} from '../theme';
import type {Action} from './actions';
import {Icon, type IconName} from './icons/Icon';
import {Row} from './Layout';
import {type ColorRole, Text} from './Text';
import {Touchable} from './Touchable';

const TONES = {
  info: {fill: 'accentSoft', ink: 'text', icon: 'information-outline'},
  warning: {fill: 'warningSurface', ink: 'onWarning', icon: 'alert-outline'},
  error: {fill: 'dangerFill', ink: 'onDanger', icon: 'alert-circle-outline'},
} satisfies Record<string, {fill: ColorRole; ink: ColorRole; icon: IconName}>;

interface NoticeProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: Action;
}

const sheet = StyleSheet.create({
  notice: {paddingHorizontal: GUTTER},
  text: {flex: 1, paddingVertical: 8, fontSize: 14, lineHeight: 19},
  action: {
    minHeight: 48,
    minWidth: 48,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: {fontSize: 14, textDecorationLine: 'underline'},
});

/** A band across the screen that says one thing, with at most one action. */
export const Notice: FC<NoticeProps> = ({
  text,
  tone = 'info',
  icon,
  action,
}) => {
  const {colors} = useTheme();
  const {fill, ink, ...defaults} = TONES[tone];
  return (
    <Row
      gap={10}
      role={tone === 'error' ? 'alert' : 'status'}
      style={[sheet.notice, {backgroundColor: colors[fill]}]}>
      <Icon name={icon ?? defaults.icon} size={20} color={ink} />
      <Text color={ink} style={sheet.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={sheet.action}>
          <Text variant="strong" color={ink} centered style={sheet.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
};
