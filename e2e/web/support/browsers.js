// Opens browsers on the built client. Importing it fails any test of the file that logs a console
// error, requests a host beyond loopback, or ends on a page with a serious axe finding.

import { launchChromium } from '../../../dev/browser';
import { LOOPBACK_HOST } from '../../../dev/emulators/addresses';
import { serveWebClient } from '../../../dev/web/hosting';
import { CONTEXT_OPTIONS, signIn, waitForSync } from '../../../dev/web/webSession';

const STEP_TIMEOUT_MS = 45_000;
// Chromium itself logs this for each request made while a test has the network off.
const OFFLINE_MESSAGE = 'Failed to load resource: net::ERR_INTERNET_DISCONNECTED';

const violations = [];
let browser;
let server;

function recordViolations(context) {
  context.on('weberror', (webError) => violations.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && message.text() !== OFFLINE_MESSAGE)
      violations.push(`${message.text()} (${message.location().url})`);
  });
  context.on('request', (request) => {
    const { protocol, hostname, href } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== LOOPBACK_HOST)
      violations.push(`Request beyond loopback: ${href}`);
  });
}

beforeAll(async () => {
  [browser, server] = await Promise.all([launchChromium(), serveWebClient()]);
});

afterEach(async () => {
  if (violations.length > 0) throw new Error(violations.splice(0).join('\n'));
  await assertPagesAccessible();
});

afterAll(async () => {
  await browser.close();
  await server.closeServer();
});

async function assertPagesAccessible() {
  for (const page of browser.contexts().flatMap((context) => context.pages()))
    await expect(page).toBeAccessible();
}

/** Opens `path` in a new tab of the browser `context`. */
export async function openTab(context, path = '/') {
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

/** Opens `path` in a browser with empty storage, and resolves to its page. */
export async function openBrowser(path) {
  const context = await browser.newContext({ ...CONTEXT_OPTIONS, baseURL: server.url });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  recordViolations(context);
  return openTab(context, path);
}

/** Like `openBrowser`, then signs in as `account` and waits for its only wedding. */
export async function openWedding(account, path) {
  const page = await openBrowser(path);
  await signIn(page, account.email);
  await waitForSync(page);
  return page;
}

/** Closes every browser that is open. */
export function closeBrowsers() {
  return Promise.all(browser.contexts().map((context) => context.close()));
}
