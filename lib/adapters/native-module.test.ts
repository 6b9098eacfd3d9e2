import { flushTasks } from '@/test/launch-process';

import { createNativeServices } from './native-module';

const mockNativeModule = {
  updateStatus: jest.fn(),
  takeCommands: jest.fn(async () => '[{"id":"1","name":"start"}]'),
  waitForDelay: jest.fn(async () => {}),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

test('a snapshot crosses to Swift as JSON', async () => {
  await createNativeServices().automation.liveStatus.updateStatus({ ticket: null });
  expect(mockNativeModule.updateStatus).toHaveBeenCalledWith('{"ticket":null}');
});

test('queued commands are parsed from JSON', async () => {
  expect(await createNativeServices().automation.commandChannel.takeCommands()).toEqual([
    { id: '1', name: 'start' },
  ]);
});

test('a timer fires on the native delay, with JavaScript timers stalled', async () => {
  const callback = jest.fn();
  createNativeServices().clock.startTimer(callback, 10_000);
  await flushTasks();
  expect([mockNativeModule.waitForDelay.mock.lastCall, callback.mock.calls.length]).toEqual([
    [10_000],
    1,
  ]);
});

test('a cancelled timer does not fire', async () => {
  const callback = jest.fn();
  createNativeServices().clock.startTimer(callback, 10_000)();
  await flushTasks();
  expect(callback).not.toHaveBeenCalled();
});
