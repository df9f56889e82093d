import {restore} from '../backup/backup';
import {readConfig} from '../config';
import {operandAndData} from './operator';

export const run = async (args: string[]) => {
  const [folder, dataDir] = operandAndData(args, "the backup's folder");
  await restore(readConfig(dataDir), folder);
  console.log(`Restored from ${folder}.`);
};
