import {DAY_MS, HOUR_MS, MINUTE_MS} from '@sailtrack/core/time';
import {useNow} from '../../helpers/useNow';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {messages} from './messages';

export const useAge = (time: string) => {
  const text = useText();
  const format = useFormat();
  const ageMs = useNow(MINUTE_MS) - Date.parse(time);
  if (ageMs < MINUTE_MS) {
    return text(messages.justNow);
  }
  if (ageMs < HOUR_MS) {
    return text(messages.minutesAgo, {minutes: Math.floor(ageMs / MINUTE_MS)});
  }
  if (ageMs < DAY_MS) {
    return text(messages.hoursAgo, {hours: Math.floor(ageMs / HOUR_MS)});
  }
  return ageMs < 7 * DAY_MS
    ? text(messages.daysAgo, {days: Math.floor(ageMs / DAY_MS)})
    : format.date(time);
};
