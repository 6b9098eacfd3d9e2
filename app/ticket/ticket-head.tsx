import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { GradientPanel } from '@/components/ui/card';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, GRADIENTS, RADII, SPACING } from '@/constants/theme';
import { useCurrentTime, useSessionTime } from '@/hooks/use-current-time';
import { formatBeijingTime, getBeijingDayOffset } from '@/lib/domain/beijing-time';
import type { FeeIncrease } from '@/lib/domain/fee';
import { calculateChargeProgress, getFeeStatus } from '@/lib/domain/fee-status';
import { formatYuan } from '@/lib/domain/money';
import { getElapsedMs, getRunningElapsedMs } from '@/lib/domain/session';
import { formatCounter, SECOND_MS } from '@/lib/domain/time';
import type { ActiveSession } from '@/lib/domain/types';
import { getLocationName } from '@/lib/runtime/format-rule';
import { formatDate, formatDuration } from '@/lib/runtime/format-time';

const PHASE_ICONS = { free: 'leaf', paid: 'wallet', capped: 'shield-checkmark' } as const;

/** The only component that renders every second. */
function ElapsedCounter({ session }: { session: ActiveSession }): ReactElement {
  const nowMs = useCurrentTime(SECOND_MS, Date.parse(session.startAt));
  return (
    <Text role="timer" variant="counter" color="onGradient" isTabular numberOfLines={1}>
      {formatCounter(getElapsedMs(session, nowMs))}
    </Text>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible aria-label={`${label}, ${value}`} gap={0} style={layoutStyles.fill}>
      <Text variant="label" color="onGradient">
        {label}
      </Text>
      <Text variant="amount" color="onGradient" isTabular>
        {value}
      </Text>
    </Column>
  );
}

interface ChargeProgressProps {
  session: ActiveSession;
  elapsedMs: number;
  nextIncrease: FeeIncrease | null;
  isFree: boolean;
}

function ChargeProgress(props: ChargeProgressProps): ReactElement {
  const { session, elapsedMs, nextIncrease, isFree } = props;
  const { t } = useTranslation();
  const progress = nextIncrease
    ? calculateChargeProgress(session.ruleSnapshot, elapsedMs, nextIncrease)
    : 1;
  const caption = nextIncrease
    ? t(isFree ? 'ticket.freeLeft' : 'ticket.timeToCharge', {
        duration: formatDuration(t, nextIncrease.elapsedMs - elapsedMs),
      })
    : t('ticket.noMoreCharges');
  return (
    <Column gap={SPACING.small}>
      <View style={styles.progressTrack}>
        <View style={[styles.progressFill, { width: `${progress * 100}%` }]} />
      </View>
      <Row accessible>
        <Text variant="label" color="onGradient" style={layoutStyles.fill}>
          {caption}
        </Text>
        {nextIncrease && (
          <Text variant="label" color="onGradient" isTabular>
            {t('ticket.thenFee', { fee: formatYuan(nextIncrease.feeYuan) })}
          </Text>
        )}
      </Row>
    </Column>
  );
}

/** The colored upper part of the ticket: the time, the fee and the next charge. */
export function TicketHead({ session }: { session: ActiveSession }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useSessionTime(session.startAt);
  const elapsedMs = getRunningElapsedMs(session, nowMs);
  const { phase, feeYuan, nextIncrease } = getFeeStatus(session.ruleSnapshot, elapsedMs);
  const nextChargeMs = nextIncrease && Date.parse(session.startAt) + nextIncrease.elapsedMs;
  const nextChargeLabel =
    nextChargeMs && getBeijingDayOffset(nowMs, nextChargeMs) !== 0
      ? `${t('ticket.nextCharge')} · ${formatDate(t, nextChargeMs, nextChargeMs)}`
      : t('ticket.nextCharge');

  return (
    <GradientPanel gradient={GRADIENTS[phase]} style={styles.panel}>
      <Row>
        <Text variant="header" color="onGradient" numberOfLines={2} style={layoutStyles.fill}>
          {getLocationName(t, session)}
        </Text>
        <Badge
          icon={PHASE_ICONS[phase]}
          label={t(`ticket.phases.${phase}`)}
          color="onGradient"
          fill="gradientBadge"
        />
      </Row>
      <ElapsedCounter session={session} />
      <Row align="flex-end">
        <Figure label={t('common.estimatedFee')} value={formatYuan(feeYuan)} />
        <Figure
          label={nextChargeLabel}
          value={nextChargeMs ? formatBeijingTime(nextChargeMs) : t('pricing.none')}
        />
      </Row>
      <ChargeProgress
        session={session}
        elapsedMs={elapsedMs}
        nextIncrease={nextIncrease}
        isFree={phase === 'free'}
      />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.small,
    paddingVertical: SPACING.gutter,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  progressTrack: { height: 6, borderRadius: 3, backgroundColor: FIXED_COLORS.gradientTrack },
  progressFill: {
    height: 6,
    minWidth: 6,
    borderRadius: 3,
    backgroundColor: FIXED_COLORS.onGradient,
  },
});
