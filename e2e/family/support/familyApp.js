// The rendered app on a phone that is connected to the emulators.

import { cleanupAsync, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/fakeBilling';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { storeSettings } from '../../../dev/storedSettings';
import { createFirestoreMediaStore } from '../../../src/services/media/firestoreMediaStore';
import {
  launchApp,
  pressButton,
  pressRadio,
  runAndSettle,
  typeText,
} from '../../support/phoneDriver';
import { readSignInCode } from './mailbox';
import SimulatedNetwork from './SimulatedNetwork';

let runningPhone = null;

/** Returns `{ network, services }` of a phone whose app has not started. */
export function createPhone(serviceOverrides) {
  return {
    network: new SimulatedNetwork(),
    services: createFakeServices(),
    serviceOverrides,
  };
}

function connectPhone(phone) {
  const { network, services, serviceOverrides } = phone;
  services.cloud = network.createCloud();
  Object.assign(services, {
    connectivity: network.connectivity,
    billing: createFakeBilling(services),
    mediaStore: createFirestoreMediaStore(services),
    ...serviceOverrides,
  });
  runningPhone = phone;
}

/** Starts the app on `phone`, with the local wedding of `builder` when given. */
export async function launchPhone({ phone = createPhone(), builder } = {}) {
  connectPhone(phone);
  await launchApp({ builder, services: phone.services });
  return phone;
}

/** Closes the running app and its connections. */
export async function closePhone() {
  if (!runningPhone) return;
  await cleanupAsync();
  await runAndSettle(() => {});
  await runningPhone.network.terminateCloud();
  runningPhone = null;
}

/** Closes the app and starts it again on `phone`. */
export async function restartPhone(phone) {
  await closePhone();
  await launchPhone({ phone });
}

/** Resolves once the dashboard's sync indicator reads `label`. */
export function findSyncButton(label) {
  return screen.findByLabelText(`Sync: ${label}`);
}

/** Starts the app signed in as `account`, on the synced dashboard of `family`. */
export async function launchFamilyApp({ workspaceId }, account, phone = createPhone()) {
  connectPhone(phone);
  const { services } = phone;
  await storeSettings(services, {
    account: await services.cloud.signIn(account.token),
    activeWedding: { userId: account.userId, workspaceId },
  });
  await launchApp({ services });
  await findSyncButton('Up to date');
  return phone;
}

/** On the sign-in screen, asks for a code for `email`. Resolves to the e-mailed code. */
export async function requestCode(email) {
  await typeText('E-mail address', email);
  await pressButton('Send code');
  await screen.findByText('Check your e-mail');
  return readSignInCode(email);
}

/** On the sign-in screen, signs in with the code that is e-mailed to `email`. */
export async function signInByCode(email) {
  await typeText('6-digit code', await requestCode(email));
}

/** From the dashboard, submits an expense of `amountText` under Clothes. */
export async function addExpense(amountText) {
  await pressButton('Add expense');
  await typeText('Amount', amountText);
  await pressRadio('Clothes');
  await pressButton('Save expense');
}

/** On the invitation form, invites `email` as a new person called `name`. */
export async function submitInvitation(email, name) {
  await typeText('E-mail address', email);
  await typeText('Name', name);
  await pressButton('Send invitation');
}

/** Takes `phone` offline, and from the dashboard queues an expense of ₹7,000. */
export async function queueOfflineExpense({ network }) {
  await network.setOnline(false);
  await addExpense('7000');
  await findSyncButton('Offline · 1 waiting');
}
