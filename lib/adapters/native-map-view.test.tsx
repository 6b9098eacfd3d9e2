import { fireEvent, render, screen } from '@testing-library/react-native';

import { selectMapView } from './native-map-view';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const WGS84 = { lat: 39.9075, lng: 116.3913 };
const GCJ02 = { latitude: 39.9089013, longitude: 116.3975412 };
const matchClosely = (point) =>
  Object.fromEntries(Object.entries(point).map(([key, value]) => [key, expect.closeTo(value, 5)]));

function renderMap(props = {}, hasGoogleKey = false) {
  const MapView = selectMapView('ios', hasGoogleKey);
  const circles = [{ id: 'zone', center: WGS84, radiusM: 100 }];
  render(
    <MapView camera={{ center: WGS84, spanM: 500 }} circles={circles} markers={[]} {...props} />,
  );
}

test.each([
  ['MapView', 'initialRegion'],
  ['Circle', 'center'],
  ['Marker', 'coordinate'],
])('the %s receives its %s in GCJ-02', (type, propName) => {
  renderMap({ markers: [{ id: 'car', position: WGS84 }] });
  expect(screen.UNSAFE_getByType(type).props[propName]).toMatchObject(matchClosely(GCJ02));
});

test('a tap is reported in WGS-84', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  fireEvent.press(screen.UNSAFE_getByType('MapView'), { nativeEvent: { coordinate: GCJ02 } });
  expect(onPress).toHaveBeenCalledWith(matchClosely(WGS84));
});

test('a marker drag is reported in WGS-84', () => {
  const onDragEnd = jest.fn();
  renderMap({ markers: [{ id: 'center', position: WGS84, onDragEnd }] });
  fireEvent(screen.UNSAFE_getByType('Marker'), 'dragEnd', { nativeEvent: { coordinate: GCJ02 } });
  expect(onDragEnd).toHaveBeenCalledWith(matchClosely(WGS84));
});

test.each([
  [true, 'google'],
  [false, undefined],
])('with hasGoogleKey %s the provider is %s', (hasGoogleKey, expectedProvider) => {
  renderMap({}, hasGoogleKey);
  expect(screen.UNSAFE_getByType('MapView').props.provider).toBe(expectedProvider);
});

test('Android without a key has no map', () => {
  expect(selectMapView('android', false)).toBeNull();
});
