import {RESULT_CODES} from '@sailtrack/core/limits';
import {placeResults} from '@sailtrack/core/race';
import {useField} from 'formik';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {messages as raceMessages} from '../../components/race/messages';
import {joinFacts} from '../../locale/format';
import {useText} from '../../locale/text';
import {Chip} from '../../ui/Chip';
import {Picker} from '../../ui/forms/Picker';
import {TextField} from '../../ui/forms/TextField';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {movedTo, type ResultRow} from './rows';

interface ResultFieldsProps {
  index: number;
}

const TIE = 0;

const sheet = StyleSheet.create({
  fields: {alignItems: 'flex-start'},
  place: {width: 64},
  code: {width: 92},
});

export const ResultFields: FC<ResultFieldsProps> = ({index}) => {
  const text = useText();
  const [{value: rows}, , {setValue}] = useField<ResultRow[]>('rows');
  const row = rows[index];
  const placed = placeResults(rows).filter(({code}) => !code);
  const line = placed.findIndex(({boatId}) => boatId === row.boatId);
  const above = placed[line - 1];
  const places = [
    ...(above
      ? [{value: TIE, label: `=${above.place}`, hint: text(messages.tie)}]
      : []),
    ...placed.map((_, i) => ({value: i + 1, label: `${i + 1}`})),
  ];
  const change = (changes: Partial<ResultRow>) =>
    setValue(rows.map(other => (other === row ? {...row, ...changes} : other)));
  const setPlace = (place: number) =>
    place === TIE
      ? change({tiedWith: above.boatId})
      : setValue(movedTo(rows, row, place));
  const name =
    joinFacts(row.sailNumber, row.boatName) || text(raceMessages.formerEntry);
  const codes = [
    {value: null, label: text(messages.noCode)},
    ...RESULT_CODES.map(value => ({
      value,
      label: value,
      hint: text(raceMessages[`code.${value}`]),
    })),
  ];
  return (
    <Column padded gap={4} role="group" aria-label={name}>
      <Row>
        <Text variant="strong" grow>
          {name}
        </Text>
        {row.doubt && !row.code && !row.elapsed && (
          <Chip tone="warning" label={text(messages[row.doubt])} />
        )}
      </Row>
      <Row style={sheet.fields}>
        <Column style={sheet.place}>
          {!row.code && (
            <Picker
              label={text(messages.place)}
              choices={places}
              value={above && row.tiedWith === above.boatId ? TIE : line + 1}
              onChange={setPlace}
            />
          )}
        </Column>
        <Column grow>
          {!row.code && (
            <TextField
              name={`rows.${index}.elapsed`}
              keyboardType="numbers-and-punctuation"
              label={text(messages.elapsed)}
            />
          )}
        </Column>
        <Column style={sheet.code}>
          <Picker
            label={text(messages.code)}
            choices={codes}
            value={row.code}
            onChange={code => change({code})}
          />
        </Column>
      </Row>
    </Column>
  );
};
