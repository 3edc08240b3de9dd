import { router } from 'expo-router';
import { NativeModules } from 'react-native';
import { i18n } from '../localization';
import { showInApp } from './inAppNotice';
import { session } from './session';

// notifee throws on import where its native module is missing, as in Expo Go.
const loadNotifee = async () => (NativeModules.NotifeeApiModule ? import('@notifee/react-native') : null);

async function permittedNotifee() {
  const library = await loadNotifee();
  const settings = await library?.default.requestPermission();
  return settings?.authorizationStatus > 0 ? library : null;
}

async function toNotification(notifee, { text, path }) {
  const channelId = await notifee.createChannel({
    id: 'updates',
    name: i18n.t('inbox.title'),
    importance: 4,
  });
  return {
    title: i18n.t('common.appName'),
    body: text,
    data: path ? { path } : {},
    android: { channelId, pressAction: { id: 'default' } },
  };
}

export async function show(notice) {
  const library = await permittedNotifee();
  if (!library) return showInApp(notice);
  await library.default.displayNotification(await toNotification(library.default, notice));
}

export async function schedule(id, delayMs, notice) {
  const library = await permittedNotifee();
  if (!library) return;
  const trigger = { type: library.TriggerType.TIMESTAMP, timestamp: Date.now() + delayMs };
  await library.default.createTriggerNotification(
    { ...(await toNotification(library.default, notice)), id },
    trigger,
  );
}

export async function cancel(id) {
  await (await loadNotifee())?.default.cancelNotification(id);
}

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
