import {
  MAX_PRIVACY_RADIUS_M,
  MIN_PRIVACY_RADIUS_M,
} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Figure} from '../../ui/Figure';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {messages} from './messages';

interface RadiusStepperProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

const STEPS_M = [
  MIN_PRIVACY_RADIUS_M,
  300,
  400,
  500,
  600,
  800,
  1000,
  1250,
  1500,
  MAX_PRIVACY_RADIUS_M,
];

const sheet = StyleSheet.create({figure: {flex: 1}});

export const RadiusStepper: FC<RadiusStepperProps> = ({radiusM, onChange}) => {
  const text = useText();
  const format = useFormat();

  const button = (icon: 'minus' | 'plus', label: string, toM?: number) => (
    <IconButton
      floating
      repeats
      icon={icon}
      label={label}
      disabled={!toM}
      onPress={() => onChange(toM ?? radiusM)}
    />
  );

  return (
    <Row gap={8}>
      <Figure
        label={text(messages.radius)}
        value={format.metres(radiusM)}
        style={sheet.figure}
      />
      {button(
        'minus',
        text(messages.smaller),
        STEPS_M.filter(stepM => stepM < radiusM).at(-1),
      )}
      {button(
        'plus',
        text(messages.larger),
        STEPS_M.find(stepM => stepM > radiusM),
      )}
    </Row>
  );
};
