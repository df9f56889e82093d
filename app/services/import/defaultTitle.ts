import {toWallClock} from '@sailtrack/core/time';
import {timeZoneOfTrack, type Track} from '@sailtrack/core/track';
import {translate} from '../../locale/text';
import {messages} from './messages';

/** By the hour, where it was sailed, at which the track begins. */
export const defaultTitle = (track: Track) => {
  const hour = new Date(
    toWallClock(track[0].t[0], timeZoneOfTrack(track)),
  ).getUTCHours();
  if (hour < 5 || hour >= 21) {
    return translate(messages.night);
  }
  if (hour < 12) {
    return translate(messages.morning);
  }
  return translate(hour < 17 ? messages.afternoon : messages.evening);
};
