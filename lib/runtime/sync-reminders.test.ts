import { formatBeijingTime } from '@/lib/domain/beijing-time';
import { MINUTE_MS } from '@/lib/domain/time';
import {
  buildEndedSession,
  buildMallData,
  buildRule,
  buildSession,
  DEFAULT_RULE,
  NOW_MS,
} from '@/test/builders';
import {
  flushTasks,
  launchProcess,
  readStored,
  relaunchProcess,
  returnAfterBackground,
  setForeground,
} from '@/test/launch-process';

import { endSession, startSession } from './session-commands';
import { changeSessionRule, editStartTime, setSessionMuted } from './session-edits';
import { updateSettings } from './settings-commands';

function launchParked(rule = buildRule(), deviceOverrides = {}, sessionOverrides = {}) {
  const sessions = [buildSession({ rule, ...sessionOverrides })];
  return launchProcess(buildMallData(rule, { sessions }), deviceOverrides);
}

const getPending = (device) => device.getState().pendingReminders;
const getPendingTimes = (device) =>
  getPending(device).map(({ fireAt }) => formatBeijingTime(Date.parse(fireAt)));

describe('the text of a reminder', () => {
  test.each([
    ['en', 'Free parking ends at 14:52', 'Leave Mall P2 by then, or the fee goes to ¥5.00.'],
    ['zh-Hans', '免费停车将于 14:52 结束', '请在此之前驶离Mall P2，否则费用将变为¥5.00。'],
  ])('names the zone, the clock time and the new total in %s', async (language, title, body) => {
    const { device } = await launchParked(buildRule(), { language });
    expect(getPending(device)[0]).toMatchObject({ title, body });
  });

  test('names the rule when no zone matched', async () => {
    const { device } = await launchParked(buildRule(), {}, { zoneName: '' });
    expect(getPending(device)[0].body).toContain('Leave Riverside Mall by then');
  });

  test('says when the step reaches the cap', async () => {
    const { device } = await launchParked(buildRule({ capYuan: 10 }));
    expect(getPending(device).at(-1).body).toMatch(/¥10\.00\. That reaches the cap\.$/);
  });

  test('asks to open the app when more increases follow the last one', async () => {
    const { device } = await launchParked();
    expect(getPending(device).at(-1).body).toMatch(/Open Parkstub for further reminders\.$/);
  });

  test('keeps a zone name that looks like markup as text', async () => {
    const zoneName = '{{fee}} $t(appName) <A&B> $&';
    const { device } = await launchParked(buildRule({ capYuan: 5 }), {}, { zoneName });
    expect(getPending(device)[0].body).toBe(
      `Leave ${zoneName} by then, or the fee goes to ¥5.00. That reaches the cap.`,
    );
  });
});

describe('rescheduling', () => {
  test.each([
    ['the rule', (runtime, id) => changeSessionRule(runtime, id, DEFAULT_RULE.id), '14:27'],
    ['the lead', (runtime) => updateSettings(runtime, { leadMinutes: 5 }), '14:47'],
    [
      'the free-period toggle',
      (runtime) => updateSettings(runtime, { freeReminder: false }),
      '15:12',
    ],
    [
      'the start time',
      (runtime, id) => editStartTime(runtime, id, NOW_MS - 7 * MINUTE_MS),
      '14:35',
    ],
    ['the mute', (runtime, id) => setSessionMuted(runtime, id, true), undefined],
  ])('follows a change of %s', async (_, applyChange, expectedFirstTime) => {
    const { runtime, device, getSession } = await launchParked();
    await applyChange(runtime, getSession().id);
    await flushTasks();
    expect(getPendingTimes(device)[0]).toBe(expectedFirstTime);
  });

  test('follows a fix that changes the rule', async () => {
    const { runtime, device } = await launchProcess(buildMallData());
    await startSession(runtime, { source: 'app' });
    await flushTasks();
    const [timeBeforeFix] = getPendingTimes(device);
    await jest.advanceTimersByTimeAsync(1000);
    expect([timeBeforeFix, getPendingTimes(device)[0]]).toEqual(['14:27', '14:42']);
  });

  test('follows a change of language', async () => {
    const { device } = await launchParked();
    device.setState({ language: 'zh-Hans' });
    await returnAfterBackground(device);
    expect(getPending(device)[0].title).toBe('免费停车将于 14:52 结束');
  });

  test('follows a permission granted in Settings', async () => {
    const { device } = await launchParked(buildRule(), { notificationPermission: 'denied' });
    device.setState({ notificationPermission: 'granted' });
    await returnAfterBackground(device);
    expect(getPending(device)).toHaveLength(25);
  });

  test('leaves 25 distinct reminders after five edits of the start time', async () => {
    const { runtime, device, getSession } = await launchParked();
    for (const minutes of [1, 2, 3, 4, 5])
      void editStartTime(runtime, getSession().id, NOW_MS - minutes * MINUTE_MS);
    await flushTasks();
    const titles = getPending(device).map(({ title }) => title);
    expect([titles.length, new Set(titles).size]).toEqual([25, 25]);
  });

  test('refills to 24 on a foreground after 3 hours of 5-minute steps', async () => {
    const { device } = await launchParked(buildRule({ stepMinutes: 5 }));
    await setForeground(device, false);
    await jest.advanceTimersByTimeAsync(180 * MINUTE_MS);
    const countInBackground = getPending(device).length;
    await setForeground(device, true);
    expect([countInBackground, getPending(device).length]).toEqual([0, 24]);
  });
});

describe('ending', () => {
  test('cancels everything while scheduling is still in flight', async () => {
    const { runtime, device, notifier } = await launchProcess();
    const { scheduleReminder } = notifier;
    notifier.scheduleReminder = (reminder) =>
      new Promise((resolve) => setTimeout(resolve, 500)).then(() => scheduleReminder(reminder));
    await startSession(runtime, { source: 'app' });
    await jest.advanceTimersByTimeAsync(100);
    await endSession(runtime);
    await jest.advanceTimersByTimeAsync(5000);
    expect([getPending(device), readStored(device, 'reminders')]).toEqual([[], []]);
  });

  test('clears delivered reminders', async () => {
    const { runtime, device } = await launchParked();
    await returnAfterBackground(device, 25);
    const deliveredCount = device.getState().deliveredReminders.length;
    await endSession(runtime);
    await flushTasks();
    expect([deliveredCount, device.getState().deliveredReminders.length]).toEqual([1, 0]);
  });
});

test('reminders left by a crash are removed at the next launch', async () => {
  const appProcess = await launchParked();
  const { disk } = (await launchProcess({ sessions: [buildEndedSession()] })).device.getState();
  appProcess.device.setState({ disk });
  expect(getPending((await relaunchProcess(appProcess)).device)).toEqual([]);
});

test('one rejected scheduleReminder call loses neither the session nor the other reminders', async () => {
  const { runtime, device, notifier, getSession } = await launchProcess({}, { gps: 'silent' });
  jest.spyOn(notifier, 'scheduleReminder').mockRejectedValueOnce(new Error('Invalid trigger.'));
  await startSession(runtime, { source: 'app' });
  await flushTasks();
  expect([getSession().state, getPending(device).length]).toEqual(['active', 24]);
});

test('the stored collection equals the pending notifications', async () => {
  const { device } = await launchParked();
  expect(readStored(device, 'reminders')).toEqual(
    getPending(device).map(({ title, body, ...reminder }) => reminder),
  );
});

test('the permission is requested after the first start, not at launch', async () => {
  const { runtime, device } = await launchProcess({}, { notificationPermission: 'undetermined' });
  const permissionAtLaunch = device.getState().notificationPermission;
  await startSession(runtime, { source: 'app' });
  await flushTasks();
  expect([permissionAtLaunch, getPending(device).length]).toEqual(['undetermined', 25]);
});
