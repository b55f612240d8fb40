import type {Page} from '@playwright/test';

export const LEVEL_MS = 5;

/** A sound's loudness every `LEVEL_MS`, and when each stretch of it was in the air. */
export interface Trace {
  levels: number[];
  times: number[];
}

export interface Tapped {
  /** What the microphone gave the page. */
  mouth: Trace;
  /** What the page sent to its loudspeaker, without its tones. */
  ear: Trace;
  /** A checksum of each Opus packet. */
  encoded: number[];
  decoded: number[];
  /** The `toneMark` of each tone that the page sounded. */
  tones: number[];
  openMicrophones: number;
}

export const toneMark = (samples: Float32Array) =>
  samples.length * 1e4 + Math.round(samples[500]! * 1e3);

declare const MediaStreamTrackProcessor: new (init: {
  track: MediaStreamTrack;
  maxBufferSize: number;
}) => {readable: ReadableStream<AudioData>};

export type TappedWindow = typeof window & {tapped(): Tapped};

/** Runs in the page before the app, and listens in on the browser's own audio interfaces. */
function installTap(levelMs: number, markOf: typeof toneMark) {
  const mouth: Trace = {levels: [], times: []};
  const ear: Trace = {levels: [], times: []};
  const encoded: number[] = [];
  const decoded: number[] = [];
  const tones: number[] = [];
  const microphones: MediaStreamTrack[] = [];
  (window as TappedWindow).tapped = () => {
    const openMicrophones = microphones.filter(track => track.readyState === 'live').length;
    return {mouth, ear, encoded, decoded, tones, openMicrophones};
  };

  /** `inAirMs` is how long after a chunk arrives its first sample is, or was, in the air. */
  async function record(track: MediaStreamTrack, trace: Trace, inAirMs: (ms: number) => number) {
    const reader = new MediaStreamTrackProcessor({track, maxBufferSize: 2000}).readable.getReader();
    const starts: number[] = [];
    let [recordedMs, energy, count] = [0, 0, 0];
    for (let read = await reader.read(); read.value; read = await reader.read()) {
      const {numberOfFrames, sampleRate} = read.value;
      const samples = new Float32Array(numberOfFrames);
      read.value.copyTo(samples, {planeIndex: 0, format: 'f32-planar'});
      read.value.close();
      const chunkMs = (numberOfFrames / sampleRate) * 1000;
      // A busy page reads late and never early, so the promptest recent chunk dates the rest.
      starts.push(performance.timeOrigin + performance.now() + inAirMs(chunkMs) - recordedMs);
      const startedAt = Math.min(...starts.slice(-50));
      for (const sample of samples) {
        recordedMs += 1000 / sampleRate;
        energy += sample * sample;
        if (++count < (sampleRate * levelMs) / 1000) continue;
        trace.levels.push(Math.sqrt(energy / count));
        trace.times.push(startedAt + recordedMs);
        energy = count = 0;
      }
    }
  }

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async constraints => {
    const stream = await getUserMedia(constraints);
    const track = stream.getAudioTracks()[0]!;
    const {latency = 0} = track.getSettings() as {latency?: number};
    microphones.push(track);
    void record(track, mouth, chunkMs => -chunkMs - latency * 1000);
    return stream;
  };

  let loudspeaker: MediaStreamAudioDestinationNode | undefined;
  const connect = AudioNode.prototype.connect as (this: AudioNode, to: AudioNode) => AudioNode;
  Object.assign(AudioNode.prototype, {
    connect(this: AudioNode, to: AudioNode) {
      // A tone is a buffer joined straight to the loudspeaker.
      if (to instanceof AudioDestinationNode && this instanceof AudioBufferSourceNode) {
        tones.push(markOf(this.buffer!.getChannelData(0)));
      } else if (to instanceof AudioDestinationNode) {
        const context = this.context as AudioContext;
        if (!loudspeaker) {
          loudspeaker = new MediaStreamAudioDestinationNode(context, {channelCount: 1});
          // Silence keeps the recording running between calls.
          const silence = new ConstantSourceNode(context, {offset: 0});
          connect.call(silence, loudspeaker);
          silence.start();
          const track = loudspeaker.stream.getAudioTracks()[0]!;
          void record(track, ear, () => (context.baseLatency + context.outputLatency) * 1000);
        }
        connect.call(this, loudspeaker);
      }
      return connect.call(this, to);
    },
  });

  function checksum(chunk: EncodedAudioChunk) {
    const bytes = new Uint8Array(chunk.byteLength);
    chunk.copyTo(bytes);
    return bytes.reduce((sum, byte) => (sum * 31 + byte) | 0, 0);
  }
  window.AudioEncoder = class extends AudioEncoder {
    constructor({output, error}: AudioEncoderInit) {
      super({error, output: chunk => (encoded.push(checksum(chunk)), output(chunk))});
    }
  };
  window.AudioDecoder = class extends AudioDecoder {
    override decode(chunk: EncodedAudioChunk) {
      decoded.push(checksum(chunk));
      super.decode(chunk);
    }
  };
}

/** Call before the page loads. The function that it returns reads all that has been tapped. */
export async function tapAudio(page: Page): Promise<() => Promise<Tapped>> {
  // tsx wraps named functions in `__name`, which the page does not have.
  await page.addInitScript(`{const __name = it => it; (${installTap})(${LEVEL_MS}, ${toneMark});}`);
  return () => page.evaluate(() => (window as TappedWindow).tapped());
}
