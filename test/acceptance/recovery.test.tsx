import { screen } from '@testing-library/react-native';

import { buildEndedSession, buildSession } from '@/test/builders';
import * as mapModule from '@/components/parking-map';
import { advanceTime, pressButton, renderApp, swipeBar } from '@/test/render-app';

const UNREADABLE = { unreadableKeys: ['parkstub.sessions'] };

test('a damaged collection is reported until the notice is dismissed', async () => {
  await renderApp({}, { disk: { 'parkstub.sessions': '{' } });
  expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.queryByText('Some saved data was damaged')).toBeNull();
});

test('an unreadable collection refuses a start with the reason', async () => {
  await renderApp({ sessions: [buildEndedSession()] }, UNREADABLE);
  await swipeBar('start-bar');
  expect(screen.getByRole('alert')).toHaveTextContent(/Saving is paused/);
});

test('a confirmed reset allows parking again', async () => {
  await renderApp({ sessions: [buildEndedSession()] }, UNREADABLE);
  await pressButton('Reset');
  await pressButton('Erase and reset');
  await swipeBar('start-bar');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('"Try again" restores the ticket after a render error', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const mapSpy = jest.spyOn(mapModule, 'ParkingMap').mockImplementation(() => {
    throw new Error('Render failed.');
  });
  await renderApp({ sessions: [buildSession()] });
  mapSpy.mockRestore();
  await pressButton('Try again');
  await advanceTime(400);
  consoleSpy.mockRestore();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});
