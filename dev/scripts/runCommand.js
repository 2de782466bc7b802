// Runs a child process in this terminal.

import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs `command` until it exits or `signal` aborts, and returns its exit code. */
export async function runCommand(
  [command, ...commandArguments],
  signal,
  { stdio = 'inherit' } = {},
) {
  signal.throwIfAborted();
  const child = spawn(command, commandArguments, {
    stdio,
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
  });
  signal.addEventListener('abort', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
