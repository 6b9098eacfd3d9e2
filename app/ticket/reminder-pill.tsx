import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { useUpcomingReminders } from '@/hooks/use-upcoming-reminders';
import type { ActiveSession } from '@/lib/domain/types';
import { formatRelativeTime } from '@/lib/runtime/format-time';

/** Shows the next reminder's time. Pressing it mutes or unmutes the session. */
export function ReminderPill({
  session,
  onPress,
}: {
  session: ActiveSession;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { reminders, nowMs } = useUpcomingReminders(session);
  const [nextReminder] = reminders;

  if (session.isMuted) {
    return (
      <Button
        shape="chip"
        tone="warning"
        icon="notifications-off"
        label={t('ticket.muted')}
        accessibilityHint={t('ticket.unmuteHint')}
        onPress={onPress}
      />
    );
  }
  if (!nextReminder) {
    return (
      <Badge
        icon="notifications-off-outline"
        color="secondaryText"
        label={t('ticket.noReminders')}
      />
    );
  }
  const time = formatRelativeTime(t, Date.parse(nextReminder.fireAt), nowMs);
  return (
    <Button
      shape="chip"
      tone="tinted"
      icon="notifications"
      label={t('ticket.reminderAt', { time })}
      accessibilityHint={t('ticket.muteHint')}
      onPress={onPress}
    />
  );
}
