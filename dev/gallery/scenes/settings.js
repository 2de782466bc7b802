// Gallery scenes of Settings and the app lock.

import { storeSettings } from '../../storedSettings';

const OPEN_SETTINGS = [{ role: 'tab', name: 'More' }, 'Settings'];

function prepareFailingLock(services) {
  Object.assign(services.deviceLock, { isUserRecognized: false });
  return storeSettings(services, { isAppLockEnabled: true });
}

export default [
  { name: 'settings-list', steps: OPEN_SETTINGS, height: 1200 },
  { name: 'settings-name', steps: [...OPEN_SETTINGS, 'Your name'] },
  { name: 'settings-theme', steps: [...OPEN_SETTINGS, 'Theme:'] },
  {
    name: 'settings-reminders-refused',
    prepareServices: ({ reminders }) => Object.assign(reminders, { permission: 'blocked' }),
    steps: OPEN_SETTINGS,
  },
  { name: 'settings-locked', prepareServices: prepareFailingLock },
];
