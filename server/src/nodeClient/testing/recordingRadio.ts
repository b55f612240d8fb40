import {onTestFinished} from 'vitest';

import type {Credentials} from '@jobsite/core/radio';

import {startNodeRadio, tapeMicrophone, untilState} from '..';

export const hex = (packets: Uint8Array[]) =>
  packets.map(packet => Buffer.from(packet).toString('hex'));

/** A connected radio that says `tape` on each press, and keeps what it plays. */
export async function recordingRadio(
  url: string,
  credentials: Credentials,
  tape: Uint8Array[] = [],
) {
  const played: Uint8Array[] = [];
  const radio = startNodeRadio(url, credentials, {
    microphone: tapeMicrophone(
      () => tape,
      () => radio.release(),
    ),
    speaker: {open: async () => ({play: packet => played.push(packet), end() {}, abort() {}})},
  });
  onTestFinished(() => radio.stop());
  await untilState(radio, ({link}) => link === 'online');
  return {radio, played};
}
