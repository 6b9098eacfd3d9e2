import { type PlannedReminder, planReminders } from '@/lib/domain/reminders';
import { createSuccess } from '@/lib/domain/result';
import { getActiveSession } from '@/lib/domain/session';
import type { ScheduledReminder, Session } from '@/lib/domain/types';

import { formatReminder } from './format-reminder';
import { runBestEffort, type Runtime } from './runtime';
import { commitCollection, enqueueChange } from './state-change';

/**
 * Schedules the whole plan, including reminders that are already pending: the text may have
 * changed, and Android still lists reminders whose alarms a force stop has removed.
 * Resolves with the reminders that the notifier accepted.
 */
async function schedulePlan(
  runtime: Runtime,
  session: Session,
  plan: PlannedReminder[],
): Promise<ScheduledReminder[]> {
  const results = await Promise.all(
    plan.map((plannedReminder) => {
      const { id, sessionId, fireAt, kind } = plannedReminder;
      const reminder = { id, sessionId, fireAt, kind };
      return runBestEffort(runtime, `Scheduling the reminder ${id}`, async () => {
        const text = formatReminder(runtime.i18n.t, session, plannedReminder);
        await runtime.services.notifier.scheduleReminder({ ...reminder, ...text });
        return reminder;
      });
    }),
  );
  return results.filter((reminder) => reminder !== null);
}

async function cancelUnplannedReminders(runtime: Runtime, plan: PlannedReminder[]): Promise<void> {
  const { notifier } = runtime.services;
  const pendingIds = await notifier.getPendingReminderIds();
  await notifier.cancelReminders(pendingIds.filter((id) => !plan.some((item) => item.id === id)));
}

async function storeReminders(runtime: Runtime, reminders: ScheduledReminder[]): Promise<void> {
  await enqueueChange(runtime, (state) => {
    const isUnchanged =
      reminders.length === state.reminders.length &&
      reminders.every(({ id }, index) => id === state.reminders[index]?.id);
    return isUnchanged ? createSuccess(null) : commitCollection(runtime, 'reminders', reminders);
  });
}

/**
 * Makes the pending notifications and the stored reminders equal to the plan. Idempotent, and never
 * rejects. Runs are serialized and each reads the latest state, so the last run decides.
 */
export function syncReminders(runtime: Runtime): Promise<void> {
  return runtime.reminderQueue(async () => {
    const { clock, notifier } = runtime.services;
    const state = runtime.store.getState();
    if (!state.isLoaded || state.storageLock) return;

    const session = getActiveSession(state.sessions);
    const plan =
      session && state.notificationPermission === 'granted'
        ? planReminders(session, state.settings, clock.getNowMs())
        : [];
    await runBestEffort(runtime, 'Cancelling reminders', () =>
      cancelUnplannedReminders(runtime, plan),
    );
    const scheduledReminders = session ? await schedulePlan(runtime, session, plan) : [];
    await runBestEffort(runtime, 'Clearing delivered reminders', () =>
      notifier.clearDeliveredReminders(session?.id ?? null),
    );
    await storeReminders(runtime, scheduledReminders);
  });
}
