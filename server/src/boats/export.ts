import type {Context} from '../context';
import type {Viewer} from '../http/types';
import {toBoat} from './queries';

export const exportBoats = async ({db}: Context, viewer: Viewer) => {
  const owned = db.selectFrom('boats').where('ownerId', '=', viewer.id);
  const ownedIds = owned.select('id');
  const boats = await owned.selectAll().execute();
  return {
    boats: boats.map(boat => toBoat(viewer, boat)),
    crew: await db
      .selectFrom('crew')
      .selectAll()
      .where(eb => eb('userId', '=', viewer.id).or('boatId', 'in', ownedIds))
      .execute(),
    checklistItems: await db
      .selectFrom('checklistItems')
      .select([
        'boatId',
        'id',
        'text',
        'done',
        'createdBy',
        'doneBy',
        'updatedAt',
      ])
      .where('text', 'is not', null)
      .where(eb =>
        eb('boatId', 'in', ownedIds)
          .or('createdBy', '=', viewer.id)
          .or('doneBy', '=', viewer.id),
      )
      .execute(),
  };
};
