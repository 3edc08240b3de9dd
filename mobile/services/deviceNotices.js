import escapeHtml from 'escape-html';
import { router } from 'expo-router';
import pLimit from 'p-limit';
import { NativeModules, Platform } from 'react-native';
import { i18n } from '../localization';
import { light } from '../styles/palettes';
import { showInApp } from './inAppNotice';
import { definePermission } from './permissions';
import { session } from './session';

// Android keeps a channel's sound and importance for good, so changing either needs a new id.
const CHANNEL_ID = 'notices';
const SOUND = 'default';

// notifee throws on import where its native module is missing, as in Expo Go.
const loadNotifee = async () => (NativeModules.NotifeeApiModule ? import('@notifee/react-native') : null);

const mayNotify = definePermission({
  read: async () => (await loadNotifee()).default.getNotificationSettings(),
  request: async () => (await loadNotifee()).default.requestPermission(),
  isGranted: ({ authorizationStatus }) => authorizationStatus > 0,
});

async function permittedNotifee() {
  const library = await loadNotifee();
  return library && (await mayNotify({ unprompted: true })) ? library : null;
}

const openChannel = ({ default: notifee, AndroidImportance }) =>
  notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('inbox.title'),
    importance: AndroidImportance.HIGH,
    sound: SOUND,
  });

function toNotification({ text, path }) {
  // Android reads the text as HTML, and a notice can quote what someone typed.
  const body = Platform.OS === 'android' ? escapeHtml(text) : text;
  return {
    title: i18n.t('common.appName'),
    body,
    data: path ? { path } : {},
    android: {
      channelId: CHANNEL_ID,
      sound: SOUND,
      smallIcon: 'notice_icon',
      color: light.colors.primary,
      pressAction: { id: 'default' },
    },
    ios: { sound: SOUND },
  };
}

export async function show(notice) {
  const library = await permittedNotifee();
  if (!library) return showInApp(notice);
  await openChannel(library);
  await library.default.displayNotification(toNotification(notice));
}

async function replaceReminders(group, reminders) {
  const library = await loadNotifee();
  if (!library) return;
  const { default: notifee, AlarmType, TriggerType } = library;
  const wanted = new Map(reminders.map((reminder) => [`${group}:${reminder.id}`, reminder]));
  for (const id of await notifee.getTriggerNotificationIds()) {
    if (id.startsWith(group) && !wanted.has(id)) await notifee.cancelNotification(id);
  }
  if (wanted.size === 0 || !(await permittedNotifee())) return;

  await openChannel(library);
  // This kind of alarm sounds under Doze, and needs no permission for exact alarms.
  const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
  for (const [id, reminder] of wanted) {
    const trigger = { type: TriggerType.TIMESTAMP, timestamp: reminder.at, alarmManager };
    if (reminder.at <= Date.now()) await notifee.cancelTriggerNotification(id);
    else await notifee.createTriggerNotification({ ...toNotification(reminder), id }, trigger);
  }
}

const inOrder = pLimit(1);

// Makes `reminders`, each `{ id, at, text, path }`, the only ones of their group. `at` is on the device's clock.
export const setReminders = (group, reminders) => inOrder(replaceReminders, group, reminders);

function open(notification) {
  if (notification?.data?.path) router.navigate(notification.data.path);
}

async function openWhenPressed(library) {
  const onEvent = async ({ type, detail }) => type === library.EventType.PRESS && open(detail.notification);
  library.default.onBackgroundEvent(onEvent);
  open((await library.default.getInitialNotification())?.notification);
  const stop = library.default.onForegroundEvent(onEvent);
  return () => {
    stop();
    // The next person to use this phone must not see them.
    if (!session.get()) library.default.cancelAllNotifications();
  };
}

// Opens a pressed notice's screen, until the returned function is called.
export function listen() {
  const listening = loadNotifee().then((library) => library && openWhenPressed(library));
  return () => void listening.then((stop) => stop?.());
}
