import type {RaceEvent} from '@sailtrack/core/api/events';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {ChartMap} from '../../components/map';
import {messages as raceMessages} from '../../components/race/messages';
import {useCourseDrawing} from '../../components/race/useCourseDrawing';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Chip} from '../../ui/Chip';
import {Column, Row} from '../../ui/Layout';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';
import {messages} from './messages';

interface EventHeadingProps {
  event: RaceEvent;
}

const sheet = StyleSheet.create({chart: {height: 220}});

export const EventHeading: FC<EventHeadingProps> = ({event}) => {
  const text = useText();
  const {dated} = useFormat();
  const drawing = useCourseDrawing(event);
  const {name, clubName, startsAt, status, shortenedAtMark} = event;
  const clock = new Date(startsAt).getSeconds() ? 'HH:mm:ss' : 'HH:mm';
  return (
    <>
      {drawing.camera ? (
        <ChartMap
          {...drawing}
          name={text(raceMessages.course)}
          interactive={false}
          style={sheet.chart}
        />
      ) : (
        <Notice text={text(messages.noCourse)} />
      )}
      <Column padded gap={4}>
        <Text variant="title">{name}</Text>
        <Text>{dated(`PPPP, ${clock}`)(startsAt)}</Text>
        <Text color="textMuted">{clubName}</Text>
        <Row gap={6}>
          <Chip
            tone={status === 'live' ? 'accent' : 'neutral'}
            label={text(raceMessages[`status.${status}`])}
          />
          {shortenedAtMark !== null && (
            <Chip
              tone="warning"
              label={text(messages.shortened, {number: shortenedAtMark + 1})}
            />
          )}
        </Row>
      </Column>
    </>
  );
};
