// Renders art/units/*.svg as the images that the app tints.
import { chromium } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { chromiumPath } from './tools.mjs';

/** Three times their largest size in the app. */
const viewport = { width: 120, height: 75 };

const browser = await chromium.launch({ executablePath: chromiumPath() });
const page = await browser.newPage({ viewport });
for (const file of readdirSync('art/units')) {
  await page.setContent(`<body style="margin: 0">${readFileSync(`art/units/${file}`)}</body>`);
  await page.screenshot({
    path: `src/components/silhouettes/${file.replace('.svg', '.png')}`,
    omitBackground: true,
  });
}
await browser.close();
