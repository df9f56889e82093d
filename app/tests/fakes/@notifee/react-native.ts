import type {Notification} from '@notifee/react-native';
import {nativeCalls, phone} from '../../phone';

const native = nativeCalls();

const newTray = () => ({
  asked: 0,
  channels: new Set(),
  shown: [] as Notification[],
  triggers: [] as (Notification & {timestamp: number})[],
  /** The notification whose tap starts the app. */
  initial: null as Notification | null,
});

/** The system's side, which outlives the app. */
export const tray = () =>
  (phone.kept.notifee ??= newTray()) as ReturnType<typeof newTray>;

export const EventType = {DISMISSED: 0, PRESS: 1};
export const TriggerType = {TIMESTAMP: 0};
export const AlarmType = {SET_AND_ALLOW_WHILE_IDLE: 1};

export const tap = notification =>
  phone.events.emit('notification', {
    type: EventType.PRESS,
    detail: {notification},
  });

/** Without permission or its channel, a notification is dropped in silence. */
const mayShow = ({android}) =>
  tray().asked > 0 && tray().channels.has(android.channelId);

const cancel = id => {
  tray().shown = tray().shown.filter(shown => shown.id !== id);
};

export default {
  createChannel: native(({id}) => tray().channels.add(id)),
  requestPermission: native(() => tray().asked++),
  displayNotification: native(notification => {
    cancel(notification.id);
    return mayShow(notification) && tray().shown.push(notification);
  }),
  cancelDisplayedNotification: native(cancel),
  createTriggerNotification: native((notification, {timestamp}) => {
    if (timestamp <= Date.now()) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    return (
      mayShow(notification) &&
      tray().triggers.push({...notification, timestamp})
    );
  }),
  cancelTriggerNotifications: native(() => (tray().triggers = [])),
  getInitialNotification: native(
    () => tray().initial && {notification: tray().initial},
  ),
  onForegroundEvent: listener => phone.events.on('notification', listener),
  onBackgroundEvent: () => {},
};
