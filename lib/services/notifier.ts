import type { ScheduledReminder } from '@/lib/domain/types';

import type { Unsubscribe } from './clock';

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export interface ReminderNotification extends ScheduledReminder {
  title: string;
  body: string;
}

export interface Notifier {
  getPermissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Replaces a pending reminder that has the same id. */
  scheduleReminder(reminder: ReminderNotification): Promise<void>;
  cancelReminders(reminderIds: string[]): Promise<void>;
  getPendingReminderIds(): Promise<string[]>;
  /** Removes delivered reminders from the notification list, except those of `keptSessionId`. */
  clearDeliveredReminders(keptSessionId: string | null): Promise<void>;
  /** Reports a reminder that arrived in the foreground, or that the user tapped. */
  addReminderListener(listener: (event: 'received' | 'tapped') => void): Unsubscribe;
}
