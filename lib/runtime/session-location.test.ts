import { offsetCoordinates } from '@/lib/domain/coordinates';
import { buildFix, buildMallData, DEFAULT_RULE, MALL_POSITION, NOW_MS } from '@/test/builders';
import { CANNED_ADDRESS } from '@/test/fakes/fake-geocoder';
import { flushTasks, launchProcess, returnAfterBackground } from '@/test/launch-process';

import { endSession, startSession } from './session-commands';
import { changeSessionRule, setSessionNote } from './session-edits';
import { setCarLocation } from './session-location';

const UNLOCATED = { lat: null, ruleId: DEFAULT_RULE.id };
const LOCATED_IN_MALL = { ...MALL_POSITION, ruleId: 'mall', zoneName: 'Mall P2' };

/** Starts a session without a position. The test delivers each fix itself. */
async function startWithManualFixes() {
  const appProcess = await launchProcess(buildMallData());
  const stopWatching = jest.fn();
  const watchPosition = jest
    .spyOn(appProcess.runtime.services.location, 'watchPosition')
    .mockReturnValue(stopWatching);
  await startSession(appProcess.runtime, { source: 'app' });
  await flushTasks();
  async function deliverFix(overrides) {
    watchPosition.mock.lastCall[0](buildFix(overrides));
    await flushTasks();
  }
  return { ...appProcess, deliverFix, stopWatching };
}

const waitForFixTimeout = () => jest.advanceTimersByTimeAsync(10_000);

describe('the first fix', () => {
  test('sets the coordinates, zone, rule and address', async () => {
    const { deliverFix, getSession } = await startWithManualFixes();
    await deliverFix();
    expect(getSession()).toMatchObject({ ...LOCATED_IN_MALL, address: CANNED_ADDRESS });
  });

  test('is abandoned after 10 seconds when the location call never settles', async () => {
    const { getState, stopWatching } = await startWithManualFixes();
    await waitForFixTimeout();
    expect(getState()).toMatchObject({ locatingSessionId: null, sessions: [UNLOCATED] });
    expect(stopWatching).toHaveBeenCalledTimes(1);
  });

  test('is the best of the moderate fixes at the timeout', async () => {
    const { deliverFix, getSession } = await startWithManualFixes();
    await deliverFix({ accuracyM: 60 });
    await deliverFix({ accuracyM: 150, ...offsetCoordinates(MALL_POSITION, 900, 0) });
    await waitForFixTimeout();
    expect(getSession()).toMatchObject(LOCATED_IN_MALL);
  });

  test('is discarded when it arrives late by the wall clock', async () => {
    const { deliverFix, device, getSession } = await startWithManualFixes();
    device.setState({ clockOffsetMs: 600_000 });
    await deliverFix({ takenAtMs: NOW_MS + 600_000 });
    await waitForFixTimeout();
    expect(getSession()).toMatchObject(UNLOCATED);
  });

  test.each([
    ['stale', { takenAtMs: NOW_MS - 61_000 }],
    ['inaccurate', { accuracyM: 201 }],
  ])('is discarded when it is %s', async (_, overrides) => {
    const { deliverFix, getSession } = await startWithManualFixes();
    await deliverFix(overrides);
    await waitForFixTimeout();
    expect(getSession()).toMatchObject(UNLOCATED);
  });

  test('is discarded when the session has ended', async () => {
    const { deliverFix, runtime, getState } = await startWithManualFixes();
    await endSession(runtime);
    await deliverFix();
    expect(getState().sessions).toMatchObject([UNLOCATED]);
  });

  test('does not replace a rule that the user chose', async () => {
    const { deliverFix, runtime, getSession } = await startWithManualFixes();
    await changeSessionRule(runtime, getSession().id, DEFAULT_RULE.id);
    await deliverFix();
    expect(getSession()).toMatchObject({ ...MALL_POSITION, ruleId: DEFAULT_RULE.id });
  });

  test('keeps a note written in the meantime', async () => {
    const { deliverFix, runtime, getSession } = await startWithManualFixes();
    await setSessionNote(runtime, getSession().id, 'B2');
    await deliverFix();
    expect(getSession()).toMatchObject({ ...LOCATED_IN_MALL, note: 'B2' });
  });
});

test.each([
  ['30 seconds does not count against the timeout', 30_000, LOCATED_IN_MALL],
  ['an hour skips the fix, because the driver has left', 3_600_000, UNLOCATED],
])('a permission dialog open for %s', async (_, dialogMs, expectedSession) => {
  const { runtime, device, getSession } = await launchProcess(buildMallData(), {
    locationPermission: 'undetermined',
  });
  jest.spyOn(runtime.services.location, 'requestPermission').mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, dialogMs));
    device.setState({ locationPermission: 'whenInUse' });
  });
  await startSession(runtime, { source: 'app' });
  await jest.advanceTimersByTimeAsync(dialogMs + 1000);
  expect(getSession()).toMatchObject(expectedSession);
});

test('setting the car location keeps the rule', async () => {
  const { runtime, device, getSession } = await launchProcess(buildMallData(), { gps: 'silent' });
  await startSession(runtime, { source: 'app' });
  await waitForFixTimeout();
  device.setState({ gps: 'accurate' });
  void setCarLocation(runtime, getSession().id);
  await waitForFixTimeout();
  expect(getSession()).toMatchObject({
    ...MALL_POSITION,
    ruleId: DEFAULT_RULE.id,
    address: CANNED_ADDRESS,
  });
});

describe('a failed address lookup', () => {
  async function startOffline() {
    const appProcess = await launchProcess({}, { isOffline: true });
    await startSession(appProcess.runtime, { source: 'app', position: MALL_POSITION });
    await flushTasks();
    return appProcess;
  }

  test('is retried on the next foreground', async () => {
    const { device, getSession } = await startOffline();
    device.setState({ isOffline: false });
    await returnAfterBackground(device);
    expect(getSession().address).toBe(CANNED_ADDRESS);
  });

  test('is retried only once', async () => {
    const { device, geocoder } = await startOffline();
    await returnAfterBackground(device);
    await returnAfterBackground(device);
    expect(geocoder.getAddress).toHaveBeenCalledTimes(2);
  });
});

test('a geocoder call that never settles times out', async () => {
  const { runtime, geocoder, getState } = await launchProcess();
  geocoder.getAddress.mockReturnValue(new Promise(() => {}));
  await startSession(runtime, { source: 'app', position: MALL_POSITION });
  await jest.advanceTimersByTimeAsync(8000);
  expect(getState().geocodingSessionId).toBeNull();
});
