import {type StartFigures as Measured, wasOver} from '@sailtrack/core/debrief';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Figure} from '../../ui/Figure';
import {Row} from '../../ui/Layout';
import {messages} from './messages';
import {messages as raceMessages} from './race/messages';

interface StartFiguresProps {
  start: Pick<Measured, 'lineDistAtGunM' | 'speedAtGunKn' | 'secondsLate'>;
  /** Only a race tells it. */
  fullSpeedKn?: number;
}

const sheet = StyleSheet.create({
  row: {alignItems: 'flex-end', flexWrap: 'wrap', columnGap: 16},
  figure: {flexGrow: 1},
});

export const StartFigures: FC<StartFiguresProps> = ({
  start: {lineDistAtGunM, speedAtGunKn, secondsLate},
  fullSpeedKn,
}) => {
  const text = useText();
  const format = useFormat();
  const over = lineDistAtGunM !== null && wasOver({lineDistAtGunM});
  const look = {size: 22, style: sheet.figure};
  return (
    <Row gap={8} style={sheet.row}>
      {lineDistAtGunM !== null && (
        <Figure
          {...look}
          label={text(messages[over ? 'start.over' : 'start.behind'])}
          value={format.metres(Math.abs(lineDistAtGunM))}
          color={over ? 'danger' : undefined}
        />
      )}
      {secondsLate !== null && secondsLate >= 0 && (
        <Figure
          {...look}
          label={text(raceMessages['start.late'])}
          value={format.seconds(secondsLate)}
        />
      )}
      <Figure
        {...look}
        label={text(messages['start.speed'])}
        value={format.speedValue(speedAtGunKn)}
        unit={format.speedUnit}
      />
      {fullSpeedKn !== undefined && (
        <Figure
          {...look}
          label={text(raceMessages['start.full'])}
          value={format.speedValue(fullSpeedKn)}
          unit={format.speedUnit}
        />
      )}
    </Row>
  );
};
