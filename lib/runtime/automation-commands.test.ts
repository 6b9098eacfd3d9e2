import { formatIso } from '@/lib/domain/time';
import { buildMallData, buildRule, buildSession, buildSettings, NOW_MS } from '@/test/builders';
import {
  createTestDevice,
  createTestProcess,
  flushTasks,
  launchProcess,
  readStored,
} from '@/test/launch-process';

import { startSession } from './session-commands';

const START = { name: 'start', source: 'shortcut' };
const WHITELIST_DATA = buildMallData(buildRule(), {
  settings: buildSettings({ whitelist: ['My Car'] }),
});

/** Launches the process as iOS does for an intent: in the background, with no window. */
const launchHeadless = (data, overrides) =>
  launchProcess(data, { isForeground: false, ...overrides });

async function runCommand({ commandChannel }, command) {
  const response = commandChannel.sendCommand(command);
  await jest.advanceTimersByTimeAsync(25_000);
  return response;
}

test('acceptance 9: a device outside the whitelist is refused and no session is created', async () => {
  const appProcess = await launchHeadless(WHITELIST_DATA);
  const response = await runCommand(appProcess, { ...START, deviceName: 'Rental' });
  expect(response).toMatchObject({ isSuccess: false, message: 'Not in whitelist' });
  expect(appProcess.getState().sessions).toEqual([]);
});

test('acceptance 10: a CarPlay record starts at the tap time when the fix takes 9 seconds', async () => {
  const appProcess = await launchHeadless(WHITELIST_DATA, { gps: 'silent' });
  setTimeout(() => appProcess.device.setState({ gps: 'accurate' }), 9000);
  await runCommand(appProcess, { name: 'start', source: 'carplay' });
  await runCommand(appProcess, { name: 'end', source: 'carplay' });
  expect(readStored(appProcess.device, 'sessions')).toMatchObject([
    { state: 'ended', source: 'carplay', startAt: formatIso(NOW_MS), zoneName: 'Mall P2' },
  ]);
});

test.each([
  ['a listed device', 'my car'],
  ['no parameter', undefined],
])('a start with %s proceeds and returns the zone name', async (_, deviceName) => {
  const response = await runCommand(await launchHeadless(WHITELIST_DATA), { ...START, deviceName });
  expect(response).toMatchObject({ isSuccess: true, message: 'Mall P2' });
});

test.each([
  ['start', [buildSession()], 'en', { isSuccess: false, message: 'Already parking' }],
  ['start', [buildSession()], 'zh-Hans', { isSuccess: false, message: '已在停车中' }],
  ['end', [], 'en', { isSuccess: false, message: 'Not parking' }],
  ['getZone', [], 'en', { isSuccess: true, message: 'Not parking' }],
  ['getZone', [buildSession()], 'en', { isSuccess: true, message: 'Mall P2' }],
  [
    'getZone',
    [buildSession({ zoneName: '' })],
    'en',
    { isSuccess: true, message: 'Riverside Mall' },
  ],
])(
  '%s returns the localized result for the stored sessions (case %#)',
  async (name, sessions, language, expectedResponse) => {
    const appProcess = await launchHeadless({ sessions }, { language });
    expect(await runCommand(appProcess, { name, source: 'shortcut' })).toMatchObject(
      expectedResponse,
    );
  },
);

test('the CarPlay status shows the current fee and offers to end', async () => {
  const appProcess = await launchHeadless({ sessions: [buildSession({ minutesAgo: 40 })] });
  const { carPlay } = await runCommand(appProcess, { name: 'getCarPlayStatus', source: 'carplay' });
  expect(carPlay).toMatchObject({
    actionTitle: 'End parking',
    rows: expect.arrayContaining([{ title: 'Estimated fee', detail: '¥5.00' }]),
  });
});

describe('a command queued before JavaScript was ready', () => {
  async function sendBeforeLaunch(data, command, launchDelayMs) {
    const appProcess = createTestProcess(createTestDevice(data, { isForeground: false }));
    const completeCommand = jest.spyOn(appProcess.commandChannel, 'completeCommand');
    setTimeout(appProcess.startProcess, launchDelayMs);
    void appProcess.commandChannel.sendCommand(command);
    await jest.advanceTimersByTimeAsync(60_000);
    return { ...appProcess, responses: completeCommand.mock.calls.map(([, response]) => response) };
  }

  test('runs once, with the time of the request', async () => {
    const { responses, getState } = await sendBeforeLaunch({}, START, 3000);
    expect(responses).toMatchObject([{ isSuccess: true }]);
    expect(getState().sessions).toMatchObject([{ startAt: formatIso(NOW_MS) }]);
  });

  test('is checked against the stored whitelist', async () => {
    const { responses } = await sendBeforeLaunch(
      WHITELIST_DATA,
      { ...START, deviceName: 'Rental' },
      0,
    );
    expect(responses).toMatchObject([{ message: 'Not in whitelist' }]);
  });

  test('writes nothing once it has expired', async () => {
    const { device } = await sendBeforeLaunch({}, START, 26_000);
    expect(device.getState().disk).toEqual({});
  });
});

test('a shortcut and a swipe at the same moment give one session', async () => {
  const appProcess = await launchProcess();
  await Promise.all([
    runCommand(appProcess, START),
    startSession(appProcess.runtime, { source: 'app' }),
  ]);
  expect(appProcess.getState().sessions).toHaveLength(1);
});

test('a live-status failure does not fail the start', async () => {
  const appProcess = await launchHeadless();
  appProcess.liveStatus.updateStatus.mockRejectedValue(new Error('Activity request refused.'));
  expect(await runCommand(appProcess, START)).toMatchObject({ isSuccess: true });
});

test('the response waits for the reminders and the live status of the matched rule', async () => {
  const { commandChannel, device, liveStatus } = await launchHeadless(buildMallData());
  const outputAtResponse = commandChannel
    .sendCommand(START)
    .then(() => [device.getState().pendingReminders[0].title, liveStatus.lastSnapshot.ticket.zone]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await outputAtResponse).toEqual(['Free parking ends at 14:52', 'Mall P2']);
});

test('a stalled live status does not delay the response past the deadline', async () => {
  const appProcess = await launchHeadless();
  appProcess.liveStatus.updateStatus.mockReturnValue(new Promise(() => {}));
  expect(await runCommand(appProcess, START)).toMatchObject({ isSuccess: true });
});

test('a command shows no permission dialog', async () => {
  const undetermined = {
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
  };
  const appProcess = await launchHeadless({}, undetermined);
  await runCommand(appProcess, START);
  await flushTasks();
  expect(appProcess.device.getState()).toMatchObject(undetermined);
});
