/** Every step of a phone build that needs no SDK. */
import plist from '@expo/plist';
import {AndroidConfig} from 'expo/config-plugins';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {join, relative} from 'node:path';
import {after, before, test} from 'node:test';

const APP = join(__dirname, '../..');
const ROOT = join(APP, '..');
const NOT_COPIED = /^(node_modules|dist|\.expo|\.env.*|ios|android)$/;
const SETTINGS = {
  APP_ID: 'com.example.crew',
  GOOGLE_MAPS_IOS_KEY: 'ios-map-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
  EXPO_PUBLIC_SERVER_URL: 'https://radio.example.com',
};

const scratch = mkdtempSync(join(tmpdir(), 'jobsite-native-'));
const copy = join(scratch, 'app');
const read = (path: string) => readFileSync(join(copy, path), 'utf8');

function expo(cwd: string, ...args: string[]) {
  const env = {...process.env, ...SETTINGS, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};
  const program = require.resolve(
    args[0] === 'autolinking' ? 'expo/bin/autolinking' : 'expo/bin/cli',
  );
  const rest = args[0] === 'autolinking' ? args.slice(1) : args;
  return execFileSync(process.execPath, [program, ...rest], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

before(() => {
  // Prebuild rewrites package.json and leaves two projects behind, so it gets a copy.
  mkdirSync(copy);
  cpSync(APP, copy, {recursive: true, filter: path => !NOT_COPIED.test(relative(APP, path))});
  cpSync(join(ROOT, 'package.json'), join(scratch, 'package.json'));
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'), 'junction');
  expo(copy, 'prebuild', '--no-install');
});
after(() => rmSync(scratch, {recursive: true, force: true}));

test('the iOS project has its entitlements, background modes and usage strings', () => {
  const info = plist.parse(read('ios/JobsitePushTalk/Info.plist'));
  const entitlements = plist.parse(read('ios/JobsitePushTalk/JobsitePushTalk.entitlements'));
  assert.equal(entitlements['com.apple.developer.push-to-talk'], true);
  assert.ok(entitlements['aps-environment']);
  // expo-task-manager adds `fetch`.
  assert.deepEqual(info.UIBackgroundModes.toSorted(), [
    'audio',
    'fetch',
    'location',
    'push-to-talk',
  ]);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(info.GMSApiKey, SETTINGS.GOOGLE_MAPS_IOS_KEY);
  for (const use of [
    'Microphone',
    'Camera',
    'PhotoLibrary',
    'LocationWhenInUse',
    'LocationAlwaysAndWhenInUse',
  ]) {
    assert.match(info[`NS${use}UsageDescription`], /crew|site/);
  }
  // expo-location links CoreMotion, and the App Store refuses the upload without this.
  assert.match(info.NSMotionUsageDescription, /motion/);
  const spanish = read('ios/JobsitePushTalk/Supporting/es.lproj/InfoPlist.strings');
  // The local network's is the development launcher's, which a release build leaves out.
  for (const key of Object.keys(info).filter(key => /^NS(?!LocalNetwork).*Usage/.test(key))) {
    assert.ok(spanish.includes(`${key} = "`), `${key} has no Spanish`);
  }
  assert.equal(
    plist.parse(read('ios/JobsitePushTalk/Supporting/Expo.plist')).EXUpdatesEnabled,
    false,
  );
  assert.match(read('ios/Podfile'), /DISABLE_AUDIOAPI_FFMPEG'\] = '1'/);
});

test('with scenes on, iOS starts JavaScript at launch', () => {
  assert.ok(plist.parse(read('ios/JobsitePushTalk/Info.plist')).UIApplicationSceneManifest);
  assert.match(
    read('ios/JobsitePushTalk/AppDelegate.swift'),
    /reactNativeFactory = factory[^}]*initializeReactHost\([^}]*return super\.application/,
  );
});

test('the Android project has its service, permissions and map key, and no Firebase', async () => {
  const {readAndroidManifestAsync, getMainApplicationOrThrow} = AndroidConfig.Manifest;
  const manifestOf = (root: string) =>
    readAndroidManifestAsync(join(copy, root, 'src/main/AndroidManifest.xml'));
  const app = await manifestOf('android/app');
  // Gradle merges this one into the app's.
  const module = await manifestOf('modules/radio-service/android');
  const permissions = [app, module]
    .flatMap(({manifest}) => manifest['uses-permission']!)
    .filter(({$}) => $['tools:node'] !== 'remove')
    .map(({$}) => $['android:name'].replace('android.permission.', ''));
  for (const needed of [
    ...['RECORD_AUDIO', 'ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION', 'WAKE_LOCK'],
    ...['LOCATION', 'MICROPHONE', 'MEDIA_PLAYBACK'].map(type => `FOREGROUND_SERVICE_${type}`),
    // Without it, expo-task-manager's jobs throw as they are scheduled.
    'RECEIVE_BOOT_COMPLETED',
  ]) {
    assert.ok(permissions.includes(needed), needed);
  }
  assert.deepEqual(module.manifest.application![0]!.service![0]!.$, {
    'android:name': 'jobsite.radioservice.RadioService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'location|mediaPlayback|microphone',
  });

  assert.equal(getMainApplicationOrThrow(app).$['android:allowBackup'], 'false');
  const xml = read('android/app/src/main/AndroidManifest.xml');
  assert.match(xml, /geo\.API_KEY" android:value="android-map-key"/);
  assert.match(xml, /FirebaseInitProvider" tools:node="remove"/);
  assert.doesNotMatch(xml, /usesCleartextTraffic="true"/);
  assert.match(read('android/gradle.properties'), /minSdkVersion=29/);
  assert.match(read('android/app/build.gradle'), /applicationId 'com\.example\.crew'/);
  assert.ok(read('android/app/src/main/res/drawable-xhdpi/notification_icon.png'));
});

const LINKED = {
  apple: ['PushToTalkModule', 'PushToTalkLaunch', 'StoreKitModule', 'OpusCodecModule'],
  android: ['jobsite.radioservice.RadioServiceModule', 'jobsite.opuscodec.OpusCodecModule'],
};
for (const [platform, classes] of Object.entries(LINKED)) {
  test(`autolinking finds the ${platform} modules`, () => {
    const found = expo(APP, 'autolinking', 'resolve', '--json', '--platform', platform);
    for (const name of classes) assert.ok(found.includes(`"${name}"`), name);
    assert.doesNotMatch(found, /"packageName":"expo-updates"/);
  });
}

const HERMES_MAGIC = 0x1f1903c103bc1fc6n;
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const HERMES_FOLDERS = {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'};

/** With React Native's own compiler. Expo would have it optimise, which takes six times as long. */
function bytecodeOf(bundle: string) {
  const manifest = createRequire(require.resolve('react-native')).resolve(
    'hermes-compiler/package.json',
  );
  const hermesc = join(manifest, '../hermesc', HERMES_FOLDERS[process.platform], 'hermesc');
  execFileSync(hermesc, ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle]);
  return readFileSync(`${bundle}.hbc`);
}

const BUNDLED = {
  ios: ['JobsiteOpusCodec', 'JobsitePushToTalk', 'JobsiteStoreKit'],
  android: ['JobsiteOpusCodec', 'JobsiteRadioService'],
};
test('both bundles compile to Hermes bytecode, and ask only for modules that their OS has', () => {
  const output = join(scratch, 'bundles');
  const platforms = Object.keys(BUNDLED).flatMap(platform => ['--platform', platform]);
  expo(APP, 'export', ...platforms, '--no-bytecode', '--no-minify', '--output-dir', output);
  const {fileMetadata} = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
  const everyModule = [...new Set(Object.values(BUNDLED).flat())].sort();
  for (const [platform, modules] of Object.entries(BUNDLED)) {
    const bundle = join(output, fileMetadata[platform].bundle);
    const bytecode = HAS_HERMES_COMPILER ? bytecodeOf(bundle) : readFileSync(bundle);
    if (HAS_HERMES_COMPILER) assert.equal(bytecode.readBigUInt64LE(), HERMES_MAGIC, platform);
    assert.deepEqual(
      everyModule.filter(name => bytecode.includes(name)),
      modules,
    );
  }
});
