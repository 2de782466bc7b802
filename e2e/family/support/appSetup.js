// Set-up and clean-up of the tests that render the app against the emulators.

import { configure } from '@testing-library/react-native';
import { closePhone } from './familyApp';
import { stopDevices } from './TestDevice';

// One step can wait for several functions, and the emulator starts each on its first call.
configure({ asyncUtilTimeout: 45_000 });

afterEach(async () => {
  await closePhone();
  await stopDevices();
});
