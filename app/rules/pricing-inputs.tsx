import type { TFunction } from 'i18next';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layoutStyles, Row } from '@/components/ui/layout';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import type { PricingErrorCode, PricingErrors, PricingForm } from '@/lib/domain/pricing-form';
import { formatMinutes } from '@/lib/runtime/format-time';

export interface PricingFieldsProps {
  form: PricingForm;
  errors: PricingErrors;
  onChange(changes: Partial<PricingForm>): void;
}

type NumberFieldProps = TextFieldProps & { errorCode: PricingErrorCode | undefined };

export function formatStepPriceLabel(t: TFunction, stepMinutes: number): string {
  return stepMinutes === 60
    ? t('ruleEditor.perHour')
    : t('ruleEditor.perStep', { step: formatMinutes(t, stepMinutes) });
}

export function AmountField({ errorCode, ...props }: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const errorMessage = errorCode && t(`errors.${errorCode}`);
  return <TextField prefix="¥" inputMode="decimal" errorMessage={errorMessage} {...props} />;
}

export function MinutesField({ errorCode, ...props }: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const errorMessage = errorCode && t(`errors.${errorCode}`);
  const suffix = t('duration.minuteUnit');
  return <TextField suffix={suffix} inputMode="numeric" errorMessage={errorMessage} {...props} />;
}

/** Lays fields out in columns of equal width. */
export function FieldColumns({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap={SPACING.gap} align="flex-start" style={layoutStyles.shrink}>
      {Children.map(children, (child) => (
        <View style={layoutStyles.fill}>{child}</View>
      ))}
    </Row>
  );
}
