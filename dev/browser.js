// Starts Chromium and a loopback file server, for the gallery and the web tests.

import { once } from 'node:events';
import { createServer } from 'node:http';
import { chromium } from 'playwright-core';
import handleRequest from 'serve-handler';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the browser at CHROMIUM_PATH, or the first one on PATH. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/** Serves files on a free loopback port; `handlerConfig` is serve-handler's configuration. */
export async function serveDirectory(handlerConfig) {
  const server = createServer((request, response) =>
    handleRequest(request, response, handlerConfig),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async closeServer() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
