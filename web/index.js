// The web client's production entry point.

import './configureZod';
import { registerRootComponent } from 'expo';
import { createFirebaseCloud } from '../src/services/firebase/firebaseCloud';
import { createBrowserServices } from './platform/browserServices';
import WebApp from './WebApp';

const services = createBrowserServices(createFirebaseCloud);

registerRootComponent(() => <WebApp services={services} />);
