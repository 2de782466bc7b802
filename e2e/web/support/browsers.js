// Opens browsers on the built client. Importing it fails any test of the file that logs a console
// error, requests a host beyond loopback, or ends on a page with a serious axe finding.

import { launchChromium } from '../../../dev/browser';
import { LOOPBACK_HOST } from '../../../dev/emulators/addresses';
import { serveWebClient } from '../../../dev/web/hosting';
import { CONTEXT_OPTIONS, signIn, waitForSync } from '../../../dev/web/webSession';

const STEP_TIMEOUT_MS = 30_000;
// Chromium itself logs these while a test has the network off. The second is Firestore's
// connectivity probe, which the Content-Security-Policy blocks before it is sent.
const OFFLINE_MESSAGES = [
  /^Failed to load resource: net::ERR_INTERNET_DISCONNECTED$/,
  /cleardot\.gif.* violates the following Content Security Policy directive/,
];

const violations = [];
let browser;
let server;

function recordConsoleError(message) {
  if (
    message.type() === 'error' &&
    !OFFLINE_MESSAGES.some((pattern) => pattern.test(message.text()))
  )
    violations.push(`${message.text()} (${message.location().url})`);
}

function recordExternalRequest(request) {
  const { protocol, hostname, href } = new URL(request.url());
  const isExternal = protocol.startsWith('http') && hostname !== LOOPBACK_HOST;
  // A request that the policy blocks is reported as a console error.
  if (isExternal && request.failure()?.errorText !== 'csp')
    violations.push(`Request beyond loopback: ${href}`);
}

function recordViolations(context) {
  context.on('weberror', (webError) => violations.push(webError.error().stack));
  context.on('console', recordConsoleError);
  context.on('response', (response) => recordExternalRequest(response.request()));
  context.on('requestfailed', recordExternalRequest);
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
