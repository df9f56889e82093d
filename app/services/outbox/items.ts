import type {UploadedPhoto} from '@sailtrack/core/api/media';
import {
  type Account,
  assertConfirmed,
  FailureError,
  request,
} from '../../client';
import {fileExists, keepFile, removePath} from '../../device/files';
import {newId} from '../../helpers/id';
import {currentAccount} from '../../store/currentAccount';
import {type OutboxItem, outboxRecords, selectOutbox} from '../../store/outbox';
import {store} from '../../store/store';
import {kinds} from './kinds';

export const photoFolder = ({folder}: Account) => `${folder}/outbox-photos`;

/** Copies a picked photo out of the system's temporary folder. Put the path in the payload. */
export const keepPhoto = async (uri: string) => {
  const path = `${photoFolder(currentAccount())}/${newId()}.jpg`;
  await keepFile(uri, path);
  return path;
};

const photosOf = ({kind, payload}: OutboxItem) =>
  kinds.get(kind)?.photos?.(payload) ?? [];

/** Notes how the sending goes. Does nothing once the item has left the outbox. */
export const updateItem = async (
  account: Account,
  id: string,
  changes: Partial<OutboxItem>,
) => {
  const item = outboxRecords.inStore(account)[id];
  if (item) {
    await outboxRecords.note(account, {...item, ...changes});
  }
};

/** Their photos go too, unless another item still needs them. */
export const removeItems = async (account: Account, gone: OutboxItem[]) => {
  await outboxRecords.remove(
    account,
    gone.map(({id}) => id),
  );
  for (const path of gone.flatMap(photosOf)) {
    const queued = selectOutbox(store.getState());
    if (!queued.some(item => photosOf(item).includes(path))) {
      await removePath(path);
    }
  }
};

export const photoUploader = (account: Account, item: OutboxItem) => {
  const photoUrls = {...item.photoUrls};

  return async (path: string) => {
    if (!photoUrls[path]) {
      if (!(await fileExists(path))) {
        throw new FailureError('file_missing');
      }
      const {url} = await request<UploadedPhoto>(account, {
        url: '/media',
        photoPath: path,
      });
      assertConfirmed(typeof url === 'string');
      photoUrls[path] = url;
      await updateItem(account, item.id, {photoUrls: {...photoUrls}});
    }
    return photoUrls[path];
  };
};
