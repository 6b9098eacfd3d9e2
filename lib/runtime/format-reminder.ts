import type { TFunction } from 'i18next';

import { formatBeijingTime } from '@/lib/domain/beijing-time';
import { hasDailyCap } from '@/lib/domain/billing-period';
import { formatYuan } from '@/lib/domain/money';
import type { PlannedReminder } from '@/lib/domain/reminders';
import type { Session } from '@/lib/domain/types';

import { getLocationName } from './format-rule';

/** The text names a clock time, not a countdown, so it stays true when delivered late. */
export function formatReminder(
  t: TFunction,
  session: Session,
  reminder: PlannedReminder,
): { title: string; body: string } {
  const rule = session.ruleSnapshot;
  const titleKey =
    reminder.kind === 'free_end' ? 'notification.freeTitle' : 'notification.chargeTitle';
  const isLocationUnnamed = session.zoneName === '' && rule.isDefault;

  let body: string = t(isLocationUnnamed ? 'notification.defaultRuleBody' : 'notification.body', {
    location: getLocationName(t, session),
    fee: formatYuan(reminder.feeYuan),
  });
  if (reminder.isCapReached) {
    body = t(hasDailyCap(rule) ? 'notification.dailyCap' : 'notification.cap', { body });
  }
  if (reminder.hasUnplannedIncreases) body = t('notification.openApp', { body });

  return { title: t(titleKey, { time: formatBeijingTime(reminder.increaseAtMs) }), body };
}
