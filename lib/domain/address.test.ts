import { formatAddress } from './address';

const NO_PARTS = { city: null, district: null, street: null, streetNumber: null, name: null };

test.each([
  [
    { city: '北京市', district: '朝阳区', street: '建国路', streetNumber: '88' },
    '北京市朝阳区建国路88号',
  ],
  [{ city: '北京市', street: '建国路', streetNumber: '88号' }, '北京市建国路88号'],
  [
    { city: 'Beijing', district: 'Chaoyang', street: 'Jianguo Road', streetNumber: '88' },
    '88 Jianguo Road, Chaoyang, Beijing',
  ],
  [{ city: 'Beijing', district: 'Beijing', name: 'Capital Airport' }, 'Capital Airport, Beijing'],
  [{}, null],
])('%j is formatted as %j', (parts, expectedAddress) => {
  expect(formatAddress({ ...NO_PARTS, ...parts })).toBe(expectedAddress);
});
