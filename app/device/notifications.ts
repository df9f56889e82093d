import notifee, {
  AlarmType,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import {Platform} from 'react-native';
import type {Note, Notifier} from './notifications.types';

const CHANNEL_ID = 'notices';

/** A trigger in the past throws. */
const LEAST_NOTICE_MS = 2000;

/** Later, the same id is a new tap: a post's cheers keep theirs. */
const SAME_TAP_MS = 10_000;

/** Android reads a notification's text as HTML. */
const plain = (text: string) =>
  Platform.OS === 'android' ? escape(text) : text;

const notificationOf = ({id, title, body, path}: Note): Notification => ({
  id,
  title: plain(title),
  ...(body && {body: plain(body)}),
  data: {path},
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  },
});

export const notifier: Notifier = {
  allow: async name => {
    await notifee.createChannel({id: CHANNEL_ID, name});
    await notifee.requestPermission();
  },

  show: async note => {
    await notifee.displayNotification(notificationOf(note));
  },

  withdraw: id => notifee.cancelDisplayedNotification(id),

  setReminders: async reminders => {
    await notifee.cancelTriggerNotifications();
    for (const reminder of reminders) {
      await notifee.createTriggerNotification(notificationOf(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(reminder.at, Date.now() + LEAST_NOTICE_MS),
        // It reaches a dozing phone, and needs no permission for exact alarms.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    }
  },

  onTap: open => {
    // Android may tell of the tap that started the app in two ways.
    let last = {id: '', at: 0};
    const tapped = (notification?: Notification) => {
      const path = notification?.data?.path;
      const id = notification?.id ?? '';
      if (
        typeof path === 'string' &&
        (id !== last.id || Date.now() - last.at > SAME_TAP_MS)
      ) {
        last = {id, at: Date.now()};
        open(path);
      }
    };
    const onEvent = async ({type, detail}: Event) => {
      if (type === EventType.PRESS) {
        tapped(detail.notification);
      }
    };
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    void notifee
      .getInitialNotification()
      .then(initial => tapped(initial?.notification));
  },
};
