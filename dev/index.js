// The development entry point: the phone's own services, with the emulators and a fake store.

import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import App from '../App';
import { getAuthPersistence } from '../src/platform/authPersistence';
import { createPhoneServices } from '../src/platform/phoneServices';
import { createFirestoreMediaStore } from '../src/services/media/firestoreMediaStore';
import { listDevMenuItems } from './devMenu';
import { createEmulatorCloud } from './emulatorCloud';
import { createFakeBilling } from './fakeBilling';

const phoneServices = createPhoneServices();
const { createId, fileStore } = phoneServices;
const cloud = createEmulatorCloud({ getAuthPersistence });
const services = {
  ...phoneServices,
  cloud,
  billing: createFakeBilling({ cloud, createId }),
  mediaStore: createFirestoreMediaStore({ cloud, fileStore }),
};

registerDevMenuItems(listDevMenuItems(services));
registerRootComponent(() => <App services={services} />);
