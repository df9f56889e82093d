import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('hud', {
  cog: 'COG',
  sog: 'SOG',
  trip: 'Trip',
});
