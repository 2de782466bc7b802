// `npm run dev`: the emulators, a seeded workspace, and Metro for the web client and the phone app.
// Arguments are passed to the phone app's `expo start`.

import { printMessage } from '../emulators/mailSink';
import { runWithEmulators } from '../emulators/runWithEmulators';
import { TEST_LOGINS } from '../testLogins';
import { runCommand } from './runCommand';
import { seedSampleWorkspace } from './seedSampleWorkspace';

const WEB_PORT = process.env.WEB_PORT ?? '8082';
const WEB_COMMAND = ['expo', 'start', 'dev/web', '--port', WEB_PORT, '--localhost'];
const PHONE_COMMAND = ['expo', 'start', 'dev', '--dev-client', ...process.argv.slice(2)];

function printInstructions() {
  console.log(
    `\nWeb client: http://localhost:${WEB_PORT} (the first load takes a minute to bundle)`,
  );
  console.log('Sign in with one of these addresses. The code is printed in this terminal.');
  for (const { role, email } of TEST_LOGINS) console.log(`  ${role.padEnd(8)}${email}`);
  console.log();
}

async function runApp(interruptSignal) {
  await seedSampleWorkspace();
  printInstructions();

  // When either server exits, the other is stopped. Only the phone's reads this terminal's keys.
  const exitController = new AbortController();
  const signal = AbortSignal.any([interruptSignal, exitController.signal]);
  const servers = [
    runCommand(WEB_COMMAND, signal, { stdio: ['ignore', 'ignore', 'inherit'] }),
    runCommand(PHONE_COMMAND, signal),
  ];
  try {
    return await Promise.race(servers);
  } finally {
    exitController.abort();
    await Promise.allSettled(servers);
  }
}

runWithEmulators(runApp, { onMessage: printMessage });
