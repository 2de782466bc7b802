// Steps that the tests of every area share.

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { prepareFamily } from '../../dev/gallery/familyServices';
import { launchApp, pressButton, pressTab } from './phoneDriver';

/** Opens the row or card `name` of the More tab. */
export async function openFromMore(name) {
  await pressTab('More');
  await pressButton(name);
}

/** Starts the app and opens `name` from the More tab. Resolves to the services. */
export async function launchAndOpen(builder, name) {
  const services = await launchApp({ builder });
  await openFromMore(name);
  return services;
}

/** Starts the app in a family wedding with the options of `prepareFamily`. Resolves to the services. */
export async function launchAsMember(builder, familyOptions, services = createFakeServices()) {
  await prepareFamily(familyOptions)(services, builder);
  return launchApp({ services });
}

/** Trashes the record whose detail screen is open, and confirms. */
export async function trashOpenRecord() {
  await pressButton('Move to trash');
  await pressButton('Move to trash');
}
