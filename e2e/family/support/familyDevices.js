// A family with a device for its Admin and one for its Editor.

import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { startDevice } from './TestDevice';
import { createFamily } from './workspaces';

/** Uploads the builder `wedding`, and returns `{ family, admin, editor }` with both devices synced. */
export async function startFamilyDevices(wedding = createWeddingBuilder()) {
  const family = await createFamily({ wedding, roles: ['editor'] });
  const [admin, editor] = await Promise.all(
    [family.admin, family.editor].map((account) => startDevice(family, account)),
  );
  return { family, admin, editor };
}

/** Returns the rejection code of each operation under the device's "Not saved". */
export function listRejectionCodes(device) {
  return device.workspace.rejectedOperations.map(({ rejection }) => rejection.code);
}
