// Steps that the report, activity and trash tests share.

import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { prepareFamily } from '../../dev/gallery/familyServices';
import { launchApp, pressButton, pressTab } from './phoneDriver';

/** Opens `name` from the More tab of a family wedding; `familyOptions` are those of `prepareFamily`. */
export async function openAsMember(builder, name, familyOptions) {
  const services = createFakeServices();
  await prepareFamily(familyOptions)(services, builder);
  await launchApp({ services });
  await pressTab('More');
  await pressButton(name);
  return services;
}

/** Shares the open report as `formatName`, and resolves to the one item that `sharedItems` then holds. */
export async function shareOpenReport(formatName, sharedItems) {
  await pressButton(`Share as ${formatName}`);
  await waitFor(() => expect(sharedItems).toHaveLength(1));
  return sharedItems[0];
}
