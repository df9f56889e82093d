import {scopedMessages} from '../../i18n/scopedMessages';

export const messages = scopedMessages('compare', {
  none: 'There are no tracks to compare.',
  alone: 'There is no other boat to compare with.',
  loading: 'Opening the tracks',
  unreached:
    '{count, plural, one {# track could not be opened, and is left out.} other {# tracks could not be opened, and are left out.}}',
  withdrawn:
    '{count, plural, one {# track is no longer available.} other {# tracks are no longer available.}}',

  boat: 'Boat',
  rival: 'Compared with',
  versus: 'vs',
  placed: 'Place {place} of {count}, by GPS',
  middle: 'Middle of the fleet',

  raceTime: 'Race time',
  toGun: 'To the gun',
  ahead: 'Ahead',
  behind: 'Behind',
  gap: 'Gap',
  rate: 'Replay speed: {rate}×',

  inSeconds: 'Seconds gained',
  fleet: 'Fleet',
  speed: 'Speed',
  route: 'Route',
  manoeuvres: 'Manoeuvres',
  total: 'Total',
  method:
    'Route includes the start. The gun, the marks and the cost of a turn are read from all the boats together, so they can differ from one boat’s own debrief.',
  legs: 'Leg by leg',
  inFleet: 'In the fleet of {count}',
  sideBySide: 'Side by side',
  pickRival:
    'Compare with one boat to see who was faster, and who pointed higher.',

  order: 'On the water',
  boats: 'Boats',
  followHint: 'Tap a boat to follow it',
  showBoats: 'Show all {count}',
  offCourse: 'Left the course',
});
