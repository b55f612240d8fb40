import {t} from '@lingui/core/macro';

import {PACKET_MS} from '@jobsite/core/protocol';
import {type Playback, SAMPLE_RATE, type Speaker, TimeStretcher} from '@jobsite/core/radio';
import {showToast} from 'src/components/indicators/toast';

import {OPUS, audioContext, playSamples} from './context';

/** The audio thread works a little ahead of `currentTime`, and would cut into an earlier start. */
const LEAD_SAMPLES = SAMPLE_RATE * 0.005;
/** `resume()` never settles while the browser keeps the page silent. */
const UNLOCK_WAIT_MS = 1500;
/** Longer than anything that the jitter buffer leaves queued. */
const DRAIN_MS = 1000;

const isRunning = (): boolean => audioContext().state === 'running';
const currentSample = (): number => Math.round(audioContext().currentTime * SAMPLE_RATE);

/** Decodes one call, and starts each packet on the sample after the last one's end. */
class BrowserPlayback implements Playback {
  private readonly output = new GainNode(audioContext());
  private readonly stretcher = new TimeStretcher();
  /** For each packet in the decoder, whether it is hurried. */
  private inDecoder: boolean[] = [];
  private decoder = this.createDecoder();
  private packetCount = 0;
  private nextSample = 0;
  private decodedCount = 0;
  private wasSuspended = false;

  constructor() {
    this.output.connect(audioContext().destination);
  }

  play(packet: Uint8Array, hurried: boolean): void {
    // A damaged packet closes a decoder, and should cost that packet, not the rest of the call.
    if (this.decoder.state === 'closed') this.decoder = this.createDecoder();
    this.inDecoder.push(hurried);
    this.wasSuspended ||= !isRunning();
    const timestamp = this.packetCount++ * PACKET_MS * 1000;
    this.decoder.decode(new EncodedAudioChunk({type: 'key', timestamp, data: packet}));
  }

  queuedMs(): number {
    if (!isRunning()) return 0;
    const scheduled = Math.max(0, this.nextSample - currentSample() - LEAD_SAMPLES);
    return (scheduled / SAMPLE_RATE) * 1000 + this.inDecoder.length * PACKET_MS;
  }

  /** A page is not told the volume, so only a suspended context or undecodable audio counts. */
  wasAudible(): boolean {
    return !this.wasSuspended && isRunning() && this.decodedCount + this.inDecoder.length > 0;
  }

  end(): void {
    setTimeout(() => this.abort(), DRAIN_MS);
  }

  abort(): void {
    this.output.disconnect();
    if (this.decoder.state !== 'closed') this.decoder.close();
  }

  private createDecoder(): AudioDecoder {
    const decoder = new AudioDecoder({
      output: decoded => this.schedule(decoded),
      error: () => (this.inDecoder = []),
    });
    decoder.configure(OPUS);
    return decoder;
  }

  private schedule(decoded: AudioData): void {
    const whole = new Float32Array(decoded.numberOfFrames);
    decoded.copyTo(whole, {planeIndex: 0, format: 'f32-planar'});
    decoded.close();
    this.decodedCount++;
    const samples = this.stretcher.apply(whole, this.inDecoder.shift() ?? false);

    const nowSample = currentSample();
    if (this.nextSample <= nowSample) this.nextSample = nowSample + LEAD_SAMPLES;
    playSamples(samples, this.output, this.nextSample / SAMPLE_RATE);
    this.nextSample += samples.length;
  }
}

export const speaker: Speaker = {
  async open(speakerName) {
    const context = audioContext();
    if (!isRunning()) {
      await Promise.race([context.resume(), new Promise(done => setTimeout(done, UNLOCK_WAIT_MS))]);
    }
    if (isRunning()) return new BrowserPlayback();
    showToast(t`Your browser kept a call from ${speakerName} silent. Tap Play to turn sound on.`);
    throw new Error('The browser allows no sound until the page is touched');
  },
};
