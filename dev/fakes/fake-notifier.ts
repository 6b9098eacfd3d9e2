import type { Unsubscribe } from '@/lib/services/clock';
import type { Notifier, ReminderNotification } from '@/lib/services/notifier';

import { type Device, getDeviceTimeMs } from './device';
import { createEmitter } from './emitter';

export interface FakeNotifier extends Notifier {
  tapReminder(): void;
}

/** Delivers each pending reminder when the device's clock reaches it, with or without the app. */
export function startReminderDelivery(device: Device): Unsubscribe {
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function deliverDueReminders(): void {
    clearTimeout(timerId);
    const { pendingReminders, deliveredReminders } = device.getState();
    const nowMs = getDeviceTimeMs(device);
    const isDue = ({ fireAt }: ReminderNotification): boolean => Date.parse(fireAt) <= nowMs;
    if (pendingReminders.some(isDue)) {
      device.setState({
        pendingReminders: pendingReminders.filter((reminder) => !isDue(reminder)),
        deliveredReminders: [...deliveredReminders, ...pendingReminders.filter(isDue)],
      });
    } else if (pendingReminders[0]) {
      timerId = setTimeout(deliverDueReminders, Date.parse(pendingReminders[0].fireAt) - nowMs);
    }
  }

  const unsubscribe = device.subscribe(deliverDueReminders);
  deliverDueReminders();
  return () => {
    unsubscribe();
    clearTimeout(timerId);
  };
}

/** Keeps the device's pending reminders in firing order. */
export function createFakeNotifier(device: Device): FakeNotifier {
  const taps = createEmitter();
  return {
    getPermissionStatus: async () => device.getState().notificationPermission,

    async requestPermission() {
      const isAllowed = device.getState().dialogAnswer === 'allow';
      device.setState({ notificationPermission: isAllowed ? 'granted' : 'denied' });
    },

    async scheduleReminder(reminder) {
      const { notificationPermission, pendingReminders } = device.getState();
      if (notificationPermission !== 'granted') return;
      const reminders = [...pendingReminders.filter(({ id }) => id !== reminder.id), reminder];
      reminders.sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
      device.setState({ pendingReminders: reminders });
    },

    async cancelReminders(reminderIds) {
      device.setState(({ pendingReminders }) => ({
        pendingReminders: pendingReminders.filter(({ id }) => !reminderIds.includes(id)),
      }));
    },

    getPendingReminderIds: async () => device.getState().pendingReminders.map(({ id }) => id),

    async clearDeliveredReminders(keptSessionId) {
      device.setState(({ deliveredReminders }) => ({
        deliveredReminders: deliveredReminders.filter(
          ({ sessionId }) => sessionId === keptSessionId,
        ),
      }));
    },

    addReminderListener(listener) {
      const subscriptions = [
        taps.addListener(() => listener('tapped')),
        device.subscribe((state, previous) => {
          const hasNewDelivery =
            state.deliveredReminders.length > previous.deliveredReminders.length;
          if (hasNewDelivery && state.isForeground) listener('received');
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    tapReminder() {
      device.setState({ isForeground: true });
      taps.emitEvent();
    },
  };
}
