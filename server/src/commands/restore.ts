import {parseArgs} from 'node:util';
import {restore} from '../backup/backup';
import {readConfig} from '../config';
import {DATA_OPTION} from './operator';

const HELD_NOTE =
  'Everyone must sign in again. Each account stays hidden from others until its app has put back what has changed since, or its owner has looked it over.';

export const run = async (args: string[]) => {
  const {values, positionals} = parseArgs({
    args,
    options: {...DATA_OPTION, current: {type: 'boolean'}},
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error("Give the backup's folder.");
  }
  const [folder] = positionals;
  await restore(readConfig(values.data), folder, values);
  console.log(`Restored from ${folder}.`);
  if (!values.current) {
    console.log(HELD_NOTE);
  }
};
