import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/lib/domain/time';
import type { Notifier } from '@/lib/services/notifier';

const CHANNEL_ID = 'parking-reminders';
/** iOS truncates the date to whole seconds and rejects an interval that is not positive. */
const MIN_DELAY_MS = 2 * SECOND_MS;

/** `getChannelName` supplies the localized name that Android shows in its notification settings. */
export function createExpoNotifier(getChannelName: () => string): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermissionStatus() {
      // Android needs the channel before the permission dialog and before any reminder, and this
      // call precedes both. It also renames the channel after a language change.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: getChannelName(),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    async scheduleReminder({ id, sessionId, kind, fireAt, title, body }) {
      const fireAtMs = Date.parse(fireAt);
      if (fireAtMs - Date.now() < MIN_DELAY_MS) return;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: { sessionId },
          interruptionLevel: kind === 'free_end' ? 'timeSensitive' : 'active',
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAtMs,
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancelReminders(reminderIds) {
      await Promise.all(
        reminderIds.map((id) => Notifications.cancelScheduledNotificationAsync(id)),
      );
    },

    async getPendingReminderIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    async clearDeliveredReminders(keptSessionId) {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      await Promise.all(
        notifications
          .filter(({ request }) => request.content.data?.sessionId !== keptSessionId)
          .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
      );
    },

    // A tap that launches the app needs no event, because the ticket is the first screen.
    addReminderListener(listener) {
      const subscriptions = [
        Notifications.addNotificationReceivedListener(() => listener('received')),
        Notifications.addNotificationResponseReceivedListener(() => listener('tapped')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
