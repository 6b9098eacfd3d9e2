// Renders the app, adaptive, splash and notification icons from the ticket stub artwork.
import { chromium } from '@playwright/test';

import { STUB_ARTWORK } from '@/constants/stub-artwork';
import { FIXED_COLORS, GRADIENTS, LIGHT_COLORS } from '@/constants/theme';

import { findChromium } from './chromium';

const { viewBox, rotation, headPath, footPath, letterPath, linesPath, lineWidth } = STUB_ARTWORK;
const PAPER = FIXED_COLORS.stubPaper;

function drawStub(head: string, letter: string, foot: string, lines: string): string {
  return `<g transform="${rotation}">
    <path d="${headPath}" fill="${head}"/><path d="${footPath}" fill="${foot}"/>
    <path d="${letterPath}" fill="${letter}" fill-rule="evenodd"/>
    <path d="${linesPath}" stroke="${lines}" stroke-width="${lineWidth}" stroke-linecap="round"/>
  </g>`;
}

const STUB_ON_GREEN = drawStub(PAPER, GRADIENTS.free[0], LIGHT_COLORS.accent, GRADIENTS.free[0]);
const STUB_ON_PAGE = drawStub(LIGHT_COLORS.primary, PAPER, LIGHT_COLORS.accent, PAPER);
// Android uses only the alpha channel of its monochrome and notification icons.
const STUB_SILHOUETTE = `<mask id="stub">${drawStub('white', 'black', 'white', 'black')}</mask>
  <rect width="100%" height="100%" fill="white" mask="url(#stub)"/>`;
const GRADIENT = `linear-gradient(135deg, ${GRADIENTS.free.join(', ')})`;

const ICONS = [
  { name: 'icon', size: 1024, scale: 0.84, artwork: STUB_ON_GREEN, background: GRADIENT },
  { name: 'adaptive-icon', size: 1024, scale: 0.56, artwork: STUB_ON_GREEN },
  { name: 'monochrome-icon', size: 1024, scale: 0.56, artwork: STUB_SILHOUETTE },
  { name: 'splash-icon', size: 600, scale: 0.8, artwork: STUB_ON_PAGE },
  { name: 'notification-icon', size: 96, scale: 1, artwork: STUB_SILHOUETTE },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, scale, artwork, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0; height: 100vh; display: grid; place-items: center;
      background: ${background ?? 'none'}"><svg viewBox="${viewBox}" width="${size * scale}">${artwork}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !background });
  }
  await browser.close();
}

void generateIcons();
