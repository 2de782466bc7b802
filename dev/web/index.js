// The web client's development entry point: the browser's own services, with the emulators.

import { registerRootComponent } from 'expo';
import { createBrowserServices } from '../../web/platform/browserServices';
import { cacheOfflineFiles } from '../../web/platform/offlineFiles';
import WebApp from '../../web/WebApp';
import { createEmulatorCloud } from '../emulatorCloud';

const services = createBrowserServices(createEmulatorCloud);

registerRootComponent(() => <WebApp services={services} />);
// Under Metro, a service worker would outlive the server and keep answering on its port.
if (process.env.NODE_ENV === 'production') cacheOfflineFiles().catch(() => {});
