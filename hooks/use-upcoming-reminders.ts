import { type PlannedReminder, planReminders } from '@/lib/domain/reminders';
import type { Session } from '@/lib/domain/types';

import { useSessionTime } from './use-current-time';
import { useRuntimeState } from './use-runtime';

/** Returns the planned reminders of `session` that the notifier accepted and has yet to deliver. */
export function useUpcomingReminders(session: Session): {
  reminders: PlannedReminder[];
  nowMs: number;
} {
  const nowMs = useSessionTime(session.startAt);
  const settings = useRuntimeState((state) => state.settings);
  const scheduledReminders = useRuntimeState((state) => state.reminders);
  const reminders = planReminders(session, settings, nowMs).filter(({ id }) =>
    scheduledReminders.some((scheduled) => scheduled.id === id),
  );
  return { reminders, nowMs };
}
