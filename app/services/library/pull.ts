import type {Sail} from '@sailtrack/core/api/sails';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type {Account} from '../../client';
import {keysOf} from '../../helpers/keysOf';
import {withLock} from '../../helpers/lock';
import type {SailEntry} from '../../store/sails';
import {editsOf, settingsOf, summaryOf, UNSYNCED} from './entry';
import {findEntry, storeEntries, withLibrary} from './shelf';

/** One exchange about my sails at a time, so that no reply is older than one already taken in. */
export const withServer = <Result>(
  account: Account,
  task: () => Promise<Result>,
) => withLock(`sails of ${account.folder}`, task);

/** The server's word holds, except in the fields whose change it has yet to hear of. */
const merge = (sail: Sail, mine: SailEntry | undefined): SailEntry => {
  const settings = {...settingsOf(sail), onOthersBoat: sail.onOthersBoat};
  if (!mine) {
    const origin = {id: sail.id, fingerprint: null, sample: false};
    return {
      ...origin,
      ...UNSYNCED,
      ...settings,
      ...summaryOf(sail),
      uploaded: true,
    };
  }
  const merged = {...mine, ...settings, ...pick(mine, keysOf(mine.unsent))};
  const editedElsewhere = !isEqual(editsOf(merged), editsOf(mine));
  return editedElsewhere ? {...merged, ...summaryOf(sail)} : merged;
};

export const takeInSails = (account: Account, sails: Sail[]) =>
  withLibrary(async () => {
    const changed: SailEntry[] = [];
    for (const sail of sails) {
      const mine = await findEntry(account, sail.id);
      const merged = merge(sail, mine);
      if (!isEqual(merged, mine)) {
        changed.push(merged);
      }
    }
    await storeEntries(account, changed);
  });
