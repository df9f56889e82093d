import {shiftEdits} from '@sailtrack/core/track';
import {FailureError, failureOf, unlessGone} from '../../client';
import {withLock} from '../../helpers/lock';
import {translate} from '../../locale/text';
import {isCurrent} from '../../store/currentAccount';
import {selectOffers} from '../../store/offers';
import type {SailEntry} from '../../store/sails';
import {store} from '../../store/store';
import {toastChanged} from '../../store/toast';
import {editSail, loadTrack, selectMySail} from '../library';
import {defineOutboxKind, type Delivery, PRIVACY_SUBJECT} from '../outbox';
import {findEnds} from './ends';
import {hideEnds, planToHide} from './hideEnds';
import {messages} from './messages';

// Out of reach, a phone lacks the chart, and perhaps the track. But neither can the sail go up, so
// its berths are looked for once it could, and it waits for that as it does for a zone.

const SAVING = 'saving a sail that is to be checked';

const check = async (id: string, {account, request}: Delivery) => {
  await request({url: '/health'});
  const sail = await withLock(SAVING, async () =>
    selectMySail(store.getState(), id),
  );
  if (!sail || sail.visibility === 'private') {
    return;
  }
  // A listed sail's times are on its track's own clock.
  const {trim: kept} = shiftEdits(sail, sail.clockShiftMs ?? 0);
  const ends = await findEnds(await loadTrack(sail), kept, 'now');
  if (!isCurrent(account)) {
    throw new FailureError('unauthorized');
  }
  const {shownEnds} = selectOffers(store.getState());
  const chosen = ends.exposed.filter(end => !shownEnds[end.id]);
  if (chosen.length === 0) {
    return;
  }
  const {fits, trim} = planToHide(ends, chosen);
  await (fits
    ? hideEnds(ends, chosen, sail.title)
    : editSail(id, trim ? {trim} : {visibility: 'private'}));
  const outcome = fits ? 'zoneAdded' : trim ? 'trimmed' : 'madePrivate';
  store.dispatch(
    toastChanged(translate(messages[outcome], {title: sail.title})),
  );
};

const checks = defineOutboxKind<{id: string}>({
  name: 'berthCheck',
  subject: () => PRIVACY_SUBJECT,
  // One that cannot be made must keep no zone or block waiting.
  rank: () => 2,
  send: ({id}, delivery) =>
    check(id, delivery).catch(error => {
      // With no track here or there, there is nothing to show.
      if (failureOf(error).code !== 'file_missing') {
        unlessGone(error);
      }
    }),
});

/** Saves a sail behind a check of its berths, which runs when the server can be reached. */
export const savingBehindCheck = (id: string, save: () => Promise<SailEntry>) =>
  withLock(SAVING, async () => {
    await checks.enqueue({id});
    const saved = await save();
    if (saved.id !== id) {
      await checks.enqueue({id: saved.id});
    }
    return saved;
  });
