import {cellsFolder, writeCell} from '../chart/cellFiles';
import {readS57} from '../chart/s57';
import {readOperands} from './operator';

export const run = async (args: string[]) => {
  const {operands, dataDir} = readOperands(args);
  const [action, ...paths] = operands;
  if (action !== 'add' || paths.length === 0) {
    throw new Error('Name the cells to add: sailtrack chart add CELL.000');
  }
  const folder = cellsFolder(dataDir);
  for (const path of paths) {
    const cell = await readS57(path);
    await writeCell(folder, cell);
    const {name, edition, update} = cell.header;
    console.log(
      `Added ${name}, edition ${edition}, update ${update}, to ${folder}: ${cell.features.length} features.`,
    );
  }
};
