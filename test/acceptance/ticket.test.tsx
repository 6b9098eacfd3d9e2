import { act, screen } from '@testing-library/react-native';

import * as textModule from '@/components/ui/text';
import { buildMallData, buildRule, buildSession, buildTieredRule } from '@/test/builders';
import { setForeground } from '@/test/launch-process';
import {
  advanceTime,
  leaveApp,
  openTab,
  pickOption,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  swipeBar,
  typeText,
} from '@/test/render-app';

const STANDARD_RULE = buildRule({ freeMinutes: 15, capYuan: 20 });

const renderParked = (session = {}, deviceOverrides = {}) =>
  renderApp(buildMallData(buildRule(), { sessions: [buildSession(session)] }), deviceOverrides);

test.each(
  [
    ['acceptance 4: standard', STANDARD_RULE, 50, '¥10.00'],
    ['acceptance 4: standard', STANDARD_RULE, 300, '¥20.00'],
    ['acceptance 4: standard', STANDARD_RULE, 40, '¥5.00'],
    ['acceptance 4: not deducted', { ...STANDARD_RULE, isFreePeriodDeducted: false }, 40, '¥10.00'],
    [
      'acceptance 5: tiered',
      buildTieredRule([
        [120, 3],
        [null, 6],
      ]),
      181,
      '¥18.00',
    ],
  ].map(([name, rule, minutes, fee]) => ({ name, rule, minutes, fee })),
)('$name rule shows $fee at $minutes minutes', async ({ rule, minutes, fee }) => {
  const { device } = await renderApp(buildMallData(rule));
  await swipeBar('start-bar');
  await leaveApp(device, minutes);
  expect(screen.getByLabelText(`Estimated fee, ${fee}`)).toBeOnTheScreen();
});

test('acceptance 12: "Walk to car" opens walking directions to the pin', async () => {
  const { device } = await renderParked();
  await pressButton('Walk to car');
  expect(device.getState().openedUrls).toEqual([
    'http://maps.apple.com/?daddr=39.908901,116.397541&dirflg=w',
  ]);
});

test('a message says when directions cannot be opened', async () => {
  await renderParked({}, { canOpenUrls: false });
  await pressButton('Walk to car');
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not open Maps/);
});

test('the fee rises on screen as the free period ends', async () => {
  await renderParked({ minutesAgo: 29.9 });
  await advanceTime(6000);
  expect(screen.getByLabelText('Estimated fee, ¥5.00')).toBeOnTheScreen();
});

test('the one-second tick renders only the counter', async () => {
  await renderParked();
  const textSpy = jest.spyOn(textModule, 'Text');
  await advanceTime(2000);
  const renderedTexts = textSpy.mock.calls.map(([props]) => props.children);
  textSpy.mockRestore();
  expect([...new Set(renderedTexts)]).toEqual(['00:00:02']);
});

test.each([
  ['in the background', (device) => act(() => setForeground(device, false))],
  ['on another tab', () => openTab('Rules')],
])('no timer runs %s', async (_, hideTicket) => {
  // A muted session keeps the fake notifier from running a timer of its own.
  const { device } = await renderParked({ isMuted: true });
  await hideTicket(device);
  await advanceTime(5000);
  expect(jest.getTimerCount()).toBe(0);
});

test('the ticket is restored after a relaunch', async () => {
  const appProcess = await renderApp(buildMallData());
  await pressControl('radio', '5 min ago');
  await swipeBar('start-bar');
  await relaunchApp(appProcess);
  expect(screen.getByText('Started 14:17 · Riverside Mall')).toBeOnTheScreen();
});

test('editing the start time changes the fee', async () => {
  await renderParked();
  await pressButton('Edit start time');
  await pickOption('Hour', '13');
  await pressButton('Save');
  expect(screen.getByLabelText('Estimated fee, ¥10.00')).toBeOnTheScreen();
});

test('a note is shown on the ticket', async () => {
  await renderParked();
  await pressButton('Add floor or bay');
  await typeText('Floor or bay', ' B2, bay 114 ');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Edit note: B2, bay 114' })).toBeOnTheScreen();
});

test('a note that is too long is refused and stays in the field', async () => {
  await renderParked();
  await pressButton('Add floor or bay');
  await typeText('Floor or bay', 'x'.repeat(81));
  await pressButton('Save');
  expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Floor or bay')).toHaveDisplayValue('x'.repeat(81));
});

test('changing the rule reprices the ticket', async () => {
  await renderParked({ minutesAgo: 20 });
  await pressButton('Change rule');
  await pressControl('radio', /Default rule/);
  expect(screen.getByLabelText('Estimated fee, ¥5.00')).toBeOnTheScreen();
});

test('an edited rule applies on request', async () => {
  const editedRule = buildRule({ stepPrice: 8, updatedAt: '2027-01-10T06:22:01.000Z' });
  await renderApp(buildMallData(editedRule, { sessions: [buildSession({ minutesAgo: 40 })] }));
  await pressButton('Apply updated rule');
  expect(screen.getByLabelText('Estimated fee, ¥8.00')).toBeOnTheScreen();
});

test('a free period too short for its reminder is shown as a warning', async () => {
  await renderParked({ rule: buildRule({ freeMinutes: 8 }) });
  expect(screen.getByText('Free parking ends at 14:30')).toBeOnTheScreen();
});

describe('the summary', () => {
  test('shows the final fee, the duration and the breakdown', async () => {
    await renderParked({ minutesAgo: 107.5 });
    await swipeBar('end-bar');
    expect(screen.getByText('Estimated fee · 1 h 48 min')).toBeOnTheScreen();
    expect(screen.getByText('3 × 30 min at ¥5.00')).toBeOnTheScreen();
    expect(screen.getAllByText('¥15.00')).toHaveLength(2);
  });

  test('corrects a forgotten end on the previous day', async () => {
    await renderParked({ minutesAgo: 1500 });
    await swipeBar('end-bar');
    await pressButton('Edit end time');
    await pickOption('Day', '9 Jan');
    await pressButton('Save');
    expect(screen.getByText('9 Jan, 13:22 – 9 Jan, 14:22')).toBeOnTheScreen();
  });

  test('bills a corrected end by the minutes that it shows', async () => {
    await renderParked({ minutesAgo: 180 });
    await advanceTime(20_000);
    await swipeBar('end-bar');
    await pressButton('Edit end time');
    await pickOption('Hour', '13');
    await pressButton('Save');
    expect(screen.getByText('Estimated fee · 2 h')).toBeOnTheScreen();
  });

  test('closes with Done', async () => {
    await renderParked();
    await swipeBar('end-bar');
    await pressButton('Done');
    expect(screen.queryByText('Parking ended')).toBeNull();
  });
});
