import * as Notifications from 'expo-notifications';
import nativeScheduler from 'expo-notifications/build/NotificationScheduler';
import { Platform } from 'react-native';

import { formatIso } from '@/lib/domain/time';
import { NOW_MS } from '@/test/builders';

import { createExpoNotifier } from './expo-notifier';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// Scheduling runs the installed package down to its native module, so the package's own trigger
// parsing decides what the adapter's arguments mean.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const createNotifier = () => createExpoNotifier(() => 'Parking reminders');
const buildReminder = (overrides) => ({
  id: 'reminder-1',
  sessionId: 'session-1',
  kind: 'charge',
  fireAt: formatIso(NOW_MS + 60_000),
  title: 'Title',
  body: 'Body',
  ...overrides,
});

afterEach(() => jest.restoreAllMocks());

test('a reminder reaches the native scheduler as a date trigger with its id and channel', async () => {
  await createNotifier().scheduleReminder(buildReminder());
  expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'reminder-1',
    expect.objectContaining({ title: 'Title', body: 'Body', sound: true }),
    { type: 'date', timestamp: NOW_MS + 60_000, channelId: 'parking-reminders' },
  );
});

test.each([
  ['free_end', 'timeSensitive'],
  ['charge', 'active'],
])('a %s reminder has the interruption level %s', async (kind, expectedLevel) => {
  await createNotifier().scheduleReminder(buildReminder({ kind }));
  expect(nativeScheduler.scheduleNotificationAsync.mock.lastCall[1].interruptionLevel).toBe(
    expectedLevel,
  );
});

test('a reminder under 2 seconds ahead is skipped', async () => {
  await createNotifier().scheduleReminder(buildReminder({ fireAt: formatIso(NOW_MS + 1999) }));
  expect(nativeScheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('reminders are cancelled by id', async () => {
  await createNotifier().cancelReminders(['a', 'b']);
  expect(nativeScheduler.cancelScheduledNotificationAsync.mock.calls).toEqual([['a'], ['b']]);
});

test('a reminder is presented in the foreground', async () => {
  createNotifier();
  expect(await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('Android gets a high-importance channel before the permission is read', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createNotifier().getPermissionStatus();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('parking-reminders', {
    name: 'Parking reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
});

test('delivered reminders of the kept session stay', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(
    ['ended', 'active'].map((sessionId) => ({
      request: { identifier: sessionId, content: { data: { sessionId } } },
    })),
  );
  await createNotifier().clearDeliveredReminders('active');
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['ended']]);
});

test('a notification response is reported as a tap', () => {
  const listener = jest.fn();
  createNotifier().addReminderListener(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]();
  expect(listener).toHaveBeenCalledWith('tapped');
});
