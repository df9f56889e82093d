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
import {type OutboxItem, selectOutbox} from '../../store/outbox';
import {store} from '../../store/store';
import {kinds} from './kinds';
import {updateItem} from './queue';

export const photoFolder = ({folder}: Account) => `${folder}/outbox-photos`;

/** Copies a picked photo out of the system's temporary folder. Put the path in the payload. */
export const keepPhoto = async (uri: string) => {
  const path = `${photoFolder(currentAccount())}/${newId()}.jpg`;
  await keepFile(uri, path);
  return path;
};

const photosOf = ({kind, payload}: OutboxItem) =>
  kinds.get(kind)?.photos?.(payload) ?? [];

/** Removes the photos of items that have left the queue, unless another item still needs them. */
export const removePhotos = async (gone: OutboxItem[]) => {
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
