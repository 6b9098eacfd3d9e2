import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EndTimeButton } from '@/components/end-time-button';
import { FeeBreakdown } from '@/components/fee-breakdown';
import { FeeHero } from '@/components/fee-hero';
import { renderRuleDetailRows } from '@/components/rule-detail-rows';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';
import { useMountTime } from '@/hooks/use-current-time';
import { useEndedSession } from '@/hooks/use-runtime';
import { formatTimeSpan } from '@/lib/runtime/format-time';

interface SummarySheetProps {
  sessionId: string;
  onClose(): void;
}

export function SummarySheet({ sessionId, onClose }: SummarySheetProps): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useMountTime();
  const session = useEndedSession(sessionId);
  if (!session) return null;

  const { from, to, isToday } = formatTimeSpan(
    t,
    Date.parse(session.startAt),
    Date.parse(session.endAt),
    nowMs,
  );
  const header = (
    <FeeHero
      session={session}
      title={t('summary.title')}
      emblem={<Icon name="checkmark-circle" size={42} color="onGradient" />}
      style={styles.hero}
    />
  );
  return (
    <Sheet header={header} onClose={onClose}>
      <View>
        <DetailRow
          icon="time-outline"
          label={t('summary.time')}
          value={`${from} –${isToday ? ' ' : '\n'}${to}`}
          action={<EndTimeButton session={session} />}
        />
        {renderRuleDetailRows(t, session)}
      </View>
      <Divider />
      <FeeBreakdown session={session} />
      <Button label={t('common.done')} onPress={onClose} style={styles.done} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACING.section + SPACING.tight },
  done: { marginTop: SPACING.tight },
});
