const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require("expo/config-plugins");

// Firebase creates no installation id or push token only if both of these are false.
const FIREBASE_FLAGS = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
];

const UNUSED_PERMISSIONS = [
  // From firebase-messaging, for push.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  // From ShortcutBadger, for a count on the app's icon.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "com.vivo.notification.permission.BADGE_ICON",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

function removePushEntitlement(config) {
  delete config.modResults["aps-environment"];
  return config;
}

function disableFirebaseAutoInit(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const flag of FIREBASE_FLAGS) {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, "false");
  }
  return config;
}

/**
 * Removes what expo-notifications adds for push and badges. Mods run in reverse order, so app.json
 * must list this plugin before expo-notifications.
 */
module.exports = function withLocalNotificationsOnly(config) {
  return withPlugins(config, [
    [withEntitlementsPlist, removePushEntitlement],
    [withAndroidManifest, disableFirebaseAutoInit],
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
  ]);
};
