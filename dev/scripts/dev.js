// `npm run dev`: the emulators, a seeded workspace and Metro. Arguments are passed to `expo start`.

import { printMessage } from '../emulators/mailSink';
import { runWithEmulators } from '../emulators/runWithEmulators';
import { TEST_LOGINS } from '../testLogins';
import { runCommand } from './runCommand';
import { seedSampleWorkspace } from './seedSampleWorkspace';

async function runApp(signal) {
  await seedSampleWorkspace();
  console.log('\nSign in with one of these addresses. The code is printed in this terminal.');
  for (const { role, email } of TEST_LOGINS) console.log(`  ${role.padEnd(8)}${email}`);
  console.log();
  return runCommand(['expo', 'start', 'dev', '--dev-client', ...process.argv.slice(2)], signal);
}

runWithEmulators(runApp, { onMessage: printMessage });
