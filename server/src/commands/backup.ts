import {backUp} from '../backup/backup';
import {operandAndData, withServerData} from './operator';

export const run = async (args: string[]) => {
  const [folder, dataDir] = operandAndData(args, 'a new folder for the backup');
  await withServerData(dataDir, ctx => backUp(ctx, folder));
  console.log(`Backed up to ${folder}.`);
};
