// Draws the app's icons. Run it after a change: node mobile/assets/draw.mjs
import path from 'node:path';
import { chromium } from 'playwright-core';

const BLUE = '#1A73E8';

// A steaming bowl inside a scanner's corners, on a grid of 100.
const MARK = `
  <g fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round" stroke-linejoin="round">
    <path d="M4 24V14A10 10 0 0 1 14 4h10M76 4h10a10 10 0 0 1 10 10v10M96 76v10a10 10 0 0 1-10 10H76M24 96H14A10 10 0 0 1 4 86V76"/>
    <path stroke-width="5" d="M36 39c-5-6 5-9 0-15M50 39c-5-6 5-9 0-15M64 39c-5-6 5-9 0-15"/>
    <path fill="#fff" stroke-width="4" d="M21 50h58c0 11-7 20-18 24v4H39v-4c-11-4-18-13-18-24z"/>
  </g>`;

// `share` is the mark's part of the width. Android crops an adaptive icon to its middle.
const PICTURES = [
  { file: 'icon.png', size: 1024, share: 0.64, radius: 0 },
  { file: 'logo.png', size: 192, share: 0.66, radius: 22 },
  { file: 'mark.png', size: 1024, share: 0.44 },
  { file: 'notification.png', size: 96, share: 0.9 },
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH,
});
for (const { file, size, share, radius } of PICTURES) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  const ground =
    radius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;
  const margin = 50 * (1 - share);
  await page.setContent(`<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    ${ground}<g transform="translate(${margin} ${margin}) scale(${share})">${MARK}</g>
  </svg>`);
  // The App Store refuses an icon with transparency.
  await page.screenshot({
    path: path.join(import.meta.dirname, file),
    omitBackground: radius !== 0,
  });
}
await browser.close();
