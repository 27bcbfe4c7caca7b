// Renders the PNG icons in assets/ from assets/logo.svg. Usage: node scripts/renderIcons.js
const { readFileSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const { findChromium } = require('./findChromium');

const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.66, background: '#1E2A38' },
  // Android masks everything outside the central 61% circle of an adaptive icon.
  { fileName: 'icon-foreground.png', sizePx: 1024, logoScale: 0.44 },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    logoScale: 0.9,
    filter: 'brightness(0) invert(1)',
  },
];

async function main() {
  const logoSvg = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, sizePx, logoScale, background = 'none', filter = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <div style="display:grid;width:${logoScale * 100}%;filter:${filter}">${logoSvg}</div>
      </body>`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

main();
