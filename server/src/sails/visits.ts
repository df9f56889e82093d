import type {SailEdits} from '@sailtrack/core/analysis';
import type {Visit} from '@sailtrack/core/nearby';
import type {Db} from '../database';

/** Keeps a statement within both databases' limits on parameters. */
const ROWS_AT_ONCE = 2000;

type Clock = Pick<SailEdits, 'clockShiftMs'>;

/** `visits` are on the device's clock, and are stored on the corrected one. */
export const storeVisits = async (
  trx: Db,
  sailId: string,
  visits: Visit[],
  {clockShiftMs = 0}: Clock,
) => {
  const rows = visits.map(({square, fromMs, toMs}) => ({
    sailId,
    square,
    fromMs: fromMs + clockShiftMs,
    toMs: toMs + clockShiftMs,
  }));
  while (rows.length > 0) {
    await trx
      .insertInto('sailVisits')
      .values(rows.splice(0, ROWS_AT_ONCE))
      .execute();
  }
};

/** Call with every change of a sail's edits. */
export const retimeVisits = async (
  trx: Db,
  sailId: string,
  {clockShiftMs: beforeMs = 0}: Clock,
  {clockShiftMs: afterMs = 0}: Clock,
) => {
  if (afterMs !== beforeMs) {
    await trx
      .updateTable('sailVisits')
      .set(eb => ({
        fromMs: eb('fromMs', '+', afterMs - beforeMs),
        toMs: eb('toMs', '+', afterMs - beforeMs),
      }))
      .where('sailId', '=', sailId)
      .execute();
  }
};
