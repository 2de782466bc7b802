// Set-up and clean-up of the tests that render the app against the emulators.

import { configure } from '@testing-library/react-native';
import { closePhone } from './familyApp';
import { stopDevices } from './TestDevice';

// One step can wait for several functions, and the emulator starts each on its first call.
configure({ asyncUtilTimeout: 45_000 });

// The server pushes updates at any moment, so they cannot be confined to `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await closePhone();
  await stopDevices();
});
