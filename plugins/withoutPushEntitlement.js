// Removes the push entitlement that expo-notifications adds. Reminders are local notifications.

const { withEntitlementsPlist } = require('expo/config-plugins');
const omit = require('lodash/omit');

/** An Expo config plugin. List it before expo-notifications, because mods run in reverse order. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (plistConfig) => ({
    ...plistConfig,
    modResults: omit(plistConfig.modResults, 'aps-environment'),
  }));
};
