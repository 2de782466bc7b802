// Stand-ins for every native service, for the phone flow tests and the gallery.

import { createMemoryKeyValueStorage } from '../memoryKeyValueStorage';
import { createFakeCloudServices } from './fakeCloudServices';
import FakeDatePicker from './FakeDatePicker';
import { createFakeFileServices } from './fakeFileServices';
import { createFakeLockServices } from './fakeLockServices';
import { createFakePrintServices } from './fakePrintServices';
import { createFakeReminderServices } from './fakeReminderServices';

/** Returns the services of App. `copiedTexts` and `openedUrls` record what the app asked of the device. */
export function createFakeServices() {
  const copiedTexts = [];
  const openedUrls = [];
  const fileServices = createFakeFileServices();
  return {
    appVersion: '1.0.0',
    keyValueStorage: createMemoryKeyValueStorage(),
    createId: () => crypto.randomUUID(),
    getDeviceLanguage: () => 'en',
    playSuccessHaptic: () => {},
    copiedTexts,
    copyText: async (text) => copiedTexts.push(text),
    openedUrls,
    openUrl: async (url) => openedUrls.push(url),
    openSystemSettings: async () => openedUrls.push('app-settings:'),
    DatePicker: FakeDatePicker,
    ...fileServices,
    ...createFakePrintServices(fileServices),
    ...createFakeReminderServices(),
    ...createFakeLockServices(),
    ...createFakeCloudServices(fileServices),
  };
}
