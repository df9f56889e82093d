import type {AccountExport} from '@sailtrack/core/api/export';
import {
  type Account,
  assertConfirmed,
  FailureError,
  request,
} from '../../client';
import {listFolder} from '../../device/files';
import type {Archive} from '../../device/zip.types';
import {selectOutbox} from '../../store/outbox';
import {selectPreferences} from '../../store/settings';
import {store} from '../../store/store';
import {refreshSails, selectMySails, withLibrary} from '../library';
import {photoFolder} from '../outbox/items';
import {addSail, sailFileName} from './sails';

/** Puts one thing into the archive. */
interface Job {
  path: string;
  run: (archive: Archive) => Promise<unknown>;
}

const jsonJob = (path: string, value: object): Job => ({
  path,
  run: archive => archive.addText(path, JSON.stringify(value, null, 2)),
});

const downloadJob = (path: string, url: string): Job => ({
  path,
  run: async archive => {
    const status = await archive.addDownload(path, url).catch(() => null);
    if (status !== 200) {
      throw new FailureError(status === 404 ? 'not_found' : 'unreachable');
    }
  },
});

export const serverJobs = async (account: Account) => {
  const held = await request<AccountExport>(account, {
    url: '/me/export',
    slow: true,
  });
  assertConfirmed(held.user?.id === account.userId);
  await refreshSails();
  return [
    jsonJob('account.json', held),
    ...held.media.map(({id, url}) => downloadJob(`photos/${id}.jpg`, url)),
  ];
};

export const phoneJobs = async (account: Account) => {
  // Its turn comes once the library is open.
  const state = await withLibrary(async () => store.getState());
  const folder = photoFolder(account);
  const photos = (await listFolder(folder)).map((name): Job => {
    const path = `unsent-photos/${name}`;
    return {path, run: archive => archive.addFile(path, `${folder}/${name}`)};
  });
  const sails = selectMySails(state)
    .filter(({sample}) => !sample)
    .reverse()
    .map((entry, index): Job => {
      const name = sailFileName(entry, index + 1);
      return {
        path: `sails/${name}.gpx`,
        run: archive => addSail(archive, account, entry, name),
      };
    });
  const phone = jsonJob('phone.json', {
    version: 1,
    preferences: selectPreferences(state),
    unsent: selectOutbox(state).map(({kind, changedAt, payload}) => ({
      kind,
      changedAt,
      change: payload,
    })),
  });
  return [phone, ...photos, ...sails];
};
