// The offline cache always holds a page together with its own script.

import { cacheOfflineFiles } from '../offlineFiles';

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({ font: {} }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: (uri) => ({ uri }) } }));
jest.mock('../../../assets/logo.png', () => '/logo.png');

const ORIGIN = 'http://localhost';
let textsByUrl;

beforeEach(() => {
  textsByUrl = new Map();
  const cache = {
    addAll: async (urls) => urls.forEach((url) => textsByUrl.set(url, '')),
    put: async (url, response) => textsByUrl.set(url, await response.text()),
    keys: async () => [...textsByUrl.keys()].map((url) => ({ url })),
    delete: async ({ url }) => textsByUrl.delete(url),
  };
  globalThis.window = { location: { origin: ORIGIN } };
  globalThis.caches = { open: async () => cache };
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: { serviceWorker: { register: async () => {} } },
  });
});

function buildPage(scriptPath) {
  return `<script src="${scriptPath}"></script>`;
}

function buildExpectedCache(scriptPath) {
  return new Map([
    [`${ORIGIN}/`, buildPage(scriptPath)],
    [ORIGIN + scriptPath, ''],
    [`${ORIGIN}/logo.png`, ''],
  ]);
}

function loadPage(runningScriptPaths, deployedScriptPath) {
  const elements = runningScriptPaths.map((path) => ({ getAttribute: () => path }));
  globalThis.document = { querySelectorAll: () => elements };
  globalThis.fetch = async () => new Response(buildPage(deployedScriptPath));
  return cacheOfflineFiles();
}

test('a new build replaces the cached files of the previous one', async () => {
  await loadPage(['/old.js'], '/old.js');

  await loadPage(['/new.js'], '/new.js');

  expect(textsByUrl).toEqual(buildExpectedCache('/new.js'));
});

test('a tab that runs an older build than the deployed one leaves the cache unchanged', async () => {
  await loadPage(['/old.js'], '/old.js');

  await loadPage(['/old.js'], '/new.js');

  expect(textsByUrl).toEqual(buildExpectedCache('/old.js'));
});

test("a browser extension's script is not cached", async () => {
  await loadPage(['/new.js', 'chrome-extension://id/content.js'], '/new.js');

  expect(textsByUrl).toEqual(buildExpectedCache('/new.js'));
});
