const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Local notifications need no entitlement, and a free Apple ID cannot sign it.
 * List this before expo-notifications: Expo runs the last plugin's edit first.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
