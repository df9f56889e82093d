import {scopedMessages} from '../helpers/messages';

export const messages = scopedMessages('hud', {
  cog: 'COG',
  sog: 'SOG',
  trip: 'Trip',
});
