import type {ExpoConfig} from 'expo/config';

const {env} = process;
const APP_ID = env.APP_ID || 'com.example.jobsitepushtalk';

const USAGE = {
  microphone: 'Your crew hears you while you hold the talk button. Nothing is recorded.',
  locationWhileOpen:
    'Your location joins you to the site that you are on, and shows you on its map during your shift.',
  locationAlways:
    'Walking onto a site joins its radio with your phone in your pocket. Your crew sees where you are only on site and on shift.',
  // The App Store refuses an app that links CoreMotion, as expo-location does, without this.
  motion:
    'This app does not read your motion activity. Its location library includes the code for it.',
  camera: 'Take the photo for your map pin, or photograph a site plan for your crew.',
  photos: 'Choose the photo for your map pin, or a site plan for your crew.',
};

const config: ExpoConfig = {
  name: 'Jobsite Push Talk',
  slug: 'jobsite-push-talk',
  scheme: 'jobsite-ptt',
  version: require('../package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icons/icon.png',
  locales: {es: './src/i18n/permissions.es.json'},
  updates: {enabled: false},
  web: {bundler: 'metro', output: 'single', favicon: './assets/icons/favicon.png'},

  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: env.APPLE_TEAM_ID || undefined,
    entitlements: {'com.apple.developer.push-to-talk': true},
    infoPlist: {
      UIBackgroundModes: ['push-to-talk'],
      NSCameraUsageDescription: USAGE.camera,
      NSPhotoLibraryUsageDescription: USAGE.photos,
      ITSAppUsesNonExemptEncryption: false,
    },
  },

  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: '#17181B',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },

  plugins: [
    [
      'expo-build-properties',
      // Android 10 is the first with an Opus encoder.
      {ios: {enableSceneSupport: true}, android: {minSdkVersion: 29}},
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE.locationWhileOpen,
        locationAlwaysAndWhenInUsePermission: USAGE.locationAlways,
        locationAlwaysPermission: USAGE.locationAlways,
        motionUsagePermission: USAGE.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission: USAGE.microphone,
        // For calls that PushToTalk will not play.
        iosBackgroundMode: true,
        // The app has a service of its own.
        androidForegroundService: false,
        androidPermissions: ['android.permission.RECORD_AUDIO'],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    ['expo-localization', {supportedLocales: ['en', 'es']}],
    ['expo-notifications', {icon: './assets/icons/notification.png', color: '#D53A94'}],
    './plugins/withBackgroundLaunch',
    './plugins/withoutFirebase',
    ['expo-secure-store', {faceIDPermission: false}],
    [
      'expo-splash-screen',
      {image: './assets/icons/splash.png', imageWidth: 120, backgroundColor: '#FFFFFF'},
    ],
  ],
};

export default config;
