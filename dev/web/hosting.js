// Serves the built development entry with the rewrites and headers of Firebase Hosting.

import { cpSync } from 'node:fs';
import firebaseConfig from '../../firebase.json';
import { serveDirectory } from '../browser';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulators/addresses';

const OUTPUT_DIRECTORY = 'dev/web/dist';
const EMULATOR_ORIGINS = Object.values(EMULATOR_PORTS)
  .map((port) => `http://${EMULATOR_HOST}:${port}`)
  .join(' ');

function allowEmulatorOrigins({ key, value }) {
  return { key, value: value.replace('connect-src', `connect-src ${EMULATOR_ORIGINS}`) };
}

/** Serves the output of `npm run build:web:emulators`. Resolves to `{ url, closeServer }`. */
export function serveWebClient() {
  // Expo copies only the public directory of the project that it exports.
  cpSync('web/public', OUTPUT_DIRECTORY, { recursive: true });
  const { rewrites, headers: headerRules } = firebaseConfig.hosting;
  return serveDirectory({
    public: OUTPUT_DIRECTORY,
    rewrites,
    headers: headerRules.map((rule) => ({
      ...rule,
      headers: rule.headers.map(allowEmulatorOrigins),
    })),
  });
}
