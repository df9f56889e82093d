import type {User} from '@sailtrack/core/api/accounts';
import {defineOutboxKind, keepPhoto} from '../outbox';
import {changeMe, meSubject, selectMe, syncMe} from './me';

export type ProfileSettings = Pick<User, 'displayName' | 'photoUrl'>;

const photoChanges = defineOutboxKind<{path: string | null}>({
  name: 'myPhoto',
  subject: () => meSubject('photoUrl'),
  merge: (_, newer) => newer,
  photos: ({path}) => (path ? [path] : []),
  send: async ({path}, {account, uploadPhoto, changedAt}) =>
    syncMe(account, {photoUrl: path && (await uploadPhoto(path)), changedAt}),
});

/** Takes only what has changed, so a `photoUrl` is fresh from the picker. It works offline. */
export const changeProfile = async ({
  photoUrl,
  ...changes
}: Partial<ProfileSettings>) => {
  await changeMe(changes);
  if (photoUrl !== undefined) {
    await photoChanges.enqueue({path: photoUrl && (await keepPhoto(photoUrl))});
  }
};

/** My account, with a photo that is still on its way. */
export const selectMyProfile = photoChanges.layOver(
  selectMe,
  (me, {payload}) => me && Object.assign(me, {photoUrl: payload.path}),
);
