import { chromium, type Browser } from '@playwright/test';
import { mkdirSync, rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { findChromium } from '../dev/harness/chromium';
import { buildPreview, serveBuiltPreview } from '../dev/preview/previewServer';
import { openStoriesPage, showStory } from '../dev/storybook/storyPage';
import { runCommand } from '../server/cli/runCommand';

// Usage: npm run screenshots -- [story id pattern] [--variants light,dark,narrow,largeText]

const OUTPUT_DIRECTORY = 'build/screenshots';
const SCREENSHOTS_PER_SHEET = 5;

const VARIANTS = [
  { name: 'light', width: 390, colorScheme: 'light', textScale: 1 },
  { name: 'dark', width: 390, colorScheme: 'dark', textScale: 1 },
  { name: 'narrow', width: 320, colorScheme: 'light', textScale: 1 },
  { name: 'largeText', width: 390, colorScheme: 'light', textScale: 2 },
] as const;

interface Screenshot {
  storyId: string;
  image: Buffer;
}

/** Runs in the page. A browser has no system text size, so this scales text as it appears. */
function scaleText(textScale: number): void {
  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * textScale}px`;
        element.style.lineHeight =
          lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * textScale}px`;
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}

async function captureVariant(
  browser: Browser,
  previewUrl: string,
  variant: (typeof VARIANTS)[number],
  pattern: RegExp,
): Promise<Screenshot[]> {
  const page = await browser.newPage({
    viewport: { width: variant.width, height: 844 },
    colorScheme: variant.colorScheme,
    reducedMotion: 'reduce',
  });
  page.on('pageerror', error => {
    console.error(error);
    process.exitCode = 1;
  });
  const storyIds = await openStoriesPage(page, previewUrl);
  await page.evaluate(scaleText, variant.textScale);
  const screenshots: Screenshot[] = [];
  for (const storyId of storyIds.filter(id => pattern.test(id))) {
    await showStory(page, storyId);
    const path = `${OUTPUT_DIRECTORY}/${variant.name}/${storyId.replace(/\W+/g, '-')}.png`;
    screenshots.push({ storyId, image: await page.screenshot({ path }) });
  }
  await page.close();
  return screenshots;
}

async function writeContactSheets(
  browser: Browser,
  variantName: string,
  screenshots: Screenshot[],
): Promise<void> {
  const page = await browser.newPage({ viewport: { width: 100, height: 100 } });
  for (let index = 0; index < screenshots.length; index += SCREENSHOTS_PER_SHEET) {
    const figures = screenshots
      .slice(index, index + SCREENSHOTS_PER_SHEET)
      .map(
        ({ storyId, image }) =>
          `<div>${storyId}<br><img src="data:image/png;base64,${image.toString('base64')}"></div>`,
      );
    await page.setContent(
      `<body style="display:flex;gap:8px;background:#9aa3b2;font:15px sans-serif">${figures.join('')}`,
    );
    const path = `${OUTPUT_DIRECTORY}/${variantName}-${index / SCREENSHOTS_PER_SHEET + 1}.png`;
    await page.screenshot({ path, fullPage: true });
    console.log(path);
  }
  await page.close();
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: 'string' } },
  });
  const pattern = new RegExp(positionals[0] ?? '', 'i');
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await buildPreview();
  const preview = await serveBuiltPreview();
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const variant of VARIANTS.filter(
    ({ name }) => values.variants?.split(',').includes(name) ?? true,
  )) {
    await writeContactSheets(
      browser,
      variant.name,
      await captureVariant(browser, preview.url, variant, pattern),
    );
  }
  await browser.close();
  await preview.close();
});
