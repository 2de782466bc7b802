// Free mode over the production cloud services, in a build that has a Firebase configuration.

import { screen } from '@testing-library/react-native';
import { initializeApp } from 'firebase/app';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { buildSamplePhoto } from '../../dev/sampleFiles';
import { createCloudServices } from '../../src/platform/cloudServices';
import { changeAppState } from '../support/appState';
import {
  launchApp,
  pressButton,
  pressRadio,
  pressTab,
  restartApp,
  typeText,
} from '../support/phoneDriver';
import { shareOpenReport } from '../support/reportFlows';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => {} }) }));
jest.mock('../../src/config/firebaseConfig', () => ({
  readFirebaseConfig: () => ({ apiKey: 'key', projectId: 'demo-free-mode', appId: 'app' }),
}));
// Every other SDK call needs the app that `initializeApp` returns.
jest.mock('firebase/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/functions', () => ({}));

const NETWORK_GLOBAL_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const networkSpy = jest.fn();

function launchWithCloudServices() {
  const services = createFakeServices();
  return launchApp({ services: { ...services, ...createCloudServices(services) } });
}

async function runFreeModeFlow() {
  const services = await launchWithCloudServices();
  await pressButton('Start on this device');
  await typeText('Wedding name', 'Riya & Kabir');
  await typeText('Total budget', '20L');
  await pressButton('Start planning');

  services.queuePhoto(buildSamplePhoto());
  await pressButton('Add expense');
  await typeText('Amount', '7000');
  await pressRadio('Clothes');
  await pressButton('Photos');
  await screen.findByLabelText(/^Remove Photo/);
  await pressButton('Save expense');

  await changeAppState('background', 'active');
  await restartApp(services);
  await screen.findByLabelText('Spent: ₹7,000');

  await pressTab('More');
  for (const screenName of ['Workspace and plan', 'Activity log', 'Backup', 'Settings']) {
    await pressButton(screenName);
    await pressButton('Back');
  }
  await pressButton('Reports');
  await pressButton('Full ledger');
  await shareOpenReport('PDF', services.sharedPdfs);
}

beforeEach(() => {
  for (const name of NETWORK_GLOBAL_NAMES) globalThis[name] = networkSpy;
  networkSpy.mockClear();
  initializeApp.mockClear();
});

test('a free-mode flow makes no network call', async () => {
  await runFreeModeFlow();

  expect(networkSpy).not.toHaveBeenCalled();
});

test('a free-mode flow never initialises Firebase', async () => {
  await runFreeModeFlow();

  expect(initializeApp).not.toHaveBeenCalled();
});

test('requesting a sign-in code initialises Firebase', async () => {
  await launchWithCloudServices();
  await pressButton('Sign in to family workspace');
  await typeText('E-mail address', 'riya@example.com');
  await pressButton('Send code');

  expect(initializeApp.mock.calls).toMatchObject([[{ projectId: 'demo-free-mode' }, undefined]]);
});
