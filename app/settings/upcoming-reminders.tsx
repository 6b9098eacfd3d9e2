import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard, MessageCard } from '@/components/ui/card';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useActiveSession } from '@/hooks/use-runtime';
import { useUpcomingReminders } from '@/hooks/use-upcoming-reminders';
import { formatBeijingTime } from '@/lib/domain/beijing-time';
import { formatYuan } from '@/lib/domain/money';
import type { ActiveSession } from '@/lib/domain/types';
import { formatRelativeTime } from '@/lib/runtime/format-time';

function ReminderList({ session }: { session: ActiveSession }): ReactElement {
  const { t } = useTranslation();
  const { reminders, nowMs } = useUpcomingReminders(session);
  if (session.isMuted) return <MessageCard message={t('reminders.upcomingMuted')} />;
  if (reminders.length === 0) return <MessageCard message={t('reminders.upcomingNone')} />;
  return (
    <ListCard>
      {reminders.map(({ id, kind, fireAt, increaseAtMs, feeYuan }) => (
        <Row key={id} accessible gap={SPACING.gap} style={styles.row}>
          <Text variant="strong" color="primary" isTabular>
            {formatBeijingTime(Date.parse(fireAt))}
          </Text>
          <Text style={layoutStyles.fill}>
            {t(kind === 'free_end' ? 'reminders.freeRow' : 'reminders.chargeRow', {
              time: formatRelativeTime(t, increaseAtMs, nowMs),
            })}
          </Text>
          <Text variant="label" color="secondaryText" isTabular>
            {formatYuan(feeYuan)}
          </Text>
        </Row>
      ))}
    </ListCard>
  );
}

export function UpcomingReminders(): ReactElement {
  const { t } = useTranslation();
  const session = useActiveSession();
  return session ? (
    <ReminderList session={session} />
  ) : (
    <MessageCard message={t('reminders.upcomingIdle')} />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.gap } });
