// The recorder, the outbox and the stored settings each expect to be the only writer of their
// files. So the app runs in one tab at a time, which holds a lock until it closes.

const LOCK = 'sailtrack';
const TAKING_OVER = 'sailtrack.takingOver';
/** After a reload, the page that has just gone may hold the lock a moment longer. */
const GRACE_MS = 1000;

const forever = () => new Promise<never>(() => {});

/** Through a reload, so that this tab starts from what the other has left. */
export const takeOver = () => {
  sessionStorage.setItem(TAKING_OVER, 'yes');
  location.reload();
};

/** Whether this tab may run the app. One that may not takes over when the other closes. */
export const claimTab = () =>
  new Promise<boolean>(resolve => {
    // Plain HTTP has no locks. It has no GPS either, so nothing is recorded there.
    if (!window.isSecureContext) {
      return resolve(true);
    }
    const steal = sessionStorage.getItem(TAKING_OVER) !== null;
    sessionStorage.removeItem(TAKING_OVER);
    let refused = false;
    const timer = setTimeout(async () => {
      // A page busy with its first drawing may not have heard yet that the lock is its own.
      const {pending = []} = await navigator.locks.query();
      if (pending.length > 0) {
        refused = true;
        resolve(false);
      }
    }, GRACE_MS);

    navigator.locks
      .request(LOCK, {steal}, () => {
        clearTimeout(timer);
        if (refused) {
          takeOver();
        }
        resolve(true);
        return forever();
      })
      // Stolen: nothing short of a reload ends all that is under way here.
      .catch(() => location.reload());
  });
