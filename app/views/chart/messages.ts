import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('chart', {
  ownBoat: 'My position',
  lastKnown: 'Last known position',
  follow: 'Follow my position',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  start: 'Start',
  noDepths: 'No depths or buoys here',
  depths: 'Depths in metres. Rocks and wrecks are not shown.',
});
