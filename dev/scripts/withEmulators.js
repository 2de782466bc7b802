// Starts the emulators, runs the command in the arguments and stops them. With no command, it
// prints each e-mail and runs until Ctrl-C.

import { once } from 'node:events';
import { printMessage } from '../emulators/mailSink';
import { runWithEmulators } from '../emulators/runWithEmulators';
import { runCommand } from './runCommand';

async function waitForInterrupt(signal) {
  console.log('The emulators are ready.');
  await once(signal, 'abort');
  return 0;
}

const command = process.argv.slice(2);
if (command.length > 0) runWithEmulators((signal) => runCommand(command, signal));
else runWithEmulators(waitForInterrupt, { onMessage: printMessage });
