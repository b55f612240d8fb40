const {withAppDelegate} = require('expo/config-plugins');

const LAUNCHED =
  /^ *return super\.application\(application, didFinishLaunchingWithOptions: launchOptions\)$/m;

// A debug build is left to the development launcher, which has yet to choose a bundle.
const START_HOST = `#if !DEBUG
    // No scene connects on a background launch. One that connects later reuses this host.
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif
`;

/**
 * With scene support on, Expo starts React Native only when a window's scene connects. A push or
 * a geofence launches the app with no scene, so JavaScript is started at launch instead.
 */
module.exports = config =>
  withAppDelegate(config, mod => {
    const {contents} = mod.modResults;
    if (contents.includes(START_HOST)) return mod;
    if (!LAUNCHED.test(contents)) throw new Error("Expo's AppDelegate template has changed.");
    mod.modResults.contents = contents.replace(LAUNCHED, line => START_HOST + line);
    return mod;
  });
