import { act, screen } from '@testing-library/react-native';

import { buildMallData, buildSettings } from '@/test/builders';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '@/test/render-app';

const WHITELIST_DATA = { settings: buildSettings({ whitelist: ['My Car'] }) };

async function renderAutomation(data, deviceOverrides) {
  const appProcess = await renderApp(data, deviceOverrides);
  await openTab('Settings');
  await pressButton(/^Automation/);
  return appProcess;
}

async function addDevice(name) {
  await pressButton('Add a device');
  await typeText('Device name', name);
  await pressButton('Add');
}

async function sendCarPlayCommand(commandChannel, name) {
  act(() => void commandChannel.sendCommand({ name, source: 'carplay' }));
  await advanceTime(1000);
}

test('an open screen shows a session started from CarPlay', async () => {
  const { commandChannel } = await renderApp(buildMallData());
  await sendCarPlayCommand(commandChannel, 'start');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('acceptance 10: a session ended in CarPlay appears in the history', async () => {
  const { commandChannel } = await renderApp(buildMallData());
  await openTab('History');
  await sendCarPlayCommand(commandChannel, 'start');
  await sendCarPlayCommand(commandChannel, 'end');
  await pressButton(/^Mall P2, 10 Jan, 14:22/);
  expect(screen.getByText('CarPlay')).toBeOnTheScreen();
});

test('tapping the widget opens the ticket', async () => {
  const { system } = await renderAutomation();
  act(() => system.tapWidget());
  await advanceTime(400);
  expect(screen.getByRole('button', { name: 'Slide to park' })).toBeOnTheScreen();
});

test('a typed device joins the whitelist', async () => {
  const { getState } = await renderAutomation();
  await addDevice(' My Car ');
  expect(getState().settings.whitelist).toEqual(['My Car']);
});

test('the connected device can be picked', async () => {
  const { getState } = await renderAutomation({}, { connectedDeviceName: 'BYD Audio' });
  await pressButton('Add a device');
  await pressButton(/^BYD Audio/);
  expect(getState().settings.whitelist).toEqual(['BYD Audio']);
});

test('a duplicate in another spelling is refused', async () => {
  await renderAutomation(WHITELIST_DATA);
  await addDevice('ｍｙ ｃａｒ');
  expect(screen.getByText('That device is already on the list.')).toBeOnTheScreen();
});

test('a device can be removed', async () => {
  const { getState } = await renderAutomation(WHITELIST_DATA);
  await pressButton('Remove My Car');
  expect(getState().settings.whitelist).toEqual([]);
});

test('the toggle switches the Live Activity off', async () => {
  const { liveStatus } = await renderAutomation();
  await pressControl('switch', /Live status/);
  expect(liveStatus.lastSnapshot.isActivityEnabled).toBe(false);
});

test('the offer of Always location disappears once accepted', async () => {
  await renderAutomation();
  await pressButton('Allow Always');
  expect(screen.queryByText('Find the zone hands-free')).toBeNull();
});

test('the guide follows the chosen trigger', async () => {
  await renderAutomation();
  await pressControl('radio', 'Bluetooth');
  await pressButton(/^Start when you leave the car/);
  expect(screen.getByText('Choose Bluetooth, then Is Disconnected')).toBeOnTheScreen();
});

test('"Open Shortcuts" opens the Shortcuts app', async () => {
  const { device } = await renderAutomation();
  await pressButton('Open Shortcuts');
  expect(device.getState().openedUrls).toEqual(['shortcuts://']);
});

test('Android has no Automation screen', async () => {
  await renderApp({}, { platform: 'android' });
  await openTab('Settings');
  expect(screen.getByRole('button', { name: /^Reminders/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Automation/ })).toBeNull();
});
