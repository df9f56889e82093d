import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {SailSummary} from '@sailtrack/core/api/sails';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Figure} from '../../ui/Figure';
import {Row} from '../../ui/Layout';
import {messages} from './messages';

interface TotalsProps {
  /** A listed sail has no `wind`, and shows no tacks. */
  analysed: SailSummary | AnalysedSail;
}

const SIZE = 22;

const sheet = StyleSheet.create({
  row: {flexWrap: 'wrap', justifyContent: 'space-between'},
});

export const Totals: FC<TotalsProps> = ({analysed}) => {
  const {distanceNm, durationS, maxSogKn, tacks} = analysed;
  const text = useText();
  const format = useFormat();
  return (
    <Row style={sheet.row}>
      <Figure
        size={SIZE}
        label={text(messages.distance)}
        value={format.distanceValue(distanceNm)}
        unit={format.distanceUnit}
      />
      <Figure
        size={SIZE}
        label={text(messages.duration)}
        value={format.clock(durationS)}
      />
      <Figure
        size={SIZE}
        label={text(messages.topSpeed)}
        value={format.speedValue(maxSogKn)}
        unit={format.speedUnit}
      />
      {'wind' in analysed && (
        <Figure
          size={SIZE}
          label={text(messages.tacks)}
          value={format.number(analysed.wind && tacks)}
        />
      )}
    </Row>
  );
};
