import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientPanel } from '@/components/ui/card';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { FIXED_COLORS, GRADIENTS, RADII, SPACING } from '@/constants/theme';
import { getBeijingDate } from '@/lib/domain/beijing-time';
import { type HistoryDay, type MonthSummary, summarizeRecentMonths } from '@/lib/domain/history';
import { formatYuan } from '@/lib/domain/money';
import { formatDuration } from '@/lib/runtime/format-time';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

function MonthChart({ months }: { months: MonthSummary[] }): ReactElement {
  const { t } = useTranslation();
  const maxYuan = Math.max(1, ...months.map((month) => month.totalYuan));
  return (
    <Row gap={6} align="flex-end">
      {months.map((month) => {
        const { monthIndex } = getBeijingDate(month.monthStartMs);
        const height = Math.max(MIN_BAR_HEIGHT, (month.totalYuan / maxYuan) * MAX_BAR_HEIGHT);
        return (
          <Column
            key={month.monthStartMs}
            accessible
            aria-label={`${t(`date.months.${monthIndex}`)}, ${formatYuan(month.totalYuan)}`}
            gap={SPACING.tight}
            align="center"
          >
            <View style={[styles.bar, month === months.at(-1) && styles.currentBar, { height }]} />
            <Text variant="caption" color="onGradient">
              {t(`date.chartMonths.${monthIndex}`)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

/** This month's total beside the totals of the last six months. */
export function MonthCard({
  days,
  todayMs,
}: {
  days: HistoryDay[];
  todayMs: number;
}): ReactElement {
  const { t } = useTranslation();
  const months = summarizeRecentMonths(days, todayMs);
  const { totalYuan = 0, sessionCount = 0, durationMs = 0 } = months.at(-1) ?? {};
  return (
    <GradientPanel gradient={GRADIENTS.free} style={styles.panel}>
      <Column accessible gap={0} style={layoutStyles.fill}>
        <Text variant="label" color="onGradient">
          {t(`date.months.${getBeijingDate(todayMs).monthIndex}`)}
        </Text>
        <Text variant="largeAmount" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
          {formatYuan(totalYuan)}
        </Text>
        <Text variant="label" color="onGradient">
          {`${t('history.stays', { count: sessionCount })} · ${formatDuration(t, durationMs)}`}
        </Text>
      </Column>
      <MonthChart months={months} />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.small,
    padding: SPACING.gutter,
    borderRadius: RADII.sheet,
  },
  bar: { width: 15, borderRadius: 5, backgroundColor: FIXED_COLORS.gradientBar },
  currentBar: { backgroundColor: FIXED_COLORS.onGradient },
});
