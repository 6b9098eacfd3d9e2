import { buildFix, MALL_POSITION, NOW_MS } from '@/test/builders';

import { offsetCoordinates } from './coordinates';
import { selectWatchedFix } from './location-fix';

const buildInaccurateFix = (distanceM) =>
  buildFix({ ...offsetCoordinates(MALL_POSITION, distanceM, 0), accuracyM: 500 });

test('an inaccurate fix that covers the shown fix keeps it', () => {
  expect(selectWatchedFix(buildFix(), buildInaccurateFix(300), NOW_MS)).toEqual(buildFix());
});

test('an inaccurate fix that is far from the shown fix clears it', () => {
  expect(selectWatchedFix(buildFix(), buildInaccurateFix(2000), NOW_MS)).toBeNull();
});

test('a cached fix from before the watch is not shown', () => {
  expect(selectWatchedFix(null, buildFix({ takenAtMs: NOW_MS - 61_000 }), NOW_MS)).toBeNull();
});

test('jitter keeps the same fix object, so the screen does not render', () => {
  const shownFix = buildFix();
  expect(selectWatchedFix(shownFix, buildFix(offsetCoordinates(MALL_POSITION, 2, 0)), NOW_MS)).toBe(
    shownFix,
  );
});

test('a fix of unknown accuracy shows nothing when no fix is shown', () => {
  expect(selectWatchedFix(null, buildFix({ accuracyM: Infinity }), NOW_MS)).toBeNull();
});
