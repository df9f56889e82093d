import {scopedMessages} from '../../../i18n/scopedMessages';

export const messages = scopedMessages('debrief', {
  verdict: 'Where the time went',
  gun: 'Gun {time}',
  gunAbout: 'Gun about {time}',
  timeAbout: 'about {time}',
  correctGun: '{gun}: correct it',
  correctRaces: 'Correct the races',
  topic:
    '{topic, select, start {Start} lineBias {End of the line} layline {Layline} side {Side of the course} tacks {Tacks} gybes {Gybes} rounding {Rounding} penalty {Penalty turn} capsize {Capsize} stop {Stop} other {Speed}}',
  wentWell: 'Went well',
  practise: 'Practise',
  otherCourse:
    'Together, the boats show other marks or another finish. Compare goes by those.',

  course: 'Leg by leg',
  againstLap: '{gap} against {leg}',
  extra: '{share, number, percent} over the straight line',
  turns:
    '{tacks, plural, =0 {} one {# tack} other {# tacks}}{both, select, true { and } other {}}{gybes, plural, =0 {} one {# gybe} other {# gybes}}',
  quickTacks: '{count, plural, one {# quick tack} other {# quick tacks}}',
  rounding: 'In at {inSpeed}, out at {outSpeed}',
  lost: 'Lost {duration}',
  handling: 'Boat handling',

  'leg.sailed': 'Sailed',
  'leg.straight': 'Straight line',
  'leg.vmg': 'VMG to the mark',
  'leg.turnsCost': 'Lost in them',
  'leg.side': 'Side, looking upwind',
  'leg.sideTaken': '{side, select, left {Left} right {Right} other {Middle}}',
  'leg.lifted': 'On the lifted tack, in shifts',
  'leg.headers': 'Headers tacked on',
  'leg.estimated':
    'Lifts and headers are estimated from the boat’s course, and are rough.',
  'leg.countOf': '{count} of {all}',
  'leg.overstood': 'Overstood',

  'start.picture': 'The last two minutes before the gun',
  'start.speeds': 'Speed up to the gun',
  'start.gun': 'Gun',
  'start.full': 'Full speed',
  'start.late': 'Late',
  'start.pin': 'Pin',
  'start.boat': 'Boat end',
  'start.favoured':
    'The {end, select, pin {pin} other {boat}} end was favoured, by {distance}.',
  'start.gaveAway':
    'Starting away from it gave up {distance}, about {duration}.',
  'start.square': 'The line was square, as near as the wind is known.',
  'start.estimated':
    'The gun is estimated from the track, and with no line there is no telling how late the boat was.',
  'start.noLine': 'With no line there is no telling how late the boat was.',
});
