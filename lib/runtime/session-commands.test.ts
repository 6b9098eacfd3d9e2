import { formatIso, MINUTE_MS } from '@/lib/domain/time';
import {
  buildEndedSession,
  buildMallData,
  buildRule,
  buildSession,
  MALL_POSITION,
  NOW_MS,
} from '@/test/builders';
import { flushTasks, launchProcess, readStored } from '@/test/launch-process';

import { endSession, startSession } from './session-commands';
import { changeSessionRule, deleteSession, editEndTime, editStartTime } from './session-edits';

test('two simultaneous starts give one session and "Already parking"', async () => {
  const { runtime, device } = await launchProcess();
  const [, second] = await Promise.all([1, 2].map(() => startSession(runtime, { source: 'app' })));
  expect(readStored(device, 'sessions')).toHaveLength(1);
  expect(runtime.i18n.t(`errors.${second.code}`)).toBe('Already parking');
});

test('a session is not published until its write has finished', async () => {
  const { runtime, getSession } = await launchProcess({}, { writes: 'stall' });
  void startSession(runtime, { source: 'app' });
  await flushTasks();
  expect(getSession()).toBeNull();
});

test('an offset may not overlap the last session', async () => {
  const { runtime } = await launchProcess({ sessions: [buildEndedSession({ minutesAgo: 55 })] });
  expect(await startSession(runtime, { source: 'app', offsetMinutes: 10 })).toMatchObject({
    code: 'startOutOfRange',
  });
});

test('offset 0 is allowed after the clock has moved back', async () => {
  const { runtime, getSession } = await launchProcess({
    sessions: [buildEndedSession({ minutesAgo: 0 })],
  });
  await startSession(runtime, { source: 'app' });
  expect(getSession().startAt).toBe(formatIso(NOW_MS));
});

test('ending stores the fee of the snapshot', async () => {
  const { runtime, device } = await launchProcess({
    sessions: [buildSession({ minutesAgo: 108 })],
  });
  await endSession(runtime);
  expect(readStored(device, 'sessions')).toMatchObject([
    { state: 'ended', endAt: formatIso(NOW_MS), feeYuan: 15 },
  ]);
});

test.each([-121, 1])('a start time %d minutes from the request is refused', async (minutes) => {
  const { runtime, getSession } = await launchProcess({ sessions: [buildSession()] });
  const result = await editStartTime(runtime, getSession().id, NOW_MS + minutes * MINUTE_MS);
  expect(result).toMatchObject({ code: 'startOutOfRange' });
});

test('a corrected end time recalculates the fee', async () => {
  const session = buildEndedSession({ durationMinutes: 280 });
  const { runtime, getState } = await launchProcess({ sessions: [session] });
  await editEndTime(runtime, session.id, Date.parse(session.startAt) + 45 * MINUTE_MS);
  expect(getState().sessions[0].feeYuan).toBe(5);
});

test('changing to a rule without a zone at the car clears the zone name', async () => {
  const data = buildMallData();
  data.rules.push(buildRule({ id: 'street' }));
  const { runtime, getSession } = await launchProcess(data);
  await startSession(runtime, { source: 'app', position: MALL_POSITION });
  await changeSessionRule(runtime, getSession().id, 'street');
  expect(getSession()).toMatchObject({ ruleId: 'street', zoneName: '', isRuleUserSelected: true });
});

test('the active session cannot be deleted', async () => {
  const { runtime, getSession } = await launchProcess({ sessions: [buildSession()] });
  await deleteSession(runtime, getSession().id);
  expect(getSession()).not.toBeNull();
});
