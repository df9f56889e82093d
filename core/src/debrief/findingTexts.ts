import {VERDICT_TEXTS} from './verdict/texts';

/**
 * The English of each finding, as ICU messages. The end of a value's name says how it is put into
 * words first: see `FindingFormats`. The rest go in as they are.
 */
export const FINDING_TEXTS = {
  distance: '{distanceNm} sailed, with a top speed of {maxSogKn}.',
  average: 'An average of {sogKn} under sail.',
  tooShort: 'This track is too short to analyse.',
  sparse:
    'With a position only every {minutes, plural, one {minute} other {# minutes}} or so, short legs and their tacks can be missed, and the distance reads low.',
  atRest: 'The boat hardly moved, so there is no sailing to analyse.',
  motored:
    'Marked as motoring or towed, and left out of tacks, legs and top speed: {durationS}.',
  allMotored:
    'All of this is marked as motoring or towed, so it has no tacks or legs.',
  noBeat:
    'With no beat to tell the wind from, this track shows no tacks, legs or VMG.',
  twoWinds:
    'Two winds fit this track, so its tacks, legs and VMG are not shown.',

  noTacks: 'No tacks.',
  tacks: '{count, plural, one {# tack} other {# tacks}}.',
  tacksCost:
    '{count, plural, one {# tack} other {# tacks}}, costing {cheap, select, true {under} other {about}} {lossM}{count, plural, =1 {} other { each on average}}.',
  tacksSomeCost:
    '{count, plural, one {# tack} other {# tacks}}. The {measured} that could be measured cost {cheap, select, true {under} other {about}} {lossM} each on average.',
  worstTack: 'The worst, at {turnAt}, cost {lossM}.',
  slowTack:
    'One whose loss could not be measured, at {turnAt}, took {recoveryS} to get back to speed.',
  quickTacks:
    '{count, plural, one {# quick tack, too close to another turn} other {# quick tacks, too close together}} to measure.',
  gybes: '{count, plural, one {# gybe} other {# gybes}}.',
  gybesCost:
    '{count, plural, one {# gybe} other {# gybes}}, costing {cheap, select, true {under} other {about}} {lossM}{count, plural, =1 {} other { each on average}}.',
  gybesSomeCost:
    '{count, plural, one {# gybe} other {# gybes}}. The {measured} that could be measured cost {cheap, select, true {under} other {about}} {lossM} each on average.',
  tackingAngle:
    'Beating with {degrees}° between port and starboard on average, and making {vmgKn} to windward.',

  fasterSide:
    'Upwind, {side, select, port {port} other {starboard}} was faster in {wins} of {pairs} pairs of neighbouring boards, averaging {fastKn} against {slowKn}. A cross-current would do the same.',
  unevenSides:
    'Upwind, {side, select, port {port} other {starboard}} has the higher average speed, but breeze or current could explain that.',
  evenSides: 'Upwind, there is little to choose in speed between the sides.',

  startLate:
    '{seconds} s late at the start: {distanceM} behind the line at the gun, doing {sogKn}.',
  startOnTime:
    'On the line at the gun, as near as GPS can tell, doing {sogKn}.',
  startOver: 'About {distanceM} over the line at the gun.',
  startBehind: '{distanceM} from the line at the gun.',

  'wind.entered': 'Wind from {fromDeg}, as entered.',
  'wind.instruments': 'Wind from {fromDeg} on average, by the instruments.',
  'wind.fleet': 'Wind from about {fromDeg}, estimated from the fleet’s tracks.',
  'wind.track': 'Wind from about {fromDeg}, estimated from the track.',
  windTrend:
    'It went about {degrees}° to the {direction, select, left {left} other {right}}, from {firstDeg} to {lastDeg}, {oscillated, select, true {oscillating on the way} other {with no clear oscillation}}.',
  windWandered:
    'It wandered between about {leftDeg} and {rightDeg}{oscillated, select, true {, oscillating on the way} other {}}.',
  windHeld:
    '{oscillated, select, true {It oscillated, with no clear trend.} other {It showed no clear trend or oscillation.}}',
  windShifted:
    'It went about {degrees}° to the {direction, select, left {left} other {right}} at around {shiftAt}, and stayed there for the rest of that beat.',
  windVariable: 'It was very variable, so that one figure says little.',
  shift:
    'The sharpest single shift came at {shiftAt}: about {degrees}° to the {direction, select, left {left} other {right}}, {effect, select, lift {a lift} other {a header}}.',
  breezeEntered: 'A breeze of {meanWindKn}, as entered.',
  breezeMeasured: 'A breeze of {meanWindKn} on average, by the instruments.',
  breezeTrend:
    'It {built, select, true {built} other {dropped}} from about {firstWindKn} to {lastWindKn}.',
  current:
    'A current of about {setKn} ran towards {towardsDeg}, by log and compass.',

  ...VERDICT_TEXTS,
};

export type FindingId = keyof typeof FINDING_TEXTS;
