import type {Track} from '@sailtrack/core/track';
import {translate} from '../../locale/text';
import {messages} from './messages';

/** By the hour, on the phone's clock, at which the track begins. */
export const defaultTitle = (track: Track) => {
  const hour = new Date(track[0].t[0]).getHours();
  if (hour < 5 || hour >= 21) {
    return translate(messages.night);
  }
  if (hour < 12) {
    return translate(messages.morning);
  }
  return translate(hour < 17 ? messages.afternoon : messages.evening);
};
