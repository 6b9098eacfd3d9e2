import * as fc from 'fast-check';

import { planReminders } from '@/lib/domain/reminders';
import { isSessionEnded } from '@/lib/domain/session';
import { MINUTE_MS } from '@/lib/domain/time';
import { LEAD_MINUTES_OPTIONS } from '@/lib/domain/types';
import {
  buildEndedSession,
  buildMallData,
  buildRule,
  buildZone,
  DEFAULT_RULE,
  MALL_POSITION,
  NOW_MS,
} from '@/test/builders';
import {
  flushTasks,
  launchProcess,
  readStored,
  relaunchProcess,
  returnAfterBackground,
} from '@/test/launch-process';

import { deleteRule, saveRule } from './rule-commands';
import { endSession, startSession } from './session-commands';
import {
  changeSessionRule,
  deleteSession,
  editEndTime,
  editStartTime,
  setSessionMuted,
} from './session-edits';
import { updateSettings } from './settings-commands';

const SEQUENCE_COUNT = 1000;

// `model` holds the running process and what the user has been told: `confirmedStates` maps each
// session id to the state that a successful command last confirmed.

const getNowMs = (model) => model.app.runtime.services.clock.getNowMs();
const getLastId = (model) => model.app.getState().sessions.at(-1)?.id;

function createAction(name, parameter, runAction) {
  return parameter.map((value) => ({
    runAction: (model) => runAction(model, value),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
}

async function sendCommand(model, name) {
  const response = model.app.commandChannel.sendCommand({ name, source: 'carplay' });
  await jest.advanceTimersByTimeAsync(25_000);
  if (!(await response).isSuccess) return;
  model.confirmedStates.set(getLastId(model), name === 'start' ? 'active' : 'ended');
}

async function restartProcess(model, unreadableKeys) {
  // Blocking its queue keeps the killed process from writing when one of its timers fires.
  model.app.runtime.stateQueue(() => new Promise(() => {}));
  model.app.device.setState({ unreadableKeys });
  model.app = await relaunchProcess(model.app);
  model.isNotifierFailing = false;
}

function setNotifierFailing(model, isFailing) {
  model.isNotifierFailing = isFailing;
  for (const method of ['scheduleReminder', 'cancelReminders']) {
    const spy = jest.spyOn(model.app.notifier, method);
    if (isFailing) spy.mockRejectedValue(new Error(`${method} failed.`));
    else spy.mockRestore();
  }
}

async function checkRemindersAfterForeground(model) {
  const { device, getState, getSession } = model.app;
  await returnAfterBackground(device);
  if (getState().storageLock || model.isNotifierFailing) return;
  const isPlanned = getSession() && device.getState().notificationPermission === 'granted';
  const plan = isPlanned ? planReminders(getSession(), getState().settings, getNowMs(model)) : [];
  expect(device.getState().pendingReminders.map(({ id }) => id)).toEqual(plan.map(({ id }) => id));
}

const startAction = createAction(
  'start',
  fc.tuple(fc.constantFrom(0, 0, 10, 120), fc.constantFrom(null, MALL_POSITION)),
  async (model, [offsetMinutes, position]) => {
    const result = await startSession(model.app.runtime, {
      source: 'app',
      offsetMinutes,
      position,
    });
    if (result.isSuccess) model.confirmedStates.set(result.value.session.id, 'active');
  },
);
const foregroundAction = createAction(
  'foreground',
  fc.constant(null),
  checkRemindersAfterForeground,
);
const minutesArbitrary = fc.integer({ min: 0, max: 150 });

const actionArbitrary = fc.oneof(
  { arbitrary: startAction, weight: 4 },
  { arbitrary: foregroundAction, weight: 4 },
  createAction('end', fc.constant(null), async (model) => {
    const result = await endSession(model.app.runtime);
    if (result.isSuccess) model.confirmedStates.set(result.value.id, 'ended');
  }),
  createAction('command', fc.constantFrom('start', 'end'), sendCommand),
  createAction('deleteSession', fc.constant(null), async (model) => {
    const id = model.app.getState().sessions.find(isSessionEnded)?.id;
    if ((await deleteSession(model.app.runtime, id)).isSuccess) model.confirmedStates.delete(id);
  }),
  ...[editStartTime, editEndTime].map((editTime) =>
    createAction(editTime.name, minutesArbitrary, (model, minutes) =>
      editTime(model.app.runtime, getLastId(model), getNowMs(model) - minutes * MINUTE_MS),
    ),
  ),
  createAction('changeRule', fc.constantFrom('mall', DEFAULT_RULE.id), (model, ruleId) =>
    changeSessionRule(model.app.runtime, getLastId(model), ruleId),
  ),
  createAction('mute', fc.boolean(), (model, isMuted) =>
    setSessionMuted(model.app.runtime, getLastId(model), isMuted),
  ),
  createAction(
    'updateSettings',
    fc.record({
      leadMinutes: fc.constantFrom(...LEAD_MINUTES_OPTIONS),
      freeReminder: fc.boolean(),
      chargeReminder: fc.boolean(),
    }),
    (model, changes) => updateSettings(model.app.runtime, changes),
  ),
  createAction('saveRule', minutesArbitrary, (model, freeMinutes) =>
    saveRule(model.app.runtime, {
      id: 'mall',
      name: 'Mall',
      pricing: buildRule({ freeMinutes, capYuan: 30 }),
      zones: [buildZone()],
    }),
  ),
  createAction('deleteRule', fc.constant('mall'), (model, ruleId) =>
    deleteRule(model.app.runtime, ruleId),
  ),
  createAction('wait', fc.constantFrom(500, 11_000, 45 * MINUTE_MS), (_, durationMs) =>
    jest.advanceTimersByTimeAsync(durationMs),
  ),
  createAction('setClock', fc.integer({ min: -600, max: 3000 }), (model, minutes) =>
    model.app.device.setState({ clockOffsetMs: minutes * MINUTE_MS }),
  ),
  createAction(
    'restart',
    fc.constantFrom([], [], ['parkstub.sessions'], ['parkstub.rules']),
    restartProcess,
  ),
  createAction(
    'changeDevice',
    fc.constantFrom(
      { writes: 'fail' },
      { writes: 'succeed' },
      { gps: 'silent' },
      { gps: 'inaccurate' },
      { isOffline: true },
      { locationPermission: 'denied' },
      { notificationPermission: 'denied' },
      { notificationPermission: 'granted' },
    ),
    (model, changes) => model.app.device.setState(changes),
  ),
  createAction('setNotifierFailing', fc.boolean(), setNotifierFailing),
);

function checkStoredSessions({ app, confirmedStates }) {
  const storedSessions = readStored(app.device, 'sessions');
  expect(storedSessions.filter(({ state }) => state === 'active').length).toBeLessThanOrEqual(1);
  expect(storedSessions.map(({ id, state }) => [id, state])).toEqual([...confirmedStates]);
  expect(app.getState().recoveryNotices).toEqual([]);
}

test(`the invariants hold after every step of ${SEQUENCE_COUNT} random sequences`, async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 8, maxLength: 20 }),
      async (actions) => {
        jest.clearAllTimers();
        jest.clearAllMocks();
        jest.setSystemTime(NOW_MS);
        const session = buildEndedSession();
        const model = {
          app: await launchProcess(
            buildMallData(buildRule({ capYuan: 40 }), { sessions: [session] }),
          ),
          confirmedStates: new Map([[session.id, 'ended']]),
          isNotifierFailing: false,
        };
        for (const action of actions) {
          await action.runAction(model);
          await flushTasks();
          checkStoredSessions(model);
        }
        await checkRemindersAfterForeground(model);
      },
    ),
    { seed: 20270110, numRuns: SEQUENCE_COUNT },
  );
}, 600_000);
