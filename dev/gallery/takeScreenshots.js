// Captures every gallery scene in Chromium. Usage: npm run screenshots -- [name prefix...] [options]

import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { launchChromium, serveDirectory } from '../browser';
import { performSteps, performTranslatedSteps, scaleText } from './sceneSteps';

const STEP_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 300_000;
const RENDER_SETTLE_MS = 350;
const NOTCHED_SCREEN_HEIGHT = 800;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', default: '390x844' },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    language: { type: 'string', default: 'en' },
    'text-scale': { type: 'string', default: '1' },
    extreme: { type: 'boolean', default: false },
    output: { type: 'string', default: 'screenshots' },
    // The address of a running `expo start dev/gallery`, which skips the export.
    url: { type: 'string' },
  },
});
const [width, height] = options.size.split('x').map(Number);

function serveGallery() {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', 'dist', 'dev/gallery'],
    { stdio: 'inherit' },
  );
  return serveDirectory({ public: 'dev/gallery/dist' });
}

async function openGalleryPage(browser, url) {
  const page = await browser.newPage({
    viewport: { width, height },
    reducedMotion: 'reduce',
    timezoneId: 'Asia/Kolkata',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`Page error: ${error.stack}`));
  page.on(
    'console',
    (message) => message.type() === 'error' && console.error(message.text().slice(0, 400)),
  );
  // A development server would otherwise reload the page whenever a file changes.
  await page.routeWebSocket(/.*/, () => {});
  const session = await page.context().newCDPSession(page);
  const insets = height >= NOTCHED_SCREEN_HEIGHT ? { top: 47, bottom: 34 } : { top: 20 };
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForFunction(() => window.toranGallery);
  return page;
}

async function captureScene(page, scene) {
  await page.setViewportSize({ width, height: scene.height ?? height });
  await page.evaluate((request) => window.toranGallery.showScene(request), {
    name: scene.name,
    hasExtremeValues: options.extreme,
    fontScale: Number(options['text-scale']),
  });
  await page.waitForTimeout(RENDER_SETTLE_MS);
  if (options.language === 'en') await performSteps(page, scene.steps);
  else await performTranslatedSteps(page, scene.steps, options.language);
  await page.mouse.move(0, 0);
  for (const [index, colorScheme] of options.theme.entries()) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_SETTLE_MS);
    if (index === 0 && options['text-scale'] !== '1') {
      await scaleText(page, Number(options['text-scale']));
      await page.waitForTimeout(RENDER_SETTLE_MS);
    }
    await page.screenshot({ path: `${options.output}/${scene.name}.${colorScheme}.png` });
  }
}

async function takeScreenshots() {
  const server = options.url ? null : await serveGallery();
  const browser = await launchChromium();
  const page = await openGalleryPage(browser, options.url ?? server.url);
  const scenes = await page.evaluate(() => window.toranGallery.listScenes());
  const isRequested = ({ name }) =>
    namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix));
  for (const scene of scenes.filter(isRequested)) {
    try {
      await captureScene(page, scene);
      console.log(scene.name);
    } catch (error) {
      console.error(`Scene ${scene.name} failed: ${error.message}`);
      await page.screenshot({ path: `${options.output}/${scene.name}.failed.png` });
      process.exitCode = 1;
    }
  }
  await browser.close();
  await server?.closeServer();
}

takeScreenshots();
