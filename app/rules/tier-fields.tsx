import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddButton, IconButton } from '@/components/ui/button';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Field } from '@/components/ui/text-field';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '@/constants/theme';
import { EMPTY_TIER_FORM, MAX_TIER_COUNT, type TierForm } from '@/lib/domain/pricing-form';
import { parseMinutes } from '@/lib/domain/text';
import { formatMinutes } from '@/lib/runtime/format-time';

import {
  AmountField,
  FieldColumns,
  formatStepPriceLabel,
  MinutesField,
  type PricingFieldsProps,
} from './pricing-inputs';

function formatOpenTierRange(t: TFunction, previousTier: TierForm | undefined): string {
  if (!previousTier) return t('ruleEditor.wholeStay');
  const minutes = parseMinutes(previousTier.upToMinutes);
  return minutes
    ? t('ruleEditor.afterBound', { duration: formatMinutes(t, minutes) })
    : t('ruleEditor.afterThat');
}

export function TierFields({ form, errors, onChange }: PricingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { tiers } = form;

  function changeTier(tierIndex: number, changes: Partial<TierForm>): void {
    onChange({
      tiers: tiers.map((tier, index) => (index === tierIndex ? { ...tier, ...changes } : tier)),
    });
  }

  return (
    <>
      {tiers.map((tier, index) => {
        const number = index + 1;
        return (
          <Row key={index} gap={0} align="flex-start">
            <View style={layoutStyles.fill}>
              <FieldColumns>
                {number < tiers.length ? (
                  <MinutesField
                    label={t('ruleEditor.tierBound', { number })}
                    value={tier.upToMinutes}
                    errorCode={errors[`tiers.${index}.upToMinutes`]}
                    onChangeText={(upToMinutes) => changeTier(index, { upToMinutes })}
                  />
                ) : (
                  <Field label={t('ruleEditor.tier', { number })}>
                    <View style={styles.openRange}>
                      <Text variant="value">{formatOpenTierRange(t, tiers[index - 1])}</Text>
                    </View>
                  </Field>
                )}
                <AmountField
                  label={formatStepPriceLabel(t, form.stepMinutes)}
                  aria-label={t('ruleEditor.tierPrice', { number })}
                  value={tier.stepPrice}
                  errorCode={errors[`tiers.${index}.stepPrice`]}
                  onChangeText={(stepPrice) => changeTier(index, { stepPrice })}
                />
              </FieldColumns>
            </View>
            {tiers.length > 1 && (
              <IconButton
                icon="remove-circle-outline"
                color="secondaryText"
                label={t('ruleEditor.removeTier', { number })}
                style={styles.removeButton}
                onPress={() => onChange({ tiers: tiers.filter((_, other) => other !== index) })}
              />
            )}
          </Row>
        );
      })}
      {tiers.length < MAX_TIER_COUNT && (
        <AddButton
          label={t('ruleEditor.addTier')}
          onPress={() => onChange({ tiers: [...tiers, EMPTY_TIER_FORM] })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  openRange: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  removeButton: {
    marginTop: TEXT_STYLES.label.lineHeight + SPACING.small,
    marginRight: -SPACING.small,
  },
});
