import { createDisk } from '@/dev/sample-data';
import { endSession, startSession } from '@/lib/runtime/session-commands';
import { updateSettings } from '@/lib/runtime/settings-commands';
import { dismissRecoveryNotices, resetLockedCollections } from '@/lib/runtime/storage-commands';
import {
  buildEndedSession,
  buildMallData,
  buildRule,
  buildSession,
  buildSettings,
} from '@/test/builders';
import formatOneDisk from '@/test/fixtures/storage-format-1.json';
import {
  flushTasks,
  launchProcess,
  readStored,
  relaunchProcess,
  returnAfterBackground,
} from '@/test/launch-process';

const SESSIONS_KEY = 'parkstub.sessions';
const HISTORY = [buildEndedSession()];
const CORRUPT_JSON = '{"version":1,"data":[{"id';

const listBackups = (device) =>
  Object.entries(device.getState().disk)
    .filter(([key]) => key.includes('.backup.'))
    .map(([, value]) => value);

function launchWithRawSessions(rawValue, deviceOverrides) {
  const disk = { ...createDisk(buildMallData()), [SESSIONS_KEY]: rawValue };
  return launchProcess({}, { disk, ...deviceOverrides });
}

test('storage format 1 loads whole', async () => {
  const entries = Object.entries(formatOneDisk);
  const disk = Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  const { getState } = await launchProcess({}, { disk, isForeground: false });
  const expectedState = Object.fromEntries(
    entries.map(([key, { data }]) => [key.replace('parkstub.', ''), data]),
  );
  expect(getState()).toMatchObject({ ...expectedState, storageLock: null });
});

describe('a damaged collection', () => {
  test.each([CORRUPT_JSON, 'null', '[]', '{"version":1}'])(
    '%j is backed up unchanged',
    async (rawValue) => {
      const { device } = await launchWithRawSessions(rawValue);
      expect(listBackups(device)).toEqual([rawValue]);
    },
  );

  test('does not affect the other collections', async () => {
    const { getState } = await launchWithRawSessions(CORRUPT_JSON);
    expect(getState()).toMatchObject({ ...buildMallData(), sessions: [], storageLock: null });
  });

  test.each([
    ['an unparsable time', { startAt: 'yesterday' }],
    ['a step of zero minutes', { ruleSnapshot: buildRule({ stepMinutes: 0 }) }],
    ['tiered prices without tiers', { ruleSnapshot: buildRule({ mode: 'tiered' }) }],
  ])('keeps the valid records beside one with %s', async (_, damage) => {
    const sessions = [...HISTORY, { ...buildEndedSession({ minutesAgo: 100 }), ...damage }];
    expect((await launchProcess({ sessions })).getState().sessions).toEqual(HISTORY);
  });

  test('keeps the valid settings beside an invalid one', async () => {
    const { getState } = await launchProcess({
      settings: buildSettings({ leadMinutes: 7, whitelist: ['My Car'] }),
    });
    expect(getState().settings).toEqual(buildSettings({ whitelist: ['My Car'] }));
  });

  test('regains a missing default rule', async () => {
    const { getState } = await launchProcess({ rules: [buildRule()] });
    expect(getState().rules.map((rule) => rule.isDefault)).toEqual([true, false]);
  });

  test('keeps only the last of two active sessions', async () => {
    const { getState } = await launchProcess({
      sessions: [buildSession({ minutesAgo: 9 }), buildSession()],
    });
    expect(getState().sessions).toEqual([buildSession()]);
  });

  test('is still reported after a launch that showed no screen', async () => {
    const { getState } = await relaunchProcess(await launchWithRawSessions(CORRUPT_JSON));
    expect(getState().recoveryNotices).toEqual(['sessions']);
  });

  test('is not reported again once the notice is dismissed', async () => {
    const appProcess = await launchWithRawSessions(CORRUPT_JSON);
    await dismissRecoveryNotices(appProcess.runtime);
    expect((await relaunchProcess(appProcess)).getState().recoveryNotices).toEqual([]);
  });

  test('is not overwritten when its backup fails', async () => {
    const { device, runtime } = await launchWithRawSessions(CORRUPT_JSON, { writes: 'fail' });
    device.setState({ writes: 'succeed' });
    await startSession(runtime, { source: 'app' });
    expect(device.getState().disk[SESSIONS_KEY]).toBe(CORRUPT_JSON);
  });
});

describe('a rejected read', () => {
  const launchWithRejectedRead = () =>
    launchProcess({ sessions: HISTORY }, { unreadableKeys: [SESSIONS_KEY] });

  test('refuses writes to other keys', async () => {
    const { runtime } = await launchWithRejectedRead();
    expect(await updateSettings(runtime, { leadMinutes: 5 })).toMatchObject({
      code: 'storageLocked',
    });
  });

  test('leaves the history intact after a restart', async () => {
    const appProcess = await launchWithRejectedRead();
    await startSession(appProcess.runtime, { source: 'app' });
    await returnAfterBackground(appProcess.device);
    appProcess.device.setState({ unreadableKeys: [] });
    expect((await relaunchProcess(appProcess)).getState().sessions).toEqual(HISTORY);
  });

  test('leaves the reminders and the live status untouched', async () => {
    const appProcess = await launchProcess({ sessions: [buildSession()] });
    appProcess.device.setState({ unreadableKeys: [SESSIONS_KEY] });
    const { device, liveStatus } = await relaunchProcess(appProcess);
    expect([device.getState().pendingReminders.length, liveStatus.lastSnapshot]).toEqual([
      25,
      null,
    ]);
  });

  test('allows writes again after a reset', async () => {
    const { runtime, device } = await launchWithRejectedRead();
    await resetLockedCollections(runtime);
    await startSession(runtime, { source: 'app' });
    expect(readStored(device, 'sessions')).toMatchObject([{ state: 'active' }]);
  });
});

test('a newer format version locks storage', async () => {
  const { getState } = await launchWithRawSessions('{"version":2,"records":{}}');
  expect(getState().storageLock).toEqual({ reason: 'newerVersion', collectionNames: ['sessions'] });
});

test('a failed write leaves the state unchanged', async () => {
  const { runtime, device, getState } = await launchProcess({ sessions: [buildSession()] });
  device.setState({ writes: 'fail' });
  await endSession(runtime);
  await flushTasks();
  expect(getState().sessions).toEqual([buildSession()]);
});
