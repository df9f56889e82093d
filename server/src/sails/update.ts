import type {SailChanges} from '@sailtrack/core/api/sails';
import {narrowPostsOf} from '../access';
import {newerChanges} from '../changes';
import type {Db} from '../database';
import {orNotFound} from '../errors';
import {analysisText} from '../workers/analysisText';
import {boatColumns} from './boat';
import {revising} from './revisions';
import {removeTrack} from './tracks';
import {retimeVisits} from './visits';

export const updateSail = (
  db: Db,
  userId: string,
  id: string,
  requested: SailChanges,
) =>
  revising(db, userId, async (trx, revision) => {
    const sail = orNotFound(
      await trx
        .selectFrom('sails')
        .selectAll()
        .where('id', '=', id)
        .where('userId', '=', userId)
        .executeTakeFirst(),
    );
    const {changes, changeTimes} = newerChanges(sail.changeTimes, requested);
    const {
      title,
      visibility,
      boatId,
      sailNumber,
      eventId,
      analysis,
      ...edited
    } = changes;
    const edits = JSON.stringify({...JSON.parse(sail.edits), ...edited});
    const movesBoat = boatId !== undefined && boatId !== sail.boatId;
    await trx
      .updateTable('sails')
      .set({
        title,
        visibility,
        eventId,
        ...(movesBoat && (await boatColumns(trx, userId, boatId))),
        ...(sailNumber !== undefined && {sailNumber}),
        edits,
        editsVersion:
          sail.editsVersion + Number(movesBoat || edits !== sail.edits),
        revision,
        changeTimes,
      })
      .where('id', '=', id)
      .execute();

    await retimeVisits(trx, id, JSON.parse(sail.edits), JSON.parse(edits));
    if (visibility) {
      await narrowPostsOf(trx, id, visibility);
    }

    // An analysis is never kept past the edits that it was made from.
    if (analysis !== undefined || edits !== sail.edits) {
      await trx.deleteFrom('sailAnalyses').where('sailId', '=', id).execute();
    }
    if (analysis) {
      await trx
        .insertInto('sailAnalyses')
        .values({sailId: id, analysis: analysisText(analysis)})
        .execute();
    }
  });

/** Even an id that has not arrived yet is marked as deleted: its upload may still be on the way. */
export const deleteSail = async (db: Db, userId: string, id: string) => {
  const track = await revising(db, userId, async (trx, revision) => {
    await trx
      .insertInto('deletedSails')
      .values({userId, id, revision})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return trx
      .deleteFrom('sails')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .returning('trackId')
      .executeTakeFirst();
  });
  await removeTrack(db, orNotFound(track).trackId);
};
