import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { RadioItem } from '@/components/ui/list-item';
import { PickerPreview, PickerWheel } from '@/components/ui/picker-wheel';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SelectField } from '@/components/ui/text-field';
import { parseMinutes } from '@/lib/domain/text';
import { STEP_MINUTES_OPTIONS } from '@/lib/domain/types';
import { formatMinutes } from '@/lib/runtime/format-time';

import { FieldColumns, MinutesField, type PricingFieldsProps } from './pricing-inputs';

/** The free period, what happens after it, and the billing step. */
export function TimingFields({ form, errors, onChange }: PricingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isPickingStep, setIsPickingStep] = useState(false);
  const freeMinutes = errors.freeMinutes ? 0 : (parseMinutes(form.freeMinutes) ?? 0);
  const duration = formatMinutes(t, freeMinutes);
  const formatStep = (minutes: number): string =>
    minutes === 60 ? t('duration.oneHour') : formatMinutes(t, minutes);
  const closeSheet = (): void => setIsPickingStep(false);

  return (
    <>
      <FieldColumns>
        <MinutesField
          label={t('ruleEditor.freePeriod')}
          placeholder="0"
          value={form.freeMinutes}
          errorCode={errors.freeMinutes}
          onChangeText={(text) => onChange({ freeMinutes: text })}
        />
        <SelectField
          label={t('ruleEditor.billingStep')}
          value={formatStep(form.stepMinutes)}
          onPress={() => setIsPickingStep(true)}
        />
      </FieldColumns>
      {freeMinutes > 0 && (
        <View role="radiogroup">
          <Text variant="label" color="secondaryText">
            {t('ruleEditor.afterFreePeriod')}
          </Text>
          <RadioItem
            title={t('ruleEditor.deducted')}
            subtitle={t('ruleEditor.deductedHint', { duration })}
            isChecked={form.isFreePeriodDeducted}
            onPress={() => onChange({ isFreePeriodDeducted: true })}
          />
          <Divider />
          <RadioItem
            title={t('ruleEditor.notDeducted')}
            subtitle={t('ruleEditor.notDeductedHint', { duration })}
            isChecked={!form.isFreePeriodDeducted}
            onPress={() => onChange({ isFreePeriodDeducted: false })}
          />
        </View>
      )}
      {isPickingStep && (
        <Sheet content="picker" header={t('ruleEditor.billingStep')} onClose={closeSheet}>
          <PickerWheel
            label={t('ruleEditor.billingStep')}
            options={STEP_MINUTES_OPTIONS.map((value) => ({ value, label: formatStep(value) }))}
            value={form.stepMinutes}
            onChange={(stepMinutes) => onChange({ stepMinutes })}
          />
          <PickerPreview
            title={t('ruleEditor.billingStepPreview', { step: formatStep(form.stepMinutes) })}
          />
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
