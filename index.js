// The production entry point.

import { registerRootComponent } from 'expo';
import App from './App';
import { createPhoneServices } from './src/platform/phoneServices';

const services = createPhoneServices();

registerRootComponent(() => <App services={services} />);
