import { expect, test } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { createI18n } from '@/lib/runtime/i18n';
import { openScenario } from '@/scripts/app-driver';

import { SCREEN_STATES } from './screen-states';

const ANIMATION_SETTLE_MS = 800;
/** Latin words that the Chinese interface and its sample data contain. */
const LATIN_WORDS_IN_CHINESE = /CarPlay|BYD Audio|NIO ET5/g;

/** Approximates a larger system text size, which react-native-web ignores. Runs in the page. */
function scaleText(fontScale) {
  for (const element of document.querySelectorAll('[data-testid=app] :is([dir=auto], input)')) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    // Display sizes and icons do not scale on a phone either.
    if (parseFloat(fontSize) > 18 || fontFamily.includes('ionicons')) continue;
    const scale = parseFloat(fontSize) <= 11 ? 1.2 : fontScale;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Lists controls that lack a label or a full-size target, and text past an edge. Runs in the page. */
function listLayoutDefects(minTouchSize) {
  const app = document.querySelector('[data-testid=app]');
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const controlSelector =
    'input, select, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]';
  const defects = [];
  for (const control of [...app.querySelectorAll(controlSelector)].filter(isShown)) {
    const label = control.getAttribute('aria-label');
    const { width, height } = control.getBoundingClientRect();
    if (!label) defects.push(`No label: ${control.outerHTML.slice(0, 120)}`);
    if (Math.min(width, height) < minTouchSize - 0.5)
      defects.push(`${width} x ${height}: ${label}`);
  }
  for (const text of [...app.querySelectorAll('[dir=auto]')].filter(isShown)) {
    if (text.getBoundingClientRect().right > innerWidth)
      defects.push(`Overflow: ${text.textContent}`);
  }
  return defects;
}

for (const [name, [scenario, ...steps]] of Object.entries(SCREEN_STATES)) {
  test(`${name} has no layout defect`, async ({ page, locale }, { project }) => {
    const { t } = createI18n(locale === 'zh-CN' ? 'zh-Hans' : 'en');
    const app = page.getByTestId('app');
    await openScenario(page, scenario);
    for (const step of steps) await step(page, t);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    if (project.metadata.fontScale > 1) {
      await page.evaluate(scaleText, project.metadata.fontScale);
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
    }

    const path = `screenshots/${project.metadata.outputName}/${name}.png`;
    await page.screenshot({ path, clip: await app.boundingBox() });

    const defects = await page.evaluate(listLayoutDefects, MIN_TOUCH_SIZE);
    if (locale === 'zh-CN') {
      const text = (await app.innerText()).replace(LATIN_WORDS_IN_CHINESE, '');
      defects.push(...(text.match(/[A-Za-z]{3,}/g) ?? []).map((word) => `Untranslated: ${word}`));
    }
    expect(defects).toEqual([]);
  });
}
