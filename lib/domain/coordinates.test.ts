import { parseCoordinates } from './coordinates';

test.each(['39.9075, 116.3913', '39.9075，116.3913', ' 39.9075 116.3913 ', '116.3913,39.9075'])(
  '%j is a point',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 39.9075, lng: 116.3913 });
  },
);

test.each(['88 Jianguo Road', '39.9', '95.5, 120.5'])('%j is not a point', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
