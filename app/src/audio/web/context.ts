import {SAMPLE_RATE} from '@jobsite/core/radio';

export const OPUS = {codec: 'opus', sampleRate: SAMPLE_RATE, numberOfChannels: 1} as const;

let context: AudioContext | undefined;
let worklet: Promise<void> | undefined;

export function audioContext(): AudioContext {
  return (context ??= new AudioContext({sampleRate: SAMPLE_RATE, latencyHint: 'interactive'}));
}

export function loadMicrophoneWorklet(): Promise<void> {
  return (worklet ??= audioContext()
    .audioWorklet.addModule('/microphone-worklet.js')
    .catch((error: unknown) => {
      worklet = undefined;
      throw error;
    }));
}

/** Browsers keep a page silent until it is touched. Any touch also readies the first press. */
export function unlockSoundOnTouch(): void {
  // Making the context blocks the page while it finds the device, which would delay the first tap.
  setTimeout(audioContext);
  const unlock = async (): Promise<void> => {
    await audioContext().resume();
    await loadMicrophoneWorklet();
  };
  for (const gesture of ['pointerup', 'keydown']) {
    // A press that needs what failed here tries again, and reports it.
    window.addEventListener(gesture, () => unlock().catch(() => {}), {capture: true});
  }
}

/** Plays samples at a time on the context's clock, or now. */
export function playSamples(
  samples: Float32Array<ArrayBuffer>,
  output: AudioNode,
  atSeconds = 0,
): void {
  const buffer = new AudioBuffer({length: samples.length, sampleRate: SAMPLE_RATE});
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(audioContext(), {buffer});
  source.connect(output);
  source.start(atSeconds);
}
