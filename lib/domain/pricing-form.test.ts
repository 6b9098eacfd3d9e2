import { buildRule } from '@/test/builders';
import { tariffs } from '@/test/fixtures/tariffs.json';

import { createPricingForm, EMPTY_PRICING_FORM, validatePricingForm } from './pricing-form';

const validateForm = (fields) =>
  validatePricingForm({ ...EMPTY_PRICING_FORM, stepPrice: '5', ...fields });
const validateTierBounds = (bounds, fields) =>
  validateForm({
    mode: 'tiered',
    tiers: [...bounds, ''].map((upToMinutes) => ({ upToMinutes, stepPrice: '5' })),
    ...fields,
  });

test('a blank free period and a blank cap mean none', () => {
  expect(validateForm({}).pricing).toMatchObject({ freeMinutes: 0, capYuan: null });
});

test.each([
  ['freeMinutes', '1441', 'freeMinutesInvalid'],
  ['stepPrice', '', 'amountRequired'],
  ['capYuan', '0', 'capZero'],
])('%s %j is refused as %s', (field, text, code) => {
  expect(validateForm({ [field]: text })).toEqual({ pricing: null, errors: { [field]: code } });
});

test('the fields of the other mode are not validated', () => {
  expect(validateTierBounds(['60'], { stepPrice: 'x' }).errors).toEqual({});
});

test('tier bounds must ascend', () => {
  expect(validateTierBounds(['120', '120']).errors).toEqual({
    'tiers.1.upToMinutes': 'tierBoundNotAscending',
  });
});

test('a tier between two step starts is refused', () => {
  expect(validateTierBounds(['70', '110']).errors).toEqual({
    'tiers.1.upToMinutes': 'tierWithoutStep',
  });
});

test('a tier inside the deducted free period is refused', () => {
  expect(validateTierBounds(['30'], { freeMinutes: '30' }).errors).toEqual({
    'tiers.0.upToMinutes': 'tierWithoutStep',
  });
});

test('a tier that begins after the daily reset is refused', () => {
  expect(validateTierBounds(['1440'], { capYuan: '50', capPeriod: 'daily' }).errors).toEqual({
    'tiers.0.upToMinutes': 'tierAfterDailyReset',
  });
});

test.each(tariffs)('$name survives the form unchanged', ({ rule }) => {
  expect(validatePricingForm(createPricingForm(buildRule(rule))).pricing).toMatchObject(rule);
});
