// The web client's production entry point.

import { registerRootComponent } from 'expo';
import { createFirebaseCloud } from '../src/services/firebase/firebaseCloud';
import { createBrowserServices } from './platform/browserServices';
import { cacheOfflineFiles } from './platform/offlineFiles';
import WebApp from './WebApp';

const services = createBrowserServices(createFirebaseCloud);

registerRootComponent(() => <WebApp services={services} />);
// This fails while offline, and the next load tries again.
cacheOfflineFiles().catch(() => {});
