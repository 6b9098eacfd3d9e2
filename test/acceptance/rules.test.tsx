import { screen } from '@testing-library/react-native';

import { buildMallData, buildRule, buildZone } from '@/test/builders';
import {
  advanceTime,
  leaveApp,
  openTab,
  pickOption,
  pressButton,
  pressControl,
  renderApp,
  runAccessibilityAction,
  swipeBar,
  typeText,
} from '@/test/render-app';

async function openEditor(buttonName) {
  await openTab('Rules');
  await pressButton(buttonName);
}

test('acceptance 6: where zones overlap, the higher rule applies before and after a reorder', async () => {
  const data = buildMallData();
  data.rules.push(buildRule({ id: 'street', name: 'Street', sortIndex: 1 }));
  data.zones.push(buildZone({ id: 'kerb', ruleId: 'street', name: 'Kerb' }));
  const { getState } = await renderApp(data);
  await swipeBar('start-bar');
  await swipeBar('end-bar');
  await pressButton('Done');

  await openTab('Rules');
  await runAccessibilityAction(screen.getByRole('button', { name: /^Street,/ }), 'moveUp');
  await openTab('Ticket');
  await swipeBar('start-bar');

  expect(getState().sessions.map(({ ruleId }) => ruleId)).toEqual(['mall', 'street']);
});

test.each([
  [61, '¥20.00'],
  [4320, '¥210.00'],
])(
  "Pudong airport's tariff, typed into the editor, at %d minutes gives %s",
  async (minutes, expectedFee) => {
    const { device } = await renderApp();
    await openEditor('Add rule');
    await typeText('Name', 'Pudong');
    await typeText('Free period', '２０');
    await pressControl('radio', /Charged from entry/);
    await pressControl('radio', 'Tiered');
    await typeText('Tier 1 · up to', '120');
    await typeText('Tier 1 price', '￥10');
    await typeText('Tier 2 price', '5元');
    await typeText('Fee cap (optional)', '70');
    await pressControl('radio', 'Per 24 h');
    await pressButton('Add zone');
    await advanceTime(1000);
    await pressButton('Save');
    await pressButton('Save');
    await openTab('Ticket');
    await swipeBar('start-bar');
    await leaveApp(device, minutes);
    expect(screen.getByLabelText(`Estimated fee, ${expectedFee}`)).toBeOnTheScreen();
  },
);

test('a row shows the name, the zone count and the prices', async () => {
  await renderApp(buildMallData());
  await openTab('Rules');
  expect(
    screen.getByRole('button', { name: 'Riverside Mall, 1 zone, 30 min free · ¥5.00/30 min' }),
  ).toBeOnTheScreen();
});

test('an invalid field says why and disables Save', async () => {
  await renderApp(buildMallData());
  await openEditor(/^Riverside Mall/);
  await typeText('Per 30 min', '2.555');
  expect(screen.getByText('Use at most 2 decimals.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the chart follows the billing step', async () => {
  await renderApp(buildMallData());
  await openEditor(/^Riverside Mall/);
  await pressButton(/^Billing step/);
  await pickOption('Billing step', '15 min');
  expect(screen.getByLabelText('2 h, ¥30.00')).toBeOnTheScreen();
});

test('no more than five tiers can be added', async () => {
  await renderApp();
  await openEditor('Add rule');
  await pressControl('radio', 'Tiered');
  for (let count = 2; count < 5; count += 1) await pressButton('Add tier');
  expect(screen.queryByRole('button', { name: 'Add tier' })).toBeNull();
});

test('the default rule can neither be deleted nor given zones', async () => {
  await renderApp();
  await openEditor(/^Default rule/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Default rule');
  expect(screen.queryByRole('button', { name: /Delete rule|Add zone/ })).toBeNull();
});

test('saving the default rule removes the example notice', async () => {
  await renderApp();
  await pressButton('Set yours');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Slide to park' })).toBeOnTheScreen();
  expect(screen.queryByText('These prices are an example.')).toBeNull();
});

test('a rule is deleted only after the confirmation', async () => {
  const { getState } = await renderApp(buildMallData());
  await openEditor(/^Riverside Mall/);
  await pressButton('Delete rule');
  const countBeforeConfirmation = getState().rules.length;
  await pressButton('Delete');
  expect([countBeforeConfirmation, getState().rules.length]).toEqual([2, 1]);
});

test('a failed save keeps the draft and says so', async () => {
  await renderApp(buildMallData(), { writes: 'fail' });
  await openEditor(/^Riverside Mall/);
  await typeText('Name', 'Renamed');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
});

describe('closing the editor with changes', () => {
  async function closeWithChanges() {
    await renderApp(buildMallData());
    await openEditor(/^Riverside Mall/);
    await typeText('Name', 'Renamed');
    await pressButton('Close');
  }

  test('keeps them on "Keep editing"', async () => {
    await closeWithChanges();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  test('drops them on "Discard"', async () => {
    await closeWithChanges();
    await pressButton('Discard');
    expect(screen.getByRole('button', { name: /^Riverside Mall/ })).toBeOnTheScreen();
  });
});
