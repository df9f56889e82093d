import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('location', {
  unasked: 'Sailtrack needs your location to follow the boat.',
  refused:
    'Sailtrack may not use your location, so it cannot follow the boat. Allow it in Settings.',
  refusedInBrowser:
    'This browser withholds your location, so Sailtrack cannot follow the boat. Allow it in the site’s settings.',
  approximate:
    'Your approximate location is too rough to show a tack. Turn on Precise Location in Settings.',
  switchedOff:
    'Location is switched off on this phone, so Sailtrack cannot follow the boat. Switch it on in Settings.',
  failed: 'The GPS did not start.',
  allow: 'Allow location',
  openSettings: 'Open Settings',
});
