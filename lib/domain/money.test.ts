import { formatYuan, parseYuan, validateYuan } from './money';

test.each([
  '2.5',
  '2,5',
  '2。5',
  '２．５',
  '２，５',
  '¥2.50',
  '￥2.5',
  '¥ 2.5',
  '2.5元',
  '2.5 块',
  ' 2.5 ',
])('%j is ¥2.50', (text) => expect(parseYuan(text)).toBe(2.5));

test.each([
  ['0', 0],
  ['.5', 0.5],
  ['5.', 5],
  ['9999.99', 9999.99],
])('%j is %d', (text, expectedYuan) => {
  expect(parseYuan(text)).toBe(expectedYuan);
});

test.each([
  ['', 'amountRequired'],
  ['1,000', 'amountAmbiguous'],
  ['1e3', 'amountInvalid'],
  ['1.2.3', 'amountInvalid'],
  ['-1', 'amountNegative'],
  ['2.555', 'amountTooPrecise'],
  ['10000', 'amountTooLarge'],
])('%j is refused as %s', (text, code) => {
  expect(validateYuan(text)).toEqual({ isSuccess: false, code });
});

test('an amount is formatted with the yuan symbol and two decimals', () => {
  expect(formatYuan(12.5)).toBe('¥12.50');
});
