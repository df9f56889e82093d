import {FINDING_TEXTS} from '@sailtrack/core/debrief';
import {scopedMessages} from '../../i18n/scopedMessages';

export const findingMessages = scopedMessages('finding', FINDING_TEXTS);

export const messages = scopedMessages('sailDetail', {
  title: 'Sail',
  chart: 'Chart of the sail',
  replay: 'Replay',

  enlarge: 'Enlarge the chart',
  shrink: 'Shrink the chart',
  showAll: 'Show it all again',
  key: 'Key and colours',
  'key.boat': 'The boat, at the time shown',
  'key.shift': 'Wind shift',
  'key.line': 'Start line',
  'key.mark': 'Mark, where it was rounded',
  'key.behind': 'The rest of the track',
  'key.idle': 'Turning, at rest or motoring',
  'key.highlight': 'What was tapped',
  'key.hidden': 'Hidden from others',
  colours: 'The track’s colours',
  'colours.side': 'By tack',
  'colours.speed': 'By speed',

  races: 'Races',
  day: 'Day',
  verdict: 'Verdict',
  wind: 'Wind',

  analysis: 'Analysis',
  stretch: 'Figures for',
  'stretch.whole': 'The whole sail',
  'stretch.chosen': '{from} to {to}',
  'stretch.choose': 'Choose a stretch…',
  'wind.correct': 'Correct the wind',
  'wind.enter': 'Enter the wind',

  question: 'Where did the wind come from?',
  'question.point':
    '{deg, select, 45 {North-east} 90 {East} 135 {South-east} 180 {South} 225 {South-west} 270 {West} 315 {North-west} other {North}}',
  'question.arrow': 'Wind arrow: {point}',
  'question.likelier': 'Likelier for this boat: {point}.',
  'question.neither': 'Neither: enter the wind',
  'question.unsaved':
    'Pick one to see the tacks and legs. Your choice is not saved.',
  'question.picked': 'Shown with the wind that you picked.',
  'question.again': 'Pick again',

  start: 'Start at {time}',
  'start.behind': 'From the line',
  'start.over': 'Over the line',
  'start.speed': 'At the gun',

  sides: 'Port against starboard',
  'sides.all': 'All sailing',
  'sides.speed': 'Average speed',
  'sides.angle': 'Angle to the wind',
  'sides.tackingAngle':
    'Between the two upwind courses: {angle}, over the ground.',
  upwind: 'Upwind',
  reach: 'Reaching',
  downwind: 'Downwind',

  overTime: 'Through the sail',
  speed: 'Speed',
  windDirection: 'Wind direction',
  windEstimate: 'Wind, estimated',
  windSpeed: 'Wind speed',
  heel: 'Heel',

  tacks: 'Tacks',
  quickTacks: 'Quick tacks',
  gybes: 'Gybes',
  turns: 'Full turns',
  tack: 'Tack',
  quickTack: 'Quick tack',
  gybe: 'Gybe',
  turn: 'Turn',
  'manoeuvre.lost': 'Lost {distance}',
  'manoeuvre.gained': 'Gained {distance}',
  'manoeuvre.unmeasured': 'Not measured',
  'manoeuvre.slowest': 'Slowest {speed}',
  'manoeuvre.recovery': 'Back to speed in {duration}',
  'manoeuvre.best': 'Best',
  'manoeuvre.dayBest': 'The day’s best',
  'manoeuvre.worst': 'Worst',

  shifts: 'Wind shifts',
  'shift.left': '{angle} left',
  'shift.right': '{angle} right',
  lift: 'Lift',
  header: 'Header',

  legs: 'Legs',
  boards: 'Port and starboard legs',
  'leg.vmg': 'VMG {speed}',
  'leg.angle': '{angle} to the wind',
  'leg.wind': 'Wind {speed}',
  'leg.heel': 'Heel {angle}',

  polar: 'Speed polar',
  'polar.hint': 'Average speed at each angle, with the wind from the top.',
  'polar.all': 'Any wind',
  showMore: 'Show more ({count, number})',
});
