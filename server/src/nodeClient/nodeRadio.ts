import {WebSocket} from 'ws';

import {
  type Clock,
  type Credentials,
  type RadioAudio,
  RadioClient,
  type RadioState,
} from '@jobsite/core/radio';

import {HttpError, nodeApi} from './nodeApi';

export const nodeClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

const ignore = (): void => {};

const NO_AUDIO: RadioAudio = {
  microphone: {open: () => ({stop: async () => {}})},
  speaker: {open: async () => ({play: ignore, end: ignore, abort: ignore})},
  cue: ignore,
};

/** Starts the app's own radio client, with no app. Audio parts that are left out do nothing. */
export function startNodeRadio(
  serverUrl: string,
  credentials: Credentials,
  audio: Partial<RadioAudio> = {},
): RadioClient {
  const radio = new RadioClient({
    server: {
      openSocket: (path, token) =>
        new WebSocket(new URL(path, serverUrl.replace(/^http/, 'ws')), {
          headers: {authorization: `Bearer ${token}`},
          // A `close` follows every error, and the client acts on that.
        }).on('error', ignore),
      api: nodeApi(serverUrl, credentials.token),
      statusOf: error => (error instanceof HttpError ? error.status : null),
    },
    clock: nodeClock,
    audio: {...NO_AUDIO, ...audio},
  });
  radio.start(credentials);
  return radio;
}

/** Resolves with the radio's first state that passes, which may be the present one. */
export function untilState(
  radio: RadioClient,
  passes: (state: RadioState) => boolean,
): Promise<RadioState> {
  return new Promise(resolve => {
    if (passes(radio.state)) return resolve(radio.state);
    const unsubscribe = radio.subscribe(state => {
      if (!passes(state)) return;
      unsubscribe();
      resolve(state);
    });
  });
}
