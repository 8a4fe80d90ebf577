import type { Browser } from '@playwright/test';

const WASHER_PANEL_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600" style="position: fixed; inset: 0">
  <rect width="800" height="600" fill="#e4e7e8" />
  <rect width="800" height="230" fill="#f7f8f8" />
  <circle cx="190" cy="115" r="62" fill="#cfd4d6" stroke="#9aa3a6" stroke-width="6" />
  <rect x="185" y="60" width="10" height="40" rx="5" fill="#505a5d" />
  <rect x="370" y="50" width="330" height="130" rx="14" fill="#171c1e" />
  <text x="535" y="150" text-anchor="middle" font-family="monospace" font-size="100" fill="#ff6a4d">F11</text>
  <circle cx="400" cy="610" r="290" fill="#2b3437" stroke="#b7bec1" stroke-width="56" />
</svg>`;

/** Draws a JPEG of a washer that shows an error code. */
export async function drawSamplePhoto(browser: Browser): Promise<Buffer<ArrayBuffer>> {
  const page = await browser.newPage({ viewport: { width: 800, height: 600 }, deviceScaleFactor: 1 });
  await page.setContent(WASHER_PANEL_SVG);
  const photo = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return Buffer.from(photo);
}
