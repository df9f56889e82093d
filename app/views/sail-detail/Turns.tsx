import {bestLike} from '@sailtrack/core/debrief';
import chunk from 'lodash/chunk';
import {type FC, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {LineKey} from '../../components/sails/Legend';
import {spansDays, useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Button} from '../../ui/Button';
import {Section} from '../../ui/forms/Section';
import {Column, Row} from '../../ui/Layout';
import {messages} from './messages';
import type {Reading} from './reading';
import {TurnCard} from './TurnCard';
import {useDescribeManoeuvre} from './useDescribeManoeuvre';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 24;
/** Of a window, at the usual size of text. */
const TWO_COLUMNS_FROM = 260;

const sheet = StyleSheet.create({
  key: {flexWrap: 'wrap', columnGap: 12},
  cards: {alignItems: 'stretch'},
  blank: {flex: 1, padding: 10},
});

const TurnsOfKind: FC<Reading & {kind: 'tack' | 'gybe'}> = ({
  kind,
  whole,
  study: {analysed, debrief},
  goTo,
}) => {
  const text = useText();
  const format = useFormat();
  const {width, fontScale} = useWindowDimensions();
  const describe = useDescribeManoeuvre(debrief.figures);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const turns = analysed.manoeuvres.filter(one => one.kind === kind);
  if (turns.length === 0) {
    return null;
  }
  const hasBest = turns.slice(0, shown).some(one => bestLike(whole, one));
  const columns = width / fontScale < TWO_COLUMNS_FROM ? 1 : 2;
  const time = spansDays(analysed.startedAt, analysed.endedAt)
    ? format.dated('d MMM HH:mm')
    : format.time;

  return (
    <Section
      title={`${text(messages[`${kind}s`])} (${format.number(turns.length)})`}>
      <Column gap={8}>
        <Row gap={0} style={sheet.key}>
          <LineKey color="accent" name={text(messages.speed)} />
          {hasBest && (
            <LineKey
              color="text"
              dashed
              name={text(messages['manoeuvre.dayBest'])}
            />
          )}
        </Row>
        {chunk(turns.slice(0, shown), columns).map(row => (
          <Row key={row[0].t} gap={8} style={sheet.cards}>
            {row.map(manoeuvre => (
              <TurnCard
                key={manoeuvre.t}
                {...{whole, manoeuvre}}
                described={describe(manoeuvre)}
                time={time(manoeuvre.t)}
                onPress={() => goTo(manoeuvre.t)}
              />
            ))}
            {row.length < columns && <View style={sheet.blank} />}
          </Row>
        ))}
        {turns.length > shown && (
          <Button
            variant="plain"
            label={text(messages.showMore, {count: turns.length - shown})}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Column>
    </Section>
  );
};

/** Every tack and every gybe. A tap goes there on the chart. */
export const Turns: FC<Reading> = reading => (
  <>
    <TurnsOfKind {...reading} kind="tack" />
    <TurnsOfKind {...reading} kind="gybe" />
  </>
);
