import { expect, test } from '@playwright/test';

import { getCenter, holdDrag, openScenario, swipeBar } from '@/scripts/app-driver';

const DRAG_START_DELAY_MS = 300;

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const typeText = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

async function dragBy(page, locator, offset) {
  await holdDrag(page, await getCenter(locator), offset);
  await page.mouse.up();
}

async function dragRuleToTop(page, ruleName) {
  const start = await getCenter(page.getByLabel(`Reorder ${ruleName}`));
  const top = await getCenter(page.getByLabel(/^Reorder/).first());
  await holdDrag(page, start);
  await page.waitForTimeout(DRAG_START_DELAY_MS);
  await page.mouse.move(top.x, top.y - 20, { steps: 30 });
  await page.waitForTimeout(DRAG_START_DELAY_MS);
  await page.mouse.up();
}

async function pressPanelButton(page, groupName, name) {
  await page
    .getByRole('group', { name: groupName })
    .getByRole('button', { name, exact: true })
    .click();
}

test('a driver creates a rule and a zone, drags the rule, parks and deletes the record', async ({
  page,
}) => {
  await openScenario(page, 'sample');
  await openTab(page, 'Rules');
  await pressButton(page, 'Add rule');
  await typeText(page, 'Name', 'Gym');
  await typeText(page, 'Per hour', '7');
  await pressButton(page, 'Add zone');
  await dragBy(page, page.getByTestId('marker-radius-0'), { x: 40, y: 0 });
  await expect(page.getByText(/^(19|20)\d m$/)).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Gym, \d+ m/ })).toBeVisible();
  await pressButton(page, 'Save');

  await dragRuleToTop(page, 'Gym');
  await expect(page.getByRole('button', { name: /^Gym, 1 zone/ })).toHaveText(/^1Gym/);

  await openTab(page, 'Ticket');
  await expect(page.getByText("You're in Gym")).toBeVisible();
  await swipeBar(page, 'start-bar');
  await swipeBar(page, 'end-bar');
  await pressButton(page, 'Done');

  await openTab(page, 'History');
  const row = page.getByRole('button', { name: /^Gym,.*¥7\.00$/ });
  await dragBy(page, row, { x: -120, y: 0 });
  await page.getByLabel('Delete').first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(row).toHaveCount(0);
});

test('a tap on the map moves the center of a zone', async ({ page }) => {
  await openScenario(page, 'no-gps');
  await openTab(page, 'Rules');
  await pressButton(page, /^Office/);
  await pressButton(page, 'Add zone');
  await page.getByTestId('map').click({ position: { x: 100, y: 200 } });
  await expect(page.getByTestId('marker-center')).toBeVisible();
});

test('a note can be typed and saved in its sheet', async ({ page }) => {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await openScenario(page, 'paid-time');
  await pressButton(page, /^Edit note/);
  await typeText(page, 'Floor or bay', '地下三层');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Edit note: 地下三层' })).toBeVisible();
  expect(pageErrors).toEqual([]);
});

test('a sheet that is dragged down can be opened again', async ({ page }) => {
  await openScenario(page, 'sample');
  await pressButton(page, 'Change rule');
  const title = page.getByRole('heading', { name: 'Choose a rule' });
  await title.hover();
  await dragBy(page, title, { x: 0, y: 420 });
  await expect(title).toHaveCount(0);
  await pressButton(page, 'Change rule');
  await expect(title).toBeInViewport();
});

test('the ticket survives a reload of the development entry', async ({ page }) => {
  await page.goto('/');
  await page.getByText("You're in Mall P2").waitFor();
  await swipeBar(page, 'start-bar');
  await page.getByRole('timer').waitFor();
  await page.reload();
  await expect(page.getByRole('timer')).toBeVisible();
});

test('advancing the clock in the control panel delivers a reminder banner', async ({ page }) => {
  await openScenario(page, 'free-period');
  await pressButton(page, 'Simulator controls');
  await pressPanelButton(page, 'Clock', '+20 min');
  await expect(page.getByRole('button', { name: /Free parking ends at 14:49/ })).toBeVisible();
  await expect(page.getByLabel('Estimated fee, ¥5.00')).toBeVisible();
});
