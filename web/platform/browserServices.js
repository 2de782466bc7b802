// The real services of the web client.

import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { Linking } from 'react-native';
import { readFirebaseConfig } from '../../src/config/firebaseConfig';
import { unavailableBilling } from '../../src/services/billing';
import { createFirestoreMediaStore } from '../../src/services/media/firestoreMediaStore';
import { createTabLock } from '../tabs/tabLock';
import BrowserDatePicker from './BrowserDatePicker';
import BrowserPdfView from './BrowserPdfView';
import { connectivity } from './connectivity';
import { compressImage, pickDocument } from './fileInput';
import { downloadFile, downloadStream, printHtml } from './fileOutput';
import { fileStore } from './fileStore';
import { keyValueStorage } from './keyValueStorage';

function copyText(text) {
  return navigator.clipboard.writeText(text);
}

/** Returns the services of WebApp. `createCloud` takes the options of `createFirebaseCloud`. */
export function createBrowserServices(createCloud) {
  // Firestore logs being offline as an error. The app shows that state itself.
  setLogLevel('silent');
  const cloud = createCloud({
    config: readFirebaseConfig(),
    // Its storage events keep an inactive tab's session current; the IndexedDB persistence polls.
    getAuthPersistence: () => browserLocalPersistence,
  });
  return {
    appVersion: Constants.expoConfig.version,
    keyValueStorage,
    tabLock: createTabLock({
      locks: navigator.locks,
      channel: new BroadcastChannel('toran'),
      document,
    }),
    createId: () => crypto.randomUUID(),
    getDeviceLanguage: () => navigator.language.split('-')[0],
    playSuccessHaptic: () => {},
    copyText,
    openUrl: (url) => Linking.openURL(url),
    DatePicker: BrowserDatePicker,
    fileStore,
    pickDocument,
    compressImage,
    PdfView: BrowserPdfView,
    shareFile: downloadFile,
    shareStream: downloadStream,
    sharePdf: printHtml,
    shareText: copyText,
    cloud,
    connectivity,
    billing: unavailableBilling,
    mediaStore: createFirestoreMediaStore({ cloud, fileStore }),
    canStoreLocalWeddings: false,
  };
}
