import { DEFAULT_PRICING } from '@/lib/domain/defaults';
import { listRulesByPriority } from '@/lib/domain/rule-matching';
import {
  buildEndedSession,
  buildMallData,
  buildRule,
  buildSession,
  buildZone,
  DEFAULT_RULE,
} from '@/test/builders';
import { launchProcess, readStored, relaunchProcess } from '@/test/launch-process';

import { deleteRule, reorderRules, saveRule } from './rule-commands';

const SESSIONS = [buildEndedSession(), buildSession()];
const buildInput = (id) => ({
  id,
  name: id,
  pricing: DEFAULT_PRICING,
  zones: [buildZone({ id: `${id}-zone`, ruleId: id })],
});

function failWritesTo(runtime, failingKey) {
  const { storage } = runtime.services;
  const writeValue = storage.writeValue;
  storage.writeValue = (key, value) =>
    key === failingKey ? Promise.reject(new Error('Disk full.')) : writeValue(key, value);
}

test.each([
  ['editing', (runtime) => saveRule(runtime, buildInput('mall'))],
  ['deleting', (runtime) => deleteRule(runtime, 'mall')],
])('%s a rule changes no active or past session', async (_, changeRule) => {
  const { runtime, getState } = await launchProcess(
    buildMallData(buildRule(), { sessions: SESSIONS }),
  );
  expect(await changeRule(runtime)).toMatchObject({ isSuccess: true });
  expect(getState().sessions).toEqual(SESSIONS);
});

test('deleting a rule deletes its zones', async () => {
  const { runtime, device } = await launchProcess(buildMallData());
  await deleteRule(runtime, 'mall');
  expect(readStored(device, 'zones')).toEqual([]);
});

test('the default rule cannot be deleted', async () => {
  const { runtime, getState } = await launchProcess();
  await deleteRule(runtime, DEFAULT_RULE.id);
  expect(getState().rules).toEqual([DEFAULT_RULE]);
});

test('the order survives an addition, a move, another addition and a relaunch', async () => {
  const appProcess = await launchProcess(buildMallData());
  await saveRule(appProcess.runtime, buildInput('office'));
  await reorderRules(appProcess.runtime, ['office', 'mall']);
  await saveRule(appProcess.runtime, buildInput('airport'));
  const { rules } = (await relaunchProcess(appProcess)).getState();
  expect(listRulesByPriority(rules).map(({ id }) => id)).toEqual(['office', 'mall', 'airport']);
});

test('a rule is not stored when the write of its zones fails', async () => {
  const { runtime, device } = await launchProcess(buildMallData());
  failWritesTo(runtime, 'parkstub.zones');
  await saveRule(runtime, buildInput('office'));
  expect(readStored(device, 'rules')).toEqual(buildMallData().rules);
});

test('zones whose rule is missing are preserved in writes', async () => {
  const { runtime, device } = await launchProcess({ zones: [buildZone()] });
  await saveRule(runtime, buildInput('office'));
  expect(readStored(device, 'zones').map(({ id }) => id)).toEqual(['p2', 'office-zone']);
});
