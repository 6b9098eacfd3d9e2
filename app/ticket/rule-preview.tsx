import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { hasDailyCap } from '@/lib/domain/billing-period';
import { formatYuan } from '@/lib/domain/money';
import type { RuleMatch } from '@/lib/domain/rule-matching';
import type { Pricing } from '@/lib/domain/types';
import { getRuleName, getStepPrices } from '@/lib/runtime/format-rule';
import { formatMinutes } from '@/lib/runtime/format-time';

import { ExamplePricesNotice } from './example-prices-notice';

function listPriceFacts(t: TFunction, pricing: Pricing): { value: string; caption: string }[] {
  const { firstPrice, lastPrice } = getStepPrices(pricing);
  const step = formatMinutes(t, pricing.stepMinutes);
  return [
    {
      value: pricing.freeMinutes > 0 ? formatMinutes(t, pricing.freeMinutes) : t('pricing.none'),
      caption: t('pricing.freeCaption'),
    },
    {
      value: formatYuan(firstPrice),
      caption: t(firstPrice === lastPrice ? 'pricing.perStepCaption' : 'pricing.firstStepCaption', {
        step,
      }),
    },
    {
      value: pricing.capYuan === null ? t('pricing.none') : formatYuan(pricing.capYuan),
      caption: t(hasDailyCap(pricing) ? 'pricing.dailyCapCaption' : 'pricing.capCaption'),
    },
  ];
}

interface RulePreviewProps {
  match: RuleMatch;
  isChosen: boolean;
  onChange(): void;
}

/** The rule that a swipe would start with, and why. */
export function RulePreview({ match, isChosen, onChange }: RulePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { rule, zone } = match;
  const matchReasonKey = zone ? 'idle.matched' : 'idle.fallback';
  return (
    <Column gap={10} style={styles.container}>
      <Row>
        <Column gap={0} style={layoutStyles.fill}>
          <Text variant="header" numberOfLines={2}>
            {getRuleName(t, rule)}
          </Text>
          <Text variant="secondary" color="secondaryText">
            {t(isChosen ? 'idle.chosen' : matchReasonKey)}
          </Text>
        </Column>
        <Button
          shape="pill"
          tone="tinted"
          label={t('idle.change')}
          aria-label={t('ticket.changeRule')}
          onPress={onChange}
        />
      </Row>
      <Row align="stretch" style={layoutStyles.wrap}>
        {listPriceFacts(t, rule).map(({ value, caption }) => (
          <Column
            key={caption}
            accessible
            gap={0}
            style={[styles.fact, { backgroundColor: colors.background }]}
          >
            <Text variant="figure">{value}</Text>
            <Text variant="secondary" color="secondaryText">
              {caption}
            </Text>
          </Column>
        ))}
      </Row>
      {rule.updatedAt === null && <ExamplePricesNotice ruleId={rule.id} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.card },
  fact: {
    flexGrow: 1,
    minWidth: '26%',
    borderRadius: RADII.input,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
  },
});
