import { screen } from '@testing-library/react-native';

import { createSampleData } from '@/dev/sample-data';
import { buildEndedSession, NOW_MS } from '@/test/builders';
import {
  openTab,
  pickOption,
  pressButton,
  renderApp,
  runAccessibilityAction,
} from '@/test/render-app';

const SESSIONS = [
  buildEndedSession({ minutesAgo: 1500, durationMinutes: 100, zoneName: 'Airport T2' }),
  buildEndedSession({ minutesAgo: 300, note: 'B2', source: 'carplay' }),
];

const listRows = () => screen.queryAllByRole('button', { name: /¥/ });

async function renderHistory(sessions = SESSIONS) {
  const appProcess = await renderApp({ sessions });
  await openTab('History');
  return appProcess;
}

test('rows are newest first, with the zone, date, duration and fee', async () => {
  await renderHistory();
  expect(listRows().map((row) => row.props.accessibilityLabel.replace(/\s/g, ' '))).toEqual([
    'Mall P2, 10 Jan, 09:22 · 50 min, ¥5.00',
    'Airport T2, 9 Jan, 13:22 · 1 h 40 min, ¥15.00',
  ]);
});

test('rows are grouped under their day', async () => {
  await renderHistory();
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'History',
    'Today',
    'Yesterday',
  ]);
});

test("the card shows this month's total", async () => {
  await renderHistory();
  expect(screen.getByLabelText('January, ¥20.00')).toBeOnTheScreen();
  expect(screen.getByText('2 stays · 2 h 30 min')).toBeOnTheScreen();
});

test('with 5,000 sessions only the rows near the viewport are mounted', async () => {
  const { getState } = await renderHistory(createSampleData('en', NOW_MS, 5000).sessions);
  expect(getState().sessions).toHaveLength(5000);
  expect(listRows().length).toBeGreaterThan(0);
  expect(listRows().length).toBeLessThan(50);
});

test.each([
  ['Delete', 1],
  ['Cancel', 2],
])('answering "%s" to the delete action leaves %d rows', async (answer, expectedCount) => {
  await renderHistory();
  await runAccessibilityAction(listRows()[0], 'delete');
  await pressButton(answer);
  expect(listRows()).toHaveLength(expectedCount);
});

describe('the detail', () => {
  test('shows the record', async () => {
    await renderHistory();
    await pressButton(/^Mall P2/);
    for (const text of [
      '10 Jan, 09:22',
      '10 Jan, 10:12',
      'Riverside Mall',
      'B2',
      'CarPlay',
      '88 Jianguo Road',
      '39.90750, 116.39130',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('opens directions with "Walk there"', async () => {
    const { device } = await renderHistory();
    await pressButton(/^Mall P2/);
    await pressButton('Walk there');
    expect(device.getState().openedUrls).toEqual([expect.stringContaining('dirflg=w')]);
  });

  test('corrects the end time, and the list shows the new fee', async () => {
    await renderHistory();
    await pressButton(/^Mall P2/);
    await pressButton('Edit end time');
    await pickOption('Hour', '11');
    await pressButton('Save');
    await pressButton('Back');
    expect(listRows()[0]).toHaveAccessibleName(/1 h 50 min, ¥15\.00/);
  });

  test('returns to the list after deleting the record', async () => {
    await renderHistory();
    await pressButton(/^Mall P2/);
    await pressButton('Delete record');
    await pressButton('Delete');
    expect(listRows()).toHaveLength(1);
  });
});
