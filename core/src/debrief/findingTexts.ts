/**
 * The English of each finding, as ICU messages. A value's name says how to show it: `…M` is metres,
 * `…Nm` nautical miles, `…Kn` knots and `…At` a time of day, each to be put into words with its unit
 * first. The rest go in as they are.
 */
export const FINDING_TEXTS = {
  distance: '{distanceNm} sailed, with a top speed of {maxSogKn}.',
  average: 'An average of {sogKn} under sail.',
  tooShort: 'This track is too short to analyse.',
  sparse:
    'With a position only every {minutes, plural, one {minute} other {# minutes}} or so, short legs and their tacks can be missed, and the distance reads low.',
  atRest: 'The boat hardly moved, so there is no sailing to analyse.',
  noBeat:
    'This track has no beat to tell the wind from. Enter the wind direction to see your tacks, legs and VMG.',
  noTacks: 'No tacks.',
  tacks: '{count, plural, one {# tack} other {# tacks}}.',
  tacksCost:
    '{count, plural, one {# tack, costing {lossM}} other {# tacks, costing {lossM} each on average}}.',
  tacksFree:
    '{count, plural, one {# tack} other {# tacks}}, with no ground lost to speak of.',
  worstTack: 'The worst, at {turnAt}, cost {lossM}.',
  quickTacks:
    '{count, plural, one {# quick tack} other {# quick tacks}}, too close together to measure.',
  fasterSide:
    'Upwind, {gainKn} faster on {side, select, port {port} other {starboard}}.',
  evenSides: 'Upwind, as fast on port as on starboard, at {sogKn}.',
  startLate:
    '{seconds} s late at the start: {distanceM} behind the line at the gun, doing {sogKn}.',
  startOnTime: 'On the line at the gun, doing {sogKn}.',
  startOver: '{distanceM} over the line at the gun.',
  startBehind: '{distanceM} from the line at the gun.',
  shift:
    'The biggest wind shift came at {shiftAt}: {degrees}° to the {direction, select, left {left} other {right}}, {effect, select, lift {a lift} other {a header}}.',
  gybes: '{count, plural, one {# gybe} other {# gybes}}.',
  gybesCost:
    '{count, plural, one {# gybe, costing {lossM}} other {# gybes, costing {lossM} each on average}}.',
  tackingAngle: 'Tacking through {degrees}°, and making {vmgKn} to windward.',
};

export type FindingId = keyof typeof FINDING_TEXTS;
