import { screen } from '@testing-library/react-native';

import { SETTINGS_URL } from '@/dev/fakes/fake-system';
import { buildEndedSession, buildMallData, DEFAULT_RULE } from '@/test/builders';
import {
  advanceTime,
  leaveApp,
  openTab,
  pickOption,
  pressButton,
  pressControl,
  renderApp,
  swipeBar,
} from '@/test/render-app';

const FRESH_INSTALL = {
  locationPermission: 'undetermined',
  notificationPermission: 'undetermined',
};

describe('acceptance 1: a fresh install', () => {
  test('opens on the ticket with the default rule and no sign-in', async () => {
    await renderApp({}, FRESH_INSTALL);
    expect(screen.getByText('Default rule')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Slide to park' })).toBeOnTheScreen();
  });

  test('has an empty history', async () => {
    await renderApp({}, FRESH_INSTALL);
    await openTab('History');
    expect(screen.getByText('No parking yet')).toBeOnTheScreen();
  });
});

test('acceptance 2: a half swipe creates no session', async () => {
  const { getState } = await renderApp();
  await swipeBar('start-bar', 0.5);
  expect(getState().sessions).toEqual([]);
});

test('acceptance 3: a start 10 minutes ago shows 10 minutes elapsed', async () => {
  await renderApp();
  await pressControl('radio', '10 min ago');
  await swipeBar('start-bar');
  expect(screen.getByRole('timer')).toHaveTextContent('00:10:00');
});

test('acceptance 11: an offline start shows "Address unavailable"', async () => {
  await renderApp({}, { isOffline: true });
  await swipeBar('start-bar');
  expect(screen.getByText('Address unavailable')).toBeOnTheScreen();
  expect(screen.getByText('39.90750, 116.39130')).toBeOnTheScreen();
});

test('a custom offset goes back 120 minutes', async () => {
  await renderApp();
  await pressControl('radio', 'Custom');
  await pickOption('Parked how many minutes ago?', '120 min ago');
  await pressButton('Done');
  await swipeBar('start-bar');
  expect(screen.getByRole('timer')).toHaveTextContent('02:00:00');
});

test('offsets that overlap the last session are disabled with the reason', async () => {
  await renderApp({ sessions: [buildEndedSession({ minutesAgo: 62 })] });
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(2);
  expect(screen.getByText(/No earlier than 14:10/)).toBeOnTheScreen();
});

test('the idle screen previews the matched zone and rule', async () => {
  await renderApp(buildMallData());
  expect(screen.getByText("You're in Mall P2")).toBeOnTheScreen();
  expect(screen.getByText('Riverside Mall')).toBeOnTheScreen();
});

test('the ticket appears without waiting for GPS', async () => {
  await renderApp({}, { gps: 'silent' });
  await swipeBar('start-bar');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
});

test('without a fix in 10 seconds, "Walk to car" is disabled and the location can be set', async () => {
  await renderApp({}, { gps: 'silent' });
  await swipeBar('start-bar');
  await advanceTime(10_000);
  expect(screen.getByRole('button', { name: 'Walk to car' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Set car location here' })).toBeEnabled();
});

test('a fix from before the app went to the background is not used', async () => {
  const { device, getSession } = await renderApp(buildMallData());
  device.setState({ gps: 'silent' });
  await leaveApp(device, 30);
  await swipeBar('start-bar');
  expect(getSession()).toMatchObject({ lat: null, ruleId: DEFAULT_RULE.id });
});

test('a rule chosen before the swipe is used', async () => {
  const { getSession } = await renderApp(buildMallData(), { gps: 'silent' });
  await pressButton('Change rule');
  await pressControl('radio', /Riverside Mall/);
  await swipeBar('start-bar');
  expect(getSession()).toMatchObject({ ruleId: 'mall', isRuleUserSelected: true });
});

test('the rule choice resets after a start', async () => {
  await renderApp(buildMallData(), { gps: 'silent' });
  await pressButton('Change rule');
  await pressControl('radio', /Riverside Mall/);
  await swipeBar('start-bar');
  await swipeBar('end-bar');
  await pressButton('Done');
  expect(screen.getByText('Default rule')).toBeOnTheScreen();
});

test('granting the location permission shows the matched zone', async () => {
  await renderApp(buildMallData(), FRESH_INSTALL);
  await pressButton('Use my location');
  await advanceTime(1000);
  expect(screen.getByText("You're in Mall P2")).toBeOnTheScreen();
});

describe('with location denied', () => {
  test('the banner links to Settings', async () => {
    const { device } = await renderApp({}, { locationPermission: 'denied' });
    await pressButton('Open Settings');
    expect(device.getState().openedUrls).toEqual([SETTINGS_URL]);
  });

  test('a swipe starts with the default rule and no address', async () => {
    const { getSession } = await renderApp(buildMallData(), { locationPermission: 'denied' });
    await swipeBar('start-bar');
    expect(getSession()).toMatchObject({ ruleId: DEFAULT_RULE.id, address: null });
  });
});

test('a failed write keeps the idle screen and says so', async () => {
  await renderApp({}, { writes: 'fail' });
  await swipeBar('start-bar');
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  expect(screen.queryByRole('timer')).toBeNull();
});

test('a Chinese device shows the Chinese name', async () => {
  await renderApp({}, { language: 'zh-Hans' });
  expect(screen.getByRole('heading', { name: '停车票根' })).toBeOnTheScreen();
});
