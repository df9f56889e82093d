import type {Note, Notifier} from './notifications.types';

// A browser shows these only while the page is open, and a phone's browser not at all.

/** A longer timeout would fire at once. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

let timers: number[] = [];
const shown = new Map<string, Notification>();
let openPath = (_path: string) => {};

const show = async ({id, title, body, path}: Note) => {
  const notification = new Notification(title, {body, tag: id});
  shown.set(id, notification);
  notification.onclick = () => {
    window.focus();
    openPath(path);
  };
};

export const notifier: Notifier = {
  allow: async () => {
    await Notification.requestPermission();
  },
  show,
  withdraw: async id => {
    shown.get(id)?.close();
    shown.delete(id);
  },
  setReminders: async reminders => {
    timers.forEach(window.clearTimeout);
    timers = reminders
      .filter(({at}) => at - Date.now() < LONGEST_WAIT_MS)
      .map(reminder =>
        window.setTimeout(
          () => show(reminder).catch(() => {}),
          reminder.at - Date.now(),
        ),
      );
  },
  onTap: open => {
    openPath = open;
  },
};
