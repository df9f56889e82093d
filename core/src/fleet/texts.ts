import {type Finding, type FindingFormats, findingValues} from '../debrief';

/**
 * The English of each sentence about a fleet, as ICU messages whose values are put into words as a
 * debrief's are. Gaps are in plain seconds, so that the parts add up as written.
 */
export const FLEET_TEXTS = {
  noPositions: '{name} has no positions, and is left out.',
  otherTime:
    '{name} was not out at the same time as the others, and is left out.',
  otherWater: '{name} sailed on other water, and is left out.',
  neverTogether:
    'These boats were on the same water, but not at the same time, so there is nothing to compare.',
  neverNear:
    'These boats did not sail on the same water, so there is nothing to compare.',
  clockOut:
    'The clock of {name} seems to be {hours} h {ahead, select, true {ahead of} other {behind}} the others’, so its times were moved to match.',
  noWind:
    'With no beat to tell the wind from, these tracks show no races and no boat speeds to compare.',
  twoWinds: 'Two winds fit these tracks, so nothing is compared yet.',
  noRace: 'No race was found that these boats sailed together.',

  gained: '{name} gained {seconds} s {where}: {parts}.',
  gainedBut: '{name} gained {seconds} s {where}: {parts}, but lost {against}.',
  gainedOnFleet:
    '{name} {won, select, true {gained {seconds} s on} other {lost {seconds} s to}} the middle of the fleet {where}: {parts}.',
  gainedOnFleetBut:
    '{name} {won, select, true {gained {seconds} s on} other {lost {seconds} s to}} the middle of the fleet {where}: {parts}, but {won, select, true {lost} other {gained}} {against}.',
  level: 'There was nothing in it {where}.',
  unfinished:
    'The track of {name} leaves the course after mark {mark}, so the comparison ends there.',
  lastLegInDoubt:
    'These tracks show no finish, so the last leg may be the sail home, and is not counted.',

  'on.beat':
    '{number, plural, =0 {on the beat} =1 {on the first beat} =2 {on the second beat} =3 {on the third beat} other {on beat #}}',
  'on.reach':
    '{number, plural, =0 {on the reach} =1 {on the first reach} =2 {on the second reach} =3 {on the third reach} other {on reach #}}',
  'on.run':
    '{number, plural, =0 {on the run} =1 {on the first run} =2 {on the second run} =3 {on the third run} other {on run #}}',
  'on.race': 'over the race',

  'by.speed': '{seconds} s in speed',
  'by.manoeuvres':
    '{seconds} s in {kind, select, beat {tacks} run {gybes} other {manoeuvres}}',
  'by.route':
    '{seconds} s by sailing {won, select, true {less distance} other {further}}',
  'by.wholeRoute': '{seconds} s in the route taken',
  'by.unknown': 'too few positions to say how',
  'by.start': '{seconds} s at the start',
  'by.overstanding':
    '{seconds} s {won, select, true {on the layline} other {by overstanding}}',
  'by.angle':
    '{seconds} s by sailing {higher, select, true {higher} other {lower}}',
  'by.side':
    '{seconds} s by {side, select, left {going left} right {going right} other {keeping nearer the middle}}',
  'by.runSide':
    '{seconds} s by going {side, select, left {left} other {right}} (looking upwind)',

  lineUp:
    'Side by side {pointOfSail, select, upwind {upwind} reach {on a reach} other {downwind}} for {durationS}: {parts}.',
  'lineUp.faster': '{name} was {byKn} faster',
  'lineUp.higher': '{name} sailed {degrees}° higher',
  'lineUp.lower': '{name} sailed {degrees}° lower',
  'lineUp.sameSpeed': 'no clear difference in speed',
  'lineUp.sameHeight': 'no clear difference in height',
  noLineUp:
    'These two did not sail side by side on one tack for long enough to compare their speed.',

  places: 'Place of {boats} at each mark: {places}.',
  finishPlace: 'At the finish, by GPS: about place {place}.',
  startFront:
    'In the front row off the line, with {sogKn} at the gun against the fleet’s {fleetKn}.',
  startBehind:
    'About {seconds} s behind the front row off the line, with {sogKn} at the gun against the fleet’s {fleetKn}.',
  sidePaid:
    'The {side, select, left {left} other {right}}{kind, select, run { (looking upwind)} other {}} paid {where}, by about {seconds} s.',
};

export type FleetTextId = keyof typeof FLEET_TEXTS;

/** A sentence, or a phrase in one. Each of its `phrases` is a value too: a list, with commas between. */
export interface FleetFinding extends Pick<Finding, 'values'> {
  id: FleetTextId;
  phrases?: Record<string, FleetFinding[]>;
}

/** `fill` gives a text in the reader's language, with these values in it. */
export const fleetSentence = (
  finding: FleetFinding,
  formats: FindingFormats,
  fill: (id: FleetTextId, values: Finding['values']) => string,
): string => {
  const values = findingValues(finding, formats);
  for (const [name, list] of Object.entries(finding.phrases ?? {})) {
    values[name] = list.map(p => fleetSentence(p, formats, fill)).join(', ');
  }
  return fill(finding.id, values);
};
