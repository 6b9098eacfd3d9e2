import { isDeviceAllowed } from './whitelist';

test.each(['my car', ' MY  CAR ', 'Ｍｙ　Ｃａｒ'])('%j matches "My Car"', (deviceName) => {
  expect(isDeviceAllowed(['My Car'], deviceName)).toBe(true);
});

test('a curly apostrophe matches a straight one', () => {
  expect(isDeviceAllowed(["Dad's car"], 'Dad’s car')).toBe(true);
});

test.each([null, '', '  '])('the name %j counts as no parameter', (deviceName) => {
  expect(isDeviceAllowed(['My Car'], deviceName)).toBe(true);
});

test('an empty whitelist allows any device', () => {
  expect(isDeviceAllowed([], 'Rental')).toBe(true);
});
