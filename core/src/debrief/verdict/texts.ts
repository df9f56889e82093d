const LEG = '{leg, select, beat {beat} run {run} other {reach}} {nth}';
const SIDE = '{side, select, left {left} other {right}}';

/** A verdict's sentences. They show on other people's sails too, so they say no "you". */
export const VERDICT_TEXTS = {
  'race.late':
    '{seconds} s late at the start, from {distanceM} behind the line at the gun.',
  'race.wentBack':
    '{distanceM} over the line at the gun. Going back cost about {seconds} s.',
  'race.stayedOver':
    'About {distanceM} over the line at the gun, and the track shows no return.',
  'race.slowStart':
    'Slow off the start: {sogKn} at the gun, against {fullKn} once going. About {seconds} s.',
  'race.behindFleet': 'About {seconds} s behind the front row at the start.',
  'race.wrongEnd':
    'The {end, select, pin {pin} other {boat}} end was favoured. Starting away from it gave up {gaveAwayM}, about {seconds} s.',
  'race.overstood':
    'Overstood the layline on beat {nth} by {distanceM}, about {seconds} s.',
  'race.wrongSide':
    'On beat {nth} the boat was out on the {side, select, left {left} other {right}} when its wind went about {degrees}° {side, select, left {right} other {left}}. If the whole course had that shift, a boat in the middle gained about {seconds} s.',
  'race.otherSidePaid': `The ${SIDE} paid on ${LEG}. Missing it cost about {seconds} s.`,
  'race.slowTacks':
    'Slow tacks: {count} lost {each} s each on average. Getting that down to {good} s would save about {seconds} s.',
  'race.slowGybes':
    'Slow gybes: {count} lost {each} s each on average. Getting that down to {good} s would save about {seconds} s.',
  'race.badTack':
    'One slow tack, at {turnAt}, cost about {seconds} s more than usual.',
  'race.badGybe':
    'One slow gybe, at {turnAt}, cost about {seconds} s more than usual.',
  'race.slowRounding':
    'A slow rounding of mark {mark}, down to {minKn}, cost about {seconds} s.',
  'race.penalty': `{turns, plural, =1 {A penalty turn} other {# penalty turns}} on ${LEG} cost about {seconds} s.`,
  'race.capsize': `What looks like a capsize on ${LEG} cost about {seconds} s.`,
  'race.stop': `A stop on ${LEG}, from {usualKn} down to {minKn}, cost about {seconds} s.`,
  'race.noCosts':
    'No costly mistake shows in this track.{startSeen, select, true {} other { The start is not judged: that takes its gun and line, or the fleet.}}',
  'race.unjudged':
    'The track shows no finish. The last leg may be the sail home, so it is not judged.',

  'race.rightSide': `On beat {nth} the boat was out on the ${SIDE} when its wind went about {degrees}° that way. If the whole course had that shift, it was worth about {seconds} s on a boat in the middle.`,
  'race.sidePaid': `Went ${SIDE} on ${LEG}, the side that paid by about {seconds} s.`,
  'race.goodStart':
    'A good start: on the line within {seconds} s of the gun, at {sogKn}.',
  'race.frontRow': 'A good start, in the front row.',
  'race.goodTacks':
    'Sharp tacks, losing {cheap, select, true {under} other {about}} {seconds} s each.',
  'race.goodGybes':
    'Smooth gybes, losing {cheap, select, true {under} other {about}} {seconds} s each.',
  'race.goodRoundings':
    'Clean roundings: the boat kept its speed at every mark.',
  'race.goodLaylines': 'Good laylines: no beat was overstood.',
  'race.fastestLeg': `The fastest leg was ${LEG}, averaging {sogKn}.`,
  'race.places':
    'Of {boats} boats tracked, in place {first} at the first mark and {last} at the finish.',

  'practise.start':
    'Time on distance: pick a buoy, and reach it at full speed as a countdown ends.',
  'practise.lineBias':
    'Reading the line: go head to wind on it, and see which end the bow points nearer.',
  'practise.layline':
    'Laylines: join them late, close to the mark, where they are easy to judge.',
  'practise.side':
    'Picking a side: track the wind before the start, and stay near the middle when unsure.',
  'practise.tacks':
    'Tacks: ten in a row, each back to full speed before the next.',
  'practise.gybes':
    'Gybes: ten in a row, keeping the sails drawing through each.',
  'practise.rounding':
    'Roundings: set up early, go in wide and come out tight.',
  'practise.penalty':
    'Staying clear: plan crossings and marks early, and rehearse quick turns.',
  'practise.capsize':
    'Keeping the boat flat in gusts and turns, and righting it quickly.',
  'practise.stop':
    'Getting going again: bear away, ease the sails, and build speed before pointing.',
  'practise.speed': 'Boat speed, side by side with another boat.',
};
