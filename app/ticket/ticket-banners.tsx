import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBanner } from '@/components/notification-banner';
import { Banner, ErrorMessage } from '@/components/ui/banner';
import { useCommand } from '@/hooks/use-command';
import { useSessionTime } from '@/hooks/use-current-time';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { formatBeijingTime } from '@/lib/domain/beijing-time';
import { formatYuan } from '@/lib/domain/money';
import { findImminentFreeEnd } from '@/lib/domain/reminders';
import type { ActiveSession } from '@/lib/domain/types';
import { getRuleName } from '@/lib/runtime/format-rule';
import { changeSessionRule } from '@/lib/runtime/session-edits';

function FreeEndBanner({ session }: { session: ActiveSession }): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useSessionTime(session.startAt);
  const settings = useRuntimeState((state) => state.settings);
  const freeEnd = findImminentFreeEnd(session, settings, nowMs);
  if (!freeEnd) return null;
  const time = formatBeijingTime(Date.parse(session.startAt) + freeEnd.elapsedMs);
  return (
    <Banner
      icon="alarm"
      title={t('notification.freeTitle', { time })}
      message={t('ticket.freeEndsSoonHint', { fee: formatYuan(freeEnd.feeYuan) })}
    />
  );
}

function RuleUpdateBanner({ session }: { session: ActiveSession }): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { errorMessage, trackCommand } = useCommand();
  const rule = useRuntimeState((state) => state.rules.find(({ id }) => id === session.ruleId));
  if (!rule || rule.updatedAt === session.ruleSnapshot.updatedAt) return null;
  return (
    <>
      <Banner
        tone="tip"
        icon="pricetag"
        title={t('ticket.ruleUpdated', { rule: getRuleName(t, rule) })}
        message={t('ticket.ruleUpdatedHint')}
        action={{
          label: t('ticket.applyRule'),
          onPress: () => trackCommand(changeSessionRule(runtime, session.id, rule.id)),
        }}
      />
      <ErrorMessage message={errorMessage} />
    </>
  );
}

/** What the driver should know or do about the active session. */
export function TicketBanners({ session }: { session: ActiveSession }): ReactElement {
  const areRemindersBlocked = useRuntimeState(
    ({ notificationPermission, settings }) =>
      notificationPermission !== 'granted' && (settings.freeReminder || settings.chargeReminder),
  );
  return (
    <>
      <FreeEndBanner session={session} />
      <RuleUpdateBanner session={session} />
      {areRemindersBlocked && !session.isMuted && <NotificationBanner />}
    </>
  );
}
