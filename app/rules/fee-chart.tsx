import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, MessageCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { calculateFee } from '@/lib/domain/fee';
import { formatYuan } from '@/lib/domain/money';
import { MINUTE_MS, MINUTES_PER_DAY } from '@/lib/domain/time';
import type { Pricing } from '@/lib/domain/types';
import { formatMinutes } from '@/lib/runtime/format-time';

const CHART_MINUTES = [30, 60, 120, 240, 480, MINUTES_PER_DAY];
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

/** The fee of six typical durations. `pricing` is null while the form is invalid. */
export function FeeChart({ pricing }: { pricing: Pricing | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!pricing) return <MessageCard message={t('ruleEditor.chartEmpty')} />;

  const maxYuan = Math.max(1, calculateFee(pricing, MINUTES_PER_DAY * MINUTE_MS));
  return (
    <Card style={styles.card}>
      <Row gap={2} align="flex-end">
        {CHART_MINUTES.map((minutes) => {
          const yuan = calculateFee(pricing, minutes * MINUTE_MS);
          const height = Math.max(MIN_BAR_HEIGHT, (yuan / maxYuan) * MAX_BAR_HEIGHT);
          const duration = formatMinutes(t, minutes);
          return (
            <Column
              key={minutes}
              accessible
              aria-label={`${duration}, ${formatYuan(yuan)}`}
              gap={SPACING.tight}
              align="center"
              style={styles.column}
            >
              <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
                {formatYuan(yuan)}
              </Text>
              <View style={[styles.bar, { height, backgroundColor: colors.accent }]} />
              <Text variant="caption" color="secondaryText" numberOfLines={1}>
                {duration}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.small },
  column: { flexGrow: 1, flexShrink: 1 },
  bar: { width: 34, borderRadius: 6 },
});
