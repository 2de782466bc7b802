// Runs the Auth, Firestore and Functions emulators through the Firebase CLI.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import mapValues from 'lodash/mapValues';
import which from 'which';
import productionConfig from '../../firebase.json';
import { EMULATOR_HOST, EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './addresses';

// Holds the generated configuration and the logs.
const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');
export const EMULATOR_LOG_PATH = path.join(OUTPUT_DIRECTORY, 'emulators.log');

const PREREQUISITES = {
  java: 'Java 17 or later, which runs the Firestore emulator',
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
};

/** Throws an error that names each missing prerequisite. */
export function assertPrerequisites() {
  const lines = Object.entries(PREREQUISITES)
    .filter(([command]) => !which.sync(command, { nothrow: true }))
    .map(([command, description]) => `"${command}" is not on PATH. Install ${description}.`);
  if (lines.length > 0) {
    throw new Error([...lines, '"npm run dev:offline" runs free mode with Node alone.'].join('\n'));
  }
}

// The production rules with the development functions. The CLI needs an absolute path for a file
// outside the configuration's directory, so the configuration is generated.
function writeConfig() {
  const config = {
    firestore: { rules: path.resolve(__dirname, '../..', productionConfig.firestore.rules) },
    functions: { source: '../../functions', runtime: productionConfig.functions.runtime },
    emulators: {
      ...mapValues(EMULATOR_PORTS, (port) => ({ host: EMULATOR_HOST, port })),
      hub: { host: LOOPBACK_HOST },
      logging: { host: LOOPBACK_HOST },
      ui: { enabled: false },
    },
  };
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'firebase.json'), JSON.stringify(config, null, 2));
}

/** Starts the CLI. Returns `{ ready, stopCli }`: a promise, and the async function that stops it. */
export function startFirebaseCli() {
  writeConfig();
  const child = spawn(
    'firebase',
    ['emulators:start', '--only', Object.keys(EMULATOR_PORTS).join(), '--project', PROJECT_ID],
    {
      cwd: OUTPUT_DIRECTORY,
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        NO_UPDATE_NOTIFIER: '1',
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      // In its own process group the CLI gets one SIGINT, from `stopCli`. A second would abort its clean-up.
      detached: true,
    },
  );
  const log = createWriteStream(EMULATOR_LOG_PATH);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  const closed = once(child, 'close').then(() => once(log.end(), 'close'));

  const ready = new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('Failed to load function definition')) reject(new Error(line));
      if (line.includes('All emulators ready')) resolve();
    });
    closed.then(
      () => reject(new Error(`The emulators exited:\n${readFileSync(EMULATOR_LOG_PATH, 'utf8')}`)),
      reject,
    );
  });

  async function stopCli() {
    child.kill('SIGINT');
    await closed;
  }

  return { ready, stopCli };
}
