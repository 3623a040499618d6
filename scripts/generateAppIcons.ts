import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { findChromium } from '../dev/harness/chromium';
import { runCommand } from '../server/cli/runCommand';

// Android draws the logo from a vector resource, so only iOS needs bitmaps.
const ASSET_DIRECTORY = 'ios/Homeroam/Images.xcassets';

runCommand(async () => {
  const logo = readFileSync('src/assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  // iOS rounds the corners itself and refuses an icon with transparency.
  await page.setContent(`<body style="margin:0;background:#1344FF">${logo}`);
  await page.screenshot({ path: `${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png` });

  await page.setViewportSize({ width: 360, height: 360 });
  await page.setContent(`<body style="margin:0">${logo}`);
  await page.screenshot({
    path: `${ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@3x.png`,
    omitBackground: true,
  });
  await browser.close();
});
