import type { Locator, Page } from '@playwright/test';

import type { ScenarioName } from '@/dev/scenarios';

const DRAG_STEP_COUNT = 12;

interface Point {
  x: number;
  y: number;
}

export async function openScenario(page: Page, name: ScenarioName): Promise<void> {
  await page.goto(`/?scenario=${name}`);
  await page.getByRole('heading').first().waitFor();
}

export async function getBox(locator: Locator): Promise<Point & { width: number; height: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses at `start` and moves through `offsets`, each relative to `start`. Does not release. */
export async function holdDrag(page: Page, start: Point, ...offsets: Point[]): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of offsets) {
    await page.mouse.move(start.x + x, start.y + y, { steps: DRAG_STEP_COUNT });
  }
}

/** Returns the center of a swipe bar's thumb at rest, and the distance that it can move. */
export async function measureSwipeBar(
  page: Page,
  testId: 'start-bar' | 'end-bar',
): Promise<{ thumb: Point; travel: number }> {
  const { x, y, width, height } = await getBox(page.getByTestId(testId));
  return { thumb: { x: x + height / 2, y: y + height / 2 }, travel: width - height };
}

/** Drags a swipe bar's thumb over `fraction` of its travel. Does not release. */
export async function holdSwipe(
  page: Page,
  testId: 'start-bar' | 'end-bar',
  fraction: number,
): Promise<void> {
  const { thumb, travel } = await measureSwipeBar(page, testId);
  await holdDrag(page, thumb, { x: travel * fraction, y: 0 });
}

export async function swipeBar(page: Page, testId: 'start-bar' | 'end-bar'): Promise<void> {
  await holdSwipe(page, testId, 1.05);
  await page.mouse.up();
}
