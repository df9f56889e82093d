import type {StartSummary} from '@sailtrack/core/analysis';
import {wasOver} from '@sailtrack/core/debrief';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Figure} from '../../ui/Figure';
import {Row} from '../../ui/Layout';
import {messages} from './messages';

interface StartFiguresProps {
  start: StartSummary;
}

const sheet = StyleSheet.create({
  row: {alignItems: 'flex-end'},
  figure: {flex: 1},
});

export const StartFigures: FC<StartFiguresProps> = ({start}) => {
  const text = useText();
  const format = useFormat();
  const {lineDistAtGunM, speedAtGunKn} = start;
  const over = wasOver(start);
  const look = {size: 22, style: sheet.figure};
  return (
    <Row style={sheet.row}>
      <Figure
        {...look}
        label={text(messages[over ? 'start.over' : 'start.behind'])}
        value={format.metres(Math.abs(lineDistAtGunM))}
        color={over ? 'danger' : undefined}
      />
      <Figure
        {...look}
        label={text(messages['start.speed'])}
        value={format.speedValue(speedAtGunKn)}
        unit={format.speedUnit}
      />
    </Row>
  );
};
