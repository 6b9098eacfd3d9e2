import { parseMinutes, validateName, validateNote } from './text';

test.each(['30', '３０', ' 30 ', '30分钟', '30 min'])('%j is 30 minutes', (text) => {
  expect(parseMinutes(text)).toBe(30);
});

test.each(['', '1.5', '-5', '1h'])('%j is not a number of minutes', (text) => {
  expect(parseMinutes(text)).toBeNull();
});

test('a name is trimmed, including ideographic spaces', () => {
  expect(validateName('\u3000商场 ').value).toBe('商场');
});

test('the length of a name counts code points', () => {
  expect([30, 31].map((count) => validateName('𠮷'.repeat(count)).isSuccess)).toEqual([
    true,
    false,
  ]);
});

test('a note is limited to 80 characters', () => {
  expect([80, 81].map((count) => validateNote('a'.repeat(count)).isSuccess)).toEqual([true, false]);
});
