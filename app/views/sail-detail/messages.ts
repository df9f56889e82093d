import {FINDING_TEXTS} from '@sailtrack/core/debrief';
import {scopedMessages} from '../../i18n/scopedMessages';

export const findingMessages = scopedMessages('finding', FINDING_TEXTS);

export const messages = scopedMessages('sailDetail', {
  title: 'Sail',
  chart: 'Chart of the sail',
  replay: 'Replay',

  enlarge: 'Enlarge the chart',
  shrink: 'Shrink the chart',
  colorBySpeed: 'Colour the track by speed',
  colorBySide: 'Colour the track by port and starboard',
  port: 'Port',
  starboard: 'Starboard',
  windFrom: 'Wind {direction}',

  analysis: 'Analysis',
  stretch: 'Figures for',
  'stretch.whole': 'The whole sail',
  'stretch.race': 'Race {number}, from {time}',
  'stretch.chosen': '{from} to {to}',
  'stretch.choose': 'Choose a stretch…',
  'wind.track': 'Wind from {direction}, worked out from the track.',
  'wind.entered': 'Wind from {direction}, as entered.',
  'wind.enter': 'Enter the wind',

  start: 'Start at {time}',
  'start.behind': 'From the line',
  'start.over': 'Over the line',
  'start.speed': 'At the gun',
  'start.late': 'Late',
  'start.early': 'Early',

  sides: 'Port against starboard',
  'sides.all': 'All sailing',
  'sides.speed': 'Average speed',
  'sides.angle': 'Angle to the wind',
  'sides.tackingAngle': 'Tacking angle: {angle}, over the ground.',
  upwind: 'Upwind',
  reach: 'Reaching',
  downwind: 'Downwind',

  overTime: 'Through the sail',
  speed: 'Speed',
  windDirection: 'Wind direction',

  manoeuvres: 'Tacks and gybes',
  tack: 'Tack',
  quickTack: 'Quick tack',
  gybe: 'Gybe',
  turn: 'Turn',
  'manoeuvre.lost': 'Lost {distance}',
  'manoeuvre.gained': 'Gained {distance}',
  'manoeuvre.slowest': 'Slowest {speed}',
  'manoeuvre.recovery': 'Back to speed in {duration}',
  'manoeuvre.best': 'Best',
  'manoeuvre.worst': 'Worst',

  shifts: 'Wind shifts',
  'shift.left': '{angle} left',
  'shift.right': '{angle} right',
  lift: 'Lift',
  header: 'Header',

  legs: 'Legs',
  'leg.vmg': 'VMG {speed}',
  'leg.angle': '{angle} to the wind',

  polar: 'Speed polar',
  'polar.hint': 'Your average speed at each angle, with the wind from the top.',
  showMore: 'Show more ({count, number})',
});
