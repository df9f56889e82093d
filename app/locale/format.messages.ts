import {scopedMessages} from '../i18n/scopedMessages';

export const messages = scopedMessages('format', {
  knots: 'kn',
  nauticalMiles: 'nm',
  kilometresPerHour: 'km/h',
  kilometres: 'km',
  milesPerHour: 'mph',
  miles: 'mi',
  metres: '{value} m',
  seconds: '{seconds} s',
  minutes: '{minutes} min',
  hoursMinutes: '{hours} h {minutes} min',
  daysHours: '{days} d {hours} h',
  localTime: '{time} local time',
});
