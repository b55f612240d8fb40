const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

const {ensureToolsAvailable, getMainApplicationOrThrow} = AndroidConfig.Manifest;

/** expo-notifications links Firebase's library. Without these two, none of it ever runs. */
const FIREBASE_PARTS = {
  provider: 'com.google.firebase.provider.FirebaseInitProvider',
  service: 'expo.modules.notifications.service.ExpoFirebaseMessagingService',
};

module.exports = config =>
  withAndroidManifest(config, mod => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    for (const [tag, name] of Object.entries(FIREBASE_PARTS)) {
      const others = (application[tag] ?? []).filter(({$}) => $['android:name'] !== name);
      application[tag] = [...others, {$: {'android:name': name, 'tools:node': 'remove'}}];
    }
    return mod;
  });
