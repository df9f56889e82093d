import {NO_SIGNAL_MS} from '@sailtrack/core/limits';
import type {Config} from '../config';
import type {Race} from './race';
import type {Watcher} from './watcher';

/** A crowd that reconnects at once is served in groups. */
const GREET_AFTER_MS = 30;

/** Sends the race to these watchers. Resolves to `null` if it could not be read. */
type Update = (watchers: Watcher[]) => Promise<Race | null>;

/** Decides when those who watch one race, on this process, hear of it. */
export const createRoom = (
  {broadcastEveryMs, checkEveryMs}: Config['live'],
  update: Update,
) => {
  const watchers = new Set<Watcher>();
  const newcomers = new Set<Watcher>();
  let timer: NodeJS.Timeout | undefined;
  let isUpdating = false;
  let broadcastAt = 0;
  let dueAt = 0;

  const plan = () => {
    clearTimeout(timer);
    if (!isUpdating && watchers.size > 0) {
      const waitMs = Math.max(0, dueAt - Date.now());
      timer = setTimeout(
        run,
        newcomers.size > 0 ? Math.min(waitMs, GREET_AFTER_MS) : waitMs,
      );
    }
  };

  const wakeBy = (t: number) => {
    const soonest = Math.max(t, broadcastAt + broadcastEveryMs);
    if (soonest < dueAt) {
      dueAt = soonest;
      plan();
    }
  };

  const run = async () => {
    const now = Date.now();
    const isDue = now >= dueAt;
    if (isDue) {
      broadcastAt = now;
      dueAt = now + checkEveryMs;
    }
    const recipients = [...(isDue ? watchers : newcomers)];
    newcomers.clear();
    isUpdating = true;
    const race = recipients.length > 0 ? await update(recipients) : null;
    race?.boats
      .map(({heardAt}) => heardAt + NO_SIGNAL_MS)
      .filter(greyAt => greyAt > now)
      .forEach(wakeBy);
    isUpdating = false;
    plan();
  };

  return {
    watchers,
    wake: () => wakeBy(Date.now()),
    enter: (watcher: Watcher) => {
      watchers.add(watcher);
      if (newcomers.add(watcher).size === 1) {
        plan();
      }
    },
    leave: (watcher: Watcher) => {
      watchers.delete(watcher);
      newcomers.delete(watcher);
      if (watchers.size === 0) {
        clearTimeout(timer);
      }
    },
  };
};

export type Room = ReturnType<typeof createRoom>;
