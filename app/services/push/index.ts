import isEqual from 'lodash/isEqual';
import {notifier} from '../../device/notifications';
import type {Note, Reminder} from '../../device/notifications.types';
import {withLock} from '../../helpers/lock';
import {translate} from '../../locale/text';
import type {PushMessage} from './gateway';
import {createLocalGateway} from './localGateway';
import {messages} from './messages';

/** A phone that refuses notifications loses nothing else. */
const inOrder = (task: () => Promise<void>) =>
  withLock('notifier', task).catch(() => {});

// The system's question comes only when there is something to tell, so that it makes sense.
const allow = () => notifier.allow(translate(messages.channel));

export const notify = (note: Note) =>
  inOrder(async () => {
    await allow();
    await notifier.show(note);
  });

let remindersSet: Reminder[] | undefined;

const setReminders = (reminders: Reminder[]) =>
  inOrder(async () => {
    if (!isEqual(reminders, remindersSet)) {
      if (reminders.length > 0) {
        await allow();
      }
      await notifier.setReminders(reminders);
      remindersSet = reminders;
    }
  });

const deliver = ({news, withdrawn, reminders}: PushMessage) => {
  withdrawn.forEach(id => inOrder(() => notifier.withdraw(id)));
  news.forEach(notify);
  void setReminders(reminders);
};

export const startPush = () => {
  const gateway = createLocalGateway();
  gateway.onMessage(deliver);
  return gateway.register();
};
