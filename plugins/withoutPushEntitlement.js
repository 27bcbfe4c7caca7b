// expo-notifications always adds the push entitlement, which local reminders do not use. List this
// plugin before it: Expo applies the changes of an earlier plugin last.
const { withEntitlementsPlist } = require('expo/config-plugins');

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, removePushEntitlement);
};
