import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';

import { AmountField, formatStepPriceLabel, type PricingFieldsProps } from './pricing-inputs';
import { TierFields } from './tier-fields';

/** The charging mode, the prices and the cap. */
export function PriceFields(props: PricingFieldsProps): ReactElement {
  const { form, errors, onChange } = props;
  const { t } = useTranslation();
  const hasCap = form.capYuan.trim() !== '';
  return (
    <Card>
      <SegmentedControl
        options={[
          { value: 'standard', label: t('ruleEditor.standard') },
          { value: 'tiered', label: t('ruleEditor.tiered') },
        ]}
        value={form.mode}
        onChange={(mode) => onChange({ mode })}
      />
      {form.mode === 'tiered' ? (
        <TierFields {...props} />
      ) : (
        <AmountField
          label={formatStepPriceLabel(t, form.stepMinutes)}
          value={form.stepPrice}
          errorCode={errors.stepPrice}
          onChangeText={(stepPrice) => onChange({ stepPrice })}
        />
      )}
      <Divider />
      <AmountField
        label={t('ruleEditor.cap')}
        placeholder={t('pricing.none')}
        value={form.capYuan}
        errorCode={errors.capYuan}
        onChangeText={(capYuan) => onChange({ capYuan })}
      />
      {hasCap && (
        <SegmentedControl
          options={[
            { value: 'session', label: t('ruleEditor.perStay') },
            { value: 'daily', label: t('ruleEditor.perDay') },
          ]}
          value={form.capPeriod}
          onChange={(capPeriod) => onChange({ capPeriod })}
        />
      )}
      {hasCap && form.capPeriod === 'daily' && (
        <Text variant="secondary" color="secondaryText">
          {t('ruleEditor.dailyCapHint')}
        </Text>
      )}
    </Card>
  );
}
