import {move, transferableSymbol, valueSymbol} from 'piscina';
import {bulkIn} from './bulk';
import {
  discloseDetail,
  disclosePresence,
  discloseSpans,
  discloseSummary,
} from './disclosure';
import {findVisits, parseUpload} from './parseUpload';

/** What the worker threads can be asked to do. Each takes one argument that can be cloned. */
const tasks = {
  parseUpload,
  findVisits,
  discloseDetail,
  disclosePresence,
  discloseSpans,
  discloseSummary,
};

export type Tasks = typeof tasks;

export default async ({name, input}: {name: keyof Tasks; input: never}) => {
  const output = await tasks[name](input);
  return move({
    [valueSymbol]: output,
    [transferableSymbol]: bulkIn(output),
  } as never);
};
