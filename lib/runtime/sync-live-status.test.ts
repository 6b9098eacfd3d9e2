import { MINUTE_MS } from '@/lib/domain/time';
import { buildRule, buildSession, NOW_MS } from '@/test/builders';
import { flushTasks, launchProcess, returnAfterBackground } from '@/test/launch-process';

import { endSession } from './session-commands';
import { setSessionNote } from './session-edits';
import { updateSettings } from './settings-commands';

const launchParked = (overrides) => launchProcess({ sessions: [buildSession(overrides)] });

test('the status carries the fee, its time and the instant at which it turns stale', async () => {
  const { liveStatus } = await launchParked({ minutesAgo: 40 });
  expect(liveStatus.lastSnapshot.ticket).toMatchObject({
    zone: 'Mall P2',
    startAtMs: NOW_MS - 40 * MINUTE_MS,
    current: { phase: 'paid', fee: '¥5.00', caption: 'Next charge 14:42' },
    asOf: 'as of 14:22',
    staleAtMs: NOW_MS + 20 * MINUTE_MS,
    staleFee: '¥10.00+',
  });
});

test('a capped status never turns stale', async () => {
  const { liveStatus } = await launchParked({ minutesAgo: 40, rule: buildRule({ capYuan: 5 }) });
  expect(liveStatus.lastSnapshot.ticket.staleAtMs).toBeNull();
});

test('the widget timeline lists each increase up to the cap', async () => {
  const { liveStatus } = await launchParked({ rule: buildRule({ capYuan: 10 }) });
  expect(liveStatus.lastSnapshot.timeline).toEqual([
    { atMs: NOW_MS + 30 * MINUTE_MS, phase: 'paid', fee: '¥5.00', caption: 'Next charge 15:22' },
    { atMs: NOW_MS + 60 * MINUTE_MS, phase: 'capped', fee: '¥10.00', caption: 'No more charges' },
  ]);
});

test('a truncated timeline ends with an outdated fee', async () => {
  const { liveStatus } = await launchParked();
  expect(liveStatus.lastSnapshot.timeline.slice(98)).toMatchObject([
    { fee: '¥495.00+', caption: 'Open to update the fee' },
  ]);
});

test('the Live Activity data fits in 4 KB with the longest texts', async () => {
  const { liveStatus } = await launchParked({
    zoneName: '𠮷'.repeat(30),
    note: '𠮷'.repeat(80),
    address: '𠮷'.repeat(2000),
  });
  expect(
    new TextEncoder().encode(JSON.stringify(liveStatus.lastSnapshot.ticket)).length,
  ).toBeLessThan(4000);
});

test('a note updates the status', async () => {
  const { runtime, liveStatus, getSession } = await launchParked();
  await setSessionNote(runtime, getSession().id, 'B2');
  await flushTasks();
  expect(liveStatus.lastSnapshot.ticket.detail).toBe('B2 · 88 Jianguo Road');
});

test('a foreground updates the status', async () => {
  const { device, liveStatus } = await launchParked();
  await returnAfterBackground(device, 5);
  expect(liveStatus.lastSnapshot.ticket.asOf).toBe('as of 14:27');
});

test('a reminder received in the foreground updates the status', async () => {
  const { liveStatus } = await launchParked();
  await jest.advanceTimersByTimeAsync(21 * MINUTE_MS);
  expect(liveStatus.lastSnapshot.ticket.asOf).toBe('as of 14:42');
});

test('with the live status off, the widget still receives the ticket', async () => {
  const { runtime, liveStatus } = await launchParked();
  await updateSettings(runtime, { liveActivity: false });
  await flushTasks();
  expect(liveStatus.lastSnapshot).toMatchObject({
    isActivityEnabled: false,
    ticket: { zone: 'Mall P2' },
  });
});

test('ending the session ends the status and offers a start in CarPlay', async () => {
  const { runtime, liveStatus } = await launchParked();
  await endSession(runtime);
  await flushTasks();
  expect(liveStatus.endStatus.mock.lastCall[0]).toMatchObject({
    ticket: null,
    carPlay: { action: 'start' },
  });
});
