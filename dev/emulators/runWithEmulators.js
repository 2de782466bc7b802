// Runs a task while the emulators, the functions bundler and the mail sink are up.

import { once } from 'node:events';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import { getBuildOptions } from '../../functions/esbuild.config';
import { MAILBOX_URL } from './addresses';
import { assertPrerequisites, EMULATOR_LOG_PATH, startFirebaseCli } from './firebaseCli';
import { startMailSink } from './mailSink';

const INTERRUPTED_EXIT_CODE = 130;

async function isAlreadyRunning() {
  try {
    const response = await fetch(MAILBOX_URL);
    return Array.isArray(await response.json());
  } catch {
    return false;
  }
}

// Each stop function is pushed onto `stopFunctions` as soon as there is something to stop.
async function startServices(stopFunctions, onMessage, signal) {
  assertPrerequisites();
  console.log(`Starting the Firebase emulators. Log: ${path.relative('', EMULATOR_LOG_PATH)}`);
  stopFunctions.push(await startMailSink(onMessage));

  const bundler = await createBuildContext(
    getBuildOptions(path.resolve(__dirname, '../functions'), 'index.js'),
  );
  stopFunctions.push(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();

  signal.throwIfAborted();
  const cli = startFirebaseCli();
  stopFunctions.push(cli.stopCli);
  await Promise.race([cli.ready, once(signal, 'abort')]);
  signal.throwIfAborted();
}

/**
 * Starts the services unless they are already running, awaits `runTask(signal)`, stops what it
 * started, and exits with the task's exit code. Ctrl-C aborts `signal`.
 *
 * @param options.onMessage Receives each e-mail as `{ to, subject, text }`.
 */
export async function runWithEmulators(runTask, { onMessage } = {}) {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort());
  const stopFunctions = [];
  try {
    if (await isAlreadyRunning()) console.log('Using the emulators that are already running.');
    else await startServices(stopFunctions, onMessage, controller.signal);
    process.exitCode = await runTask(controller.signal);
  } catch (error) {
    if (!controller.signal.aborted) console.error(error.message);
    process.exitCode = controller.signal.aborted ? INTERRUPTED_EXIT_CODE : 1;
  }
  for (const stopService of stopFunctions.reverse()) await stopService();
  // A task's Firebase connections would otherwise keep the process alive.
  process.exit();
}
