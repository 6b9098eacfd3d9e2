import { act, fireEvent, screen } from '@testing-library/react-native';

import { offsetCoordinates } from '@/lib/domain/coordinates';
import { buildMallData, MALL_POSITION } from '@/test/builders';
import { CANNED_SEARCH_RESULTS } from '@/test/fakes/fake-geocoder';
import {
  advanceTime,
  getMapProps,
  openTab,
  pressButton,
  renderApp,
  swipeBar,
  typeText,
} from '@/test/render-app';

async function openZoneEditor(buttonName) {
  await openTab('Rules');
  await pressButton(/^Riverside Mall/);
  await pressButton(buttonName);
  await advanceTime(1000);
}

async function saveZoneAndRule() {
  await pressButton('Save');
  await pressButton('Save');
}

async function submitSearch(query) {
  await typeText('Search for an address', query);
  fireEvent(screen.getByLabelText('Search for an address'), 'submitEditing');
  await advanceTime(0);
}

test('acceptance 7: renaming a zone leaves its name in the history', async () => {
  const { getState } = await renderApp(buildMallData());
  await swipeBar('start-bar');
  await swipeBar('end-bar');
  await pressButton('Done');
  await openZoneEditor(/^Mall P2/);
  await typeText('Zone name', 'Mall B2');
  await saveZoneAndRule();
  await openTab('History');
  expect(getState().zones).toMatchObject([{ name: 'Mall B2' }]);
  expect(screen.getByRole('button', { name: /^Mall P2,/ })).toBeOnTheScreen();
});

test('a zone is stored only when its rule is saved', async () => {
  const { getState } = await renderApp(buildMallData());
  await openZoneEditor(/^Mall P2/);
  await typeText('Zone name', 'Mall B2');
  await pressButton('Save');
  expect(getState().zones).toMatchObject([{ name: 'Mall P2' }]);
});

test.each([
  [320, 320],
  [10, 50],
  [9000, 2000],
])('dragging the handle to %d m sets the radius to %d m', async (distanceM, expectedRadiusM) => {
  await renderApp(buildMallData());
  await openZoneEditor(/^Mall P2/);
  act(() => getMapProps().markers[1].onDragEnd(offsetCoordinates(MALL_POSITION, 0, distanceM)));
  expect(getMapProps().circles).toMatchObject([{ radiusM: expectedRadiusM }]);
});

test('the other zones are drawn beside a new one', async () => {
  await renderApp(buildMallData());
  await openZoneEditor('Add zone');
  expect(getMapProps().circles.map(({ id }) => id)).toEqual(['p2', 'edited']);
});

test('a search centers the map on the address', async () => {
  await renderApp(buildMallData());
  await openZoneEditor('Add zone');
  await submitSearch('Shanghai');
  expect(getMapProps().camera.center).toEqual(CANNED_SEARCH_RESULTS.Shanghai);
});

test.each([
  [/No match/, {}],
  [/Search needs a connection/, { isOffline: true }],
])(
  'after a search that says %s the zone can still be saved',
  async (expectedMessage, deviceOverrides) => {
    const { getState } = await renderApp(buildMallData(), deviceOverrides);
    await openZoneEditor('Add zone');
    await typeText('Zone name', 'Gate');
    await submitSearch('Atlantis');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    await saveZoneAndRule();
    expect(getState().zones[1]).toMatchObject({ name: 'Gate', ...MALL_POSITION });
  },
);

test('without a map, GPS or a connection, typed coordinates place the zone', async () => {
  const { getState } = await renderApp(buildMallData(), {
    map: 'missing',
    gps: 'silent',
    isOffline: true,
  });
  await openZoneEditor('Add zone');
  await typeText('Zone name', 'Gate');
  await submitSearch('31.2304，121.4737');
  await saveZoneAndRule();
  expect(getState().zones[1]).toMatchObject({ lat: 31.2304, lng: 121.4737 });
});

test('"Use my location" says when there is no fix', async () => {
  await renderApp(buildMallData(), { gps: 'silent' });
  await openZoneEditor(/^Mall P2/);
  await pressButton('Use my location');
  await advanceTime(10_000);
  expect(screen.getByText(/No GPS signal here/)).toBeOnTheScreen();
});

test('a deleted zone is gone once the rule is saved', async () => {
  const { getState } = await renderApp(buildMallData());
  await openZoneEditor(/^Mall P2/);
  await pressButton('Delete zone');
  await pressButton('Delete');
  await pressButton('Save');
  expect(getState().zones).toEqual([]);
});

test('leaving with changes asks first', async () => {
  await renderApp(buildMallData());
  await openZoneEditor(/^Mall P2/);
  await typeText('Zone name', 'Mall B2');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('"Use my location" says when Precise Location is off', async () => {
  await renderApp(buildMallData(), { locationPermission: 'approximate' });
  await openZoneEditor(/^Mall P2/);
  await pressButton('Use my location');
  expect(screen.getByRole('alert')).toHaveTextContent(/Precise Location is off/);
});
