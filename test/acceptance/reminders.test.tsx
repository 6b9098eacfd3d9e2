import { act, screen } from '@testing-library/react-native';

import { buildMallData, buildRule, buildSession } from '@/test/builders';
import {
  advanceTime,
  leaveApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  swipeBar,
} from '@/test/render-app';

const PARKED_DATA = buildMallData(buildRule(), { sessions: [buildSession()] });
const DENIED = { notificationPermission: 'denied' };

const listDeliveredTitles = (device) =>
  device.getState().deliveredReminders.map(({ title }) => title);

async function openReminders() {
  await openTab(/^Settings/);
  await pressButton(/^Reminders,/);
}

describe('acceptance 8: with 30 free minutes and a 10-minute lead', () => {
  test('exactly one notification arrives, at minute 20', async () => {
    const { device } = await renderApp(buildMallData());
    await swipeBar('start-bar');
    await leaveApp(device, 19.99);
    const earlyTitles = listDeliveredTitles(device);
    await leaveApp(device, 0.02);
    expect([earlyTitles, listDeliveredTitles(device)]).toEqual([
      [],
      ['Free parking ends at 14:52'],
    ]);
  });

  test('none arrives with the free-period toggle off', async () => {
    const { device } = await renderApp(buildMallData());
    await openReminders();
    await pressControl('switch', /Free period ending/);
    await pressButton('Back');
    await openTab('Ticket');
    await swipeBar('start-bar');
    await leaveApp(device, 45);
    expect([listDeliveredTitles(device), device.getState().pendingReminders.length]).toEqual([
      [],
      24,
    ]);
  });
});

test('the pill shows the next reminder once one has been delivered', async () => {
  const { device } = await renderApp(PARKED_DATA);
  await leaveApp(device, 21);
  expect(screen.getByRole('button', { name: 'Reminder at 15:12' })).toBeOnTheScreen();
});

test('the pill mutes and unmutes the session', async () => {
  const { device } = await renderApp(PARKED_DATA);
  await pressButton('Reminder at 14:42');
  const mutedCount = device.getState().pendingReminders.length;
  await pressButton('Muted');
  expect([mutedCount, device.getState().pendingReminders.length]).toEqual([0, 25]);
});

test('choosing a lead updates the upcoming reminders', async () => {
  await renderApp(PARKED_DATA);
  await openReminders();
  await pressControl('radio', '15 min');
  expect(screen.getByText('14:37')).toBeOnTheScreen();
});

test("the preview shows the active session's next reminder", async () => {
  await renderApp(PARKED_DATA);
  await openReminders();
  expect(screen.getByText('Leave Mall P2 by then, or the fee goes to ¥5.00.')).toBeOnTheScreen();
});

test('tapping a reminder opens the ticket from another screen', async () => {
  const { notifier } = await renderApp(PARKED_DATA);
  await openReminders();
  act(() => notifier.tapReminder());
  await advanceTime(400);
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  test('the ticket says that reminders are off', async () => {
    await renderApp(PARKED_DATA, DENIED);
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  });

  test('both toggles show "Permission needed"', async () => {
    await renderApp({}, DENIED);
    await openReminders();
    expect(screen.getAllByRole('switch', { name: /Permission needed/ })).toHaveLength(2);
  });

  test('the Settings tab is marked', async () => {
    await renderApp({}, DENIED);
    expect(screen.getByRole('tab', { name: 'Settings, permission needed' })).toBeOnTheScreen();
  });
});
