// Renders each SVG in mobile/assets/source to the PNG of the same name in mobile/assets.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './support/chromium';

const ASSET_DIRECTORY = path.join(__dirname, '../mobile/assets');
const SOURCE_DIRECTORY = path.join(ASSET_DIRECTORY, 'source');

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const fileName of await readdir(SOURCE_DIRECTORY)) {
    const name = path.basename(fileName, '.svg');
    const size = name === 'notification-icon' ? 96 : 1024;
    const svg = await readFile(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0">${svg}</body>`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
