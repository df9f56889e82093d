import {
  aboutFleet,
  compareFleet,
  completed,
  fleetReportOf,
} from '@sailtrack/core/fleet';
import {readArguments} from '../analyse/options';
import {readEntries} from '../compare/readEntries';

const inWords = () => import('../compare/describeFleet');

export const run = async (args: string[]) => {
  const {paths, winds, against, json} = readArguments(args, 'against');
  const {entries, notes} = await readEntries(paths);
  if (entries.length < 2) {
    throw new Error(
      'Name two track files or more: sailtrack compare FILE FILE…',
    );
  }
  const fleet = completed(compareFleet(entries, winds));
  if (fleet.boats.length === 0) {
    const {sentence} = await inWords();
    throw new Error(aboutFleet(fleet).map(sentence).join(' '));
  }
  const rival = fleet.boats
    .slice(1)
    .find(({id, name}) => against === id || against === name);
  if (against !== undefined && !rival) {
    throw new Error(
      '--against takes one of the other boats that are compared.',
    );
  }

  // Beside JSON these go to standard error, so that the output still parses.
  notes.forEach(note => (json ? console.error : console.log)(note));
  console.log(
    json
      ? JSON.stringify(fleetReportOf(fleet, (rival ?? entries[0]).id), null, 2)
      : (await inWords()).describeFleet(fleet, rival),
  );
};
