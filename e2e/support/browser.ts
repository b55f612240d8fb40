import {fileURLToPath} from 'node:url';

import {findChromium} from '../../scripts/programs';

/** What every page's microphone hears, on a loop. */
export const SPEECH_WAV = fileURLToPath(new URL('../fixtures/speech.wav', import.meta.url));

const DISABLED_FEATURES = [
  // Even headless, each window loads its address bar's popups, at more CPU than the app takes.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'PreloadTopChromeWebUI'],
  // This list replaces Playwright's own. From that: what upsets its driving, and what calls Google.
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'PaintHolding'],
  ...['AimEnabled', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying'],
  ...['OptimizationHints', 'PreconnectToSearch'],
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  // Playwright's default, the headless shell, cannot be granted a microphone.
  channel: 'chromium',
  args: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${SPEECH_WAV}`,
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};

/** For tests that neither time sound nor refuse the microphone. They take a third less CPU. */
export const LIGHT_LAUNCH_OPTIONS = {
  executablePath: findChromium('chromium-headless-shell'),
  args: [
    ...LAUNCH_OPTIONS.args,
    '--use-fake-ui-for-media-stream',
    // Or a new page would not share its profile's renderer.
    '--process-per-site',
    // A test's page is gone before optimised code has repaid its compiling.
    '--js-flags=--no-turbofan,--no-maglev,--no-flush-bytecode,--min-semi-space-size=32',
  ],
};

export const PHONE = {
  viewport: {width: 390, height: 844},
  deviceScaleFactor: 2,
  hasTouch: true,
  locale: 'en-US',
};
/** A quarter of the pixels to paint. */
export const LIGHT_PHONE = {...PHONE, deviceScaleFactor: 1};
export const SMALL_PHONE = {...PHONE, viewport: {width: 360, height: 640}};
export const LAPTOP = {viewport: {width: 1280, height: 800}, deviceScaleFactor: 1, hasTouch: false};
