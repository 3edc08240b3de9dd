import notifee from '@notifee/react-native';
import { NativeModules } from 'react-native';
import { cancel, schedule, show } from '../services/deviceNotices';
import { currentToast, dismissToast } from '../services/toast';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTICE = { text: 'Your collector is on the way.', path: '/pickups/p1' };

beforeEach(() => {
  jest.clearAllMocks();
  NativeModules.NotifeeApiModule = {};
});
afterEach(dismissToast);

test('a notice goes to the system with its screen', async () => {
  await show(NOTICE);
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ body: NOTICE.text, data: { path: NOTICE.path } }),
  );
  expect(currentToast.get()).toBeNull();
});

test.each([
  ['without the native module', () => (NativeModules.NotifeeApiModule = null)],
  ['without permission', () => notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 })],
])('%s it is a toast', async (_, arrange) => {
  arrange();
  await show(NOTICE);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  expect(currentToast.get().message).toBe(NOTICE.text);
});

test('a reminder is set and cancelled under its id', async () => {
  const before = Date.now();
  await schedule('slot:p1', 3_600_000, NOTICE);
  const [notification, trigger] = notifee.createTriggerNotification.mock.calls[0];
  expect(notification.id).toBe('slot:p1');
  expect(trigger.timestamp).toBeGreaterThanOrEqual(before + 3_600_000);
  await cancel('slot:p1');
  expect(notifee.cancelNotification).toHaveBeenCalledWith('slot:p1');
});
