import {analyseSail, reportOf} from '@sailtrack/core/analysis';
import {debriefRaces} from '@sailtrack/core/debrief';
import type {Outing} from '@sailtrack/core/formats';
import {trackTotals} from '@sailtrack/core/track';
import {onClock} from '../analyse/clock';
import {readArguments} from '../analyse/options';
import {readOutings} from '../analyse/readOutings';

const longestIndex = (outings: Outing[]): number => {
  const distances = outings.map(
    ({track}) => trackTotals(track)?.distanceNm ?? 0,
  );
  return distances.indexOf(Math.max(...distances));
};

const chooseOuting = (outings: Outing[], sail: string | undefined): number => {
  if (sail === undefined) {
    return outings.length > 1 ? longestIndex(outings) : 0;
  }
  if (!outings[Number(sail) - 1]) {
    throw new Error(
      outings.length > 1
        ? `--sail takes a number from 1 to ${outings.length} for this file.`
        : 'This file holds only one outing: leave --sail out.',
    );
  }
  return Number(sail) - 1;
};

export const run = async (args: string[]) => {
  const {paths, winds, sail, clock, json} = readArguments(
    args,
    'sail',
    'clock',
  );
  if (paths.length !== 1) {
    throw new Error('Name one track file: sailtrack analyse FILE.');
  }
  const {outings, skipped} = await readOutings(paths[0]);
  const index = chooseOuting(outings, sail);
  const {outing, note} = onClock(outings[index], clock);
  const {title, boat, track, starts, clockDoubt} = outing;
  const analysed = analyseSail(track, {...winds, starts});
  if (!analysed) {
    throw new Error('The file has no GPS positions.');
  }

  const longest = sail === undefined ? ', the longest' : '';
  const choice =
    outings.length > 1 &&
    `This is outing ${index + 1} of ${outings.length}${longest}${boat ? `, by boat “${boat}”` : ''}. Choose another with --sail N.`;
  for (const line of [choice, ...skipped, note].filter(Boolean)) {
    // Beside JSON this goes to standard error, so that the output still parses.
    (json ? console.error : console.log)(line);
  }
  if (json) {
    const place = {boat, sail: index + 1, sails: outings.length, clockDoubt};
    const verdicts = debriefRaces(analysed.candidates[0] ?? analysed).map(
      ({verdict}) => verdict,
    );
    console.log(
      JSON.stringify(
        {title, ...place, ...reportOf(analysed), verdicts},
        null,
        2,
      ),
    );
  } else {
    const {describeSail} = await import('../analyse/describeSail');
    console.log(describeSail(title, analysed));
  }
};
