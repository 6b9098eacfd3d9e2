import { expect, test } from '@playwright/test';

import { holdDrag, measureSwipeBar, openScenario, swipeBar } from '@/scripts/app-driver';

const SPRING_SETTLE_MS = 700;

const getThumbLeft = async (page) => (await page.getByTestId('start-bar-thumb').boundingBox()).x;

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'sample');
  await page.getByText("You're in Mall P2").waitFor();
});

test('dragging both bars parks and ends', async ({ page }) => {
  await page.getByRole('radio', { name: '30 min ago' }).click();
  await swipeBar(page, 'start-bar');
  await expect(page.getByRole('timer')).toHaveText(/^00:30:/);
  await swipeBar(page, 'end-bar');
  await expect(page.getByRole('dialog')).toContainText('¥5.00');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the thumb stays under the pointer', async ({ page }) => {
  const { thumb } = await measureSwipeBar(page, 'start-bar');
  const barLeft = (await page.getByTestId('start-bar').boundingBox()).x;
  await holdDrag(page, thumb, { x: 200, y: 0 });
  await expect.poll(async () => (await getThumbLeft(page)) - barLeft).toBeCloseTo(200, -1);
});

test('vertical drift does not lose a swipe', async ({ page }) => {
  const { thumb, travel } = await measureSwipeBar(page, 'start-bar');
  await holdDrag(page, thumb, { x: 60, y: 0 }, { x: travel, y: -120 });
  await page.mouse.up();
  await expect(page.getByRole('timer')).toBeVisible();
});

test('the motion that starts a session does not end it', async ({ page }) => {
  const { thumb, travel } = await measureSwipeBar(page, 'start-bar');
  await holdDrag(page, thumb, { x: travel, y: 0 }, { x: 0, y: 0 }, { x: travel, y: 0 });
  await page.mouse.up();
  await page.waitForTimeout(SPRING_SETTLE_MS);
  await expect(page.getByRole('timer')).toBeVisible();
});

// Each entry is the offset of the press from the thumb, then the path, as fractions of the travel.
const INCOMPLETE_DRAGS = {
  'a tap': [0],
  'a half swipe': [0, [0.5, 0]],
  'a vertical drag that then turns right': [0, [0, -0.3], [1, -0.3]],
  'a drag that starts off the thumb': [0.2, [0.9, 0]],
  'a right-to-left drag': [1, [-1, 0]],
  'a drag to the end and back': [0, [1, 0], [0.1, 0]],
};

for (const [name, [startFraction, ...path]] of Object.entries(INCOMPLETE_DRAGS)) {
  test(`${name} springs back and starts nothing`, async ({ page }) => {
    const { thumb, travel } = await measureSwipeBar(page, 'start-bar');
    const barLeft = (await page.getByTestId('start-bar').boundingBox()).x;
    const offsets = path.map(([x, y]) => ({ x: x * travel, y: y * travel }));
    await holdDrag(page, { x: thumb.x + startFraction * travel, y: thumb.y }, ...offsets);
    await page.mouse.up();
    await page.waitForTimeout(SPRING_SETTLE_MS);
    await expect(page.getByRole('timer')).toHaveCount(0);
    await expect.poll(() => getThumbLeft(page)).toBeCloseTo(barLeft, 0);
  });
}
