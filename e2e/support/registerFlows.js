// Steps that the gold, shopping and gift tests share.

import { launchApp, pressButton, pressTab } from './phoneDriver';

/** Starts the app and opens the register `name` from the More tab. Resolves to the services. */
export async function openRegister(builder, name) {
  const services = await launchApp({ builder });
  await pressTab('More');
  await pressButton(name);
  return services;
}
