import { buildDirectionsUrl } from './directions';
import { convertFromMapDatum, convertToMapDatum } from './map-datum';

const matchPoint = ([lat, lng]) => ({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) });

describe.each([
  ['Beijing', [39.9075, 116.3913], [39.9089013, 116.3975412]],
  ['Shanghai', [31.2304, 121.4737], [31.2284577, 121.4782231]],
])('%s', (_, wgs84, gcj02) => {
  test('converts to GCJ-02', () => {
    expect(convertToMapDatum({ lat: wgs84[0], lng: wgs84[1] })).toEqual(matchPoint(gcj02));
  });

  test('converts back to WGS-84', () => {
    expect(convertFromMapDatum({ lat: gcj02[0], lng: gcj02[1] })).toEqual(matchPoint(wgs84));
  });
});

test.each([
  ['Hong Kong', 22.3193, 114.1694],
  ['Macau', 22.1987, 113.5439],
  ['Taipei', 25.033, 121.5654],
  ['Seoul', 37.5665, 126.978],
  ['Hanoi', 21.0278, 105.8342],
])('%s is unchanged in both directions', (_, lat, lng) => {
  expect([convertToMapDatum({ lat, lng }), convertFromMapDatum({ lat, lng })]).toEqual([
    { lat, lng },
    { lat, lng },
  ]);
});

test.each([
  ['Sanya', 18.2528, 109.512],
  ['Shenzhen', 22.5431, 114.0579],
  ['Xiamen', 24.4798, 118.0894],
  ['Ürümqi', 43.8256, 87.6168],
])('%s is converted', (_, lat, lng) => {
  expect(convertToMapDatum({ lat, lng })).not.toEqual({ lat, lng });
});

test('Android directions use a geo URL in the map datum', () => {
  expect(buildDirectionsUrl({ lat: 39.9075, lng: 116.3913 }, 'android')).toBe(
    'geo:39.908901,116.397541?q=39.908901,116.397541',
  );
});
