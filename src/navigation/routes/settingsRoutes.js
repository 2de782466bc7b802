// The route of Settings.

import SettingsScreen from '../../screens/settings/SettingsScreen';

export const SETTINGS_ROUTES = [{ name: 'Settings', component: SettingsScreen, path: 'settings' }];
