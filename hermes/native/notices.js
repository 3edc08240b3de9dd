export function noticeModules({ state, permissions }) {
  const { channels, notices, reminders } = state;
  const settings = () => ({
    authorizationStatus: state.permissions.notifications ? 1 : 0,
    ios: {},
    android: {},
  });
  const cancel = (...ids) => ids.forEach((id) => reminders.delete(id));

  return {
    turbo: {
      NotifeeApiModule: {
        constants: { ANDROID_API_LEVEL: 35 },
        getNotificationSettings: settings,
        requestPermission: () => permissions.request('notifications').then(settings),
        getInitialNotification: () => state.pressedNotice ?? null,
        // A channel's settings cannot change once it exists.
        createChannel: (channel) => void (channels.has(channel.id) || channels.set(channel.id, channel)),
        displayNotification: (notice) => void notices.push(notice),
        createTriggerNotification: (notice, trigger) => void reminders.set(notice.id, { notice, trigger }),
        getTriggerNotificationIds: () => [...reminders.keys()],
        cancelNotification: cancel,
        cancelTriggerNotification: cancel,
        cancelAllNotificationsWithIds: (ids) => cancel(...ids),
        cancelAllNotifications: () => reminders.clear(),
      },
    },
  };
}
