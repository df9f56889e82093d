import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import {type FC, useState} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {RADIUS, themedSheet, TOUCH_TARGET} from '../../theme';
import {IconButton} from '../IconButton';
import {Row} from '../Layout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {messages} from './Calendar.messages';

interface CalendarProps {
  value: Date;
  onPick: (day: Date) => void;
}

const useSheet = themedSheet(({colors}) => ({
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  chosen: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
}));

const daysFrom = (monday: Date) =>
  Array.from({length: 7}, (_, i) => addDays(monday, i));

/** A month of days, drawn by the app, since the system's picker cannot turn red at night. */
export const Calendar: FC<CalendarProps> = ({value, onPick}) => {
  const sheet = useSheet();
  const text = useText();
  const {dated} = useFormat();
  const [month, setMonth] = useState(startOfMonth(value));
  const weeks = eachWeekOfInterval(
    {start: month, end: endOfMonth(month)},
    {weekStartsOn: 1},
  ).map(daysFrom);

  const drawDay = (day: Date) => {
    const isChosen = isSameDay(day, value);
    const ink = isSameMonth(day, month) ? 'text' : 'textMuted';
    return (
      <Touchable
        key={+day}
        aria-label={dated('PPPP')(day)}
        onPress={() => onPick(day)}
        style={[sheet.day, isChosen && sheet.chosen]}>
        <Text centered color={isChosen ? 'onAccent' : ink}>
          {day.getDate()}
        </Text>
      </Touchable>
    );
  };

  return (
    <View>
      <Row>
        <IconButton
          repeats
          icon="chevron-left"
          label={text(messages.previous)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="strong" centered grow>
          {dated('LLLL yyyy')(month)}
        </Text>
        <IconButton
          repeats
          icon="chevron-right"
          label={text(messages.next)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {weeks[0].map(day => (
          <Text key={+day} variant="caption" centered grow>
            {dated('EEEEEE')(day)}
          </Text>
        ))}
      </Row>
      {weeks.map(days => (
        <Row key={+days[0]} gap={0}>
          {days.map(drawDay)}
        </Row>
      ))}
    </View>
  );
};
