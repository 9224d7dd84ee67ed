// Renders every PNG in this directory from mark.svg. Run with `npx tsx assets/render-icons.ts`.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LAUNCH_OPTIONS } from '../test/e2e/support/chromium';

const ROUNDED_TILE = 'svg { border-radius: 22.5%; }';
// The outline separates the navy tile from a navy page.
const OUTLINED_TILE = `${ROUNDED_TILE} svg { outline: 1.4vw solid #2F4265; outline-offset: -1.4vw; }`;
// Android masks an adaptive icon down to a circle as small as 61% of its width.
const ADAPTIVE_LAYER =
  '#court { display: none; } #letter { scale: 0.7; transform-origin: center; }';

const ICONS = [
  { fileName: 'icon.png', size: 1024, css: '' },
  { fileName: 'adaptive-icon.png', size: 1024, css: ADAPTIVE_LAYER },
  {
    fileName: 'monochrome-icon.png',
    size: 1024,
    css: `${ADAPTIVE_LAYER} svg { filter: brightness(0); }`,
  },
  { fileName: 'splash-icon.png', size: 1024, css: OUTLINED_TILE },
  { fileName: 'mark.png', size: 216, css: OUTLINED_TILE },
  { fileName: 'favicon.png', size: 48, css: ROUNDED_TILE },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync(path.join(__dirname, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    for (const { fileName, size, css } of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<style>body { margin: 0; } svg { display: block; } ${css}</style>${svg}`,
      );
      await page.screenshot({ path: path.join(__dirname, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
