// Takes a screenshot of every page of the web client, with the sample wedding.
// Usage: npm run screenshots:web -- [name prefix...] [--width 1440] [--theme dark] [--language hi]

import { parseArgs } from 'node:util';
import { createFamily } from '../../e2e/family/support/workspaces';
import { launchChromium } from '../browser';
import { runWithEmulators } from '../emulators/runWithEmulators';
import { buildSampleWedding } from '../sampleWedding';
import { serveWebClient } from './hosting';
import { listScenes } from './screenshotScenes';
import {
  CONTEXT_OPTIONS,
  getByRole,
  openSection,
  pressButton,
  showPath,
  signIn,
  waitForSync,
} from './webSession';

const RENDER_SETTLE_MS = 300;
const LOADING_TEXT = /…$/;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true, default: ['1440', '1024', '390'] },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    language: { type: 'string', default: 'en' },
    output: { type: 'string', default: 'screenshots/web' },
  },
});

function isRequested(name) {
  return namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix));
}

async function captureVariants(page, name) {
  if (!isRequested(name)) return;
  await page.mouse.move(0, 0);
  for (const colorScheme of options.theme) {
    await page.emulateMedia({ colorScheme });
    for (const width of options.width) {
      await page.setViewportSize({ ...CONTEXT_OPTIONS.viewport, width: Number(width) });
      await page.waitForTimeout(RENDER_SETTLE_MS);
      await page.screenshot({ path: `${options.output}/${name}.${width}.${colorScheme}.png` });
    }
  }
  await page.setViewportSize(CONTEXT_OPTIONS.viewport);
  console.log(name);
}

async function captureScenes(context) {
  const wedding = buildSampleWedding();
  const { admin } = await createFamily({ wedding });
  const page = await context.newPage();
  page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
  await page.goto('/');
  await getByRole(page, 'button', 'Send code').waitFor();
  await captureVariants(page, 'sign-in');
  await signIn(page, admin.email);
  await waitForSync(page);
  if (options.language === 'hi') {
    await openSection(page, 'Settings');
    await pressButton(page, /^Language/);
    await getByRole(page, 'radio', 'हिन्दी').click();
    await page.locator('html[lang=hi]').waitFor();
  }

  for (const { name, path } of listScenes(wedding.records)) {
    if (!isRequested(name)) continue;
    await showPath(page, path);
    await page.getByRole('heading').first().waitFor();
    await page.getByText(LOADING_TEXT).first().waitFor({ state: 'hidden' });
    await captureVariants(page, name);
  }

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await secondTab.getByRole('heading').waitFor();
  await captureVariants(secondTab, 'second-tab');
}

async function takeScreenshots() {
  const { url } = await serveWebClient();
  const browser = await launchChromium();
  await captureScenes(await browser.newContext({ ...CONTEXT_OPTIONS, baseURL: url }));
  await browser.close();
  return 0;
}

runWithEmulators(takeScreenshots);
