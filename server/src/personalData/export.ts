import type {AccountExport} from '@sailtrack/core/api/export';
import {isoNow} from '@sailtrack/core/time';
import {findUser} from '../accounts/queries';
import {exportBoats} from '../boats/export';
import type {Context} from '../context';
import {exportRacing} from '../events/export';
import type {Viewer} from '../http/types';
import {exportNotices} from '../inbox/queries';
import {exportSocial} from '../posts/export';
import {ownSails} from '../sails/views';

export const exportAccount = async (
  ctx: Context,
  viewer: Viewer,
): Promise<AccountExport> => {
  const {db} = ctx;
  const photos = await db
    .selectFrom('media')
    .select(['id', 'createdAt'])
    .where('userId', '=', viewer.id)
    .execute();
  return {
    version: 1,
    exportedAt: isoNow(),
    user: await findUser(db, viewer),
    identities: await db
      .selectFrom('identities')
      .select(['provider', 'subject'])
      .where('userId', '=', viewer.id)
      .execute(),
    sessions: await db
      .selectFrom('sessions')
      .select('expiresAt')
      .where('userId', '=', viewer.id)
      .execute(),
    sails: await ownSails(ctx, viewer.id),
    deletedSails: await db
      .selectFrom('deletedSails')
      .select('id')
      .where('userId', '=', viewer.id)
      .execute(),
    media: photos.map(photo => ({...photo, url: viewer.photoUrl(photo.id)})),
    ...(await exportBoats(ctx, viewer)),
    ...(await exportSocial(ctx, viewer)),
    notices: await exportNotices(ctx, viewer.id),
    ...(await exportRacing(db, viewer.id)),
  };
};
