import {PACKET_MS} from '@jobsite/core/protocol';
import {
  type Capture,
  type Microphone,
  type MicrophoneFault,
  OPUS_BITRATE,
  PACKET_SAMPLES,
  SAMPLE_RATE,
} from '@jobsite/core/radio';

import {OPUS, audioContext, loadMicrophoneWorklet} from './context';

const PACKET_MICROSECONDS = PACKET_MS * 1000;

/** One press: the device is opened for it, and closed with it. */
class BrowserCapture implements Capture {
  private stopped = false;
  private stream?: MediaStream;
  private source?: MediaStreamAudioSourceNode;
  private tap?: AudioWorkletNode;
  private encoder?: AudioEncoder;

  constructor(
    private readonly onPacket: (packet: Uint8Array) => void,
    private readonly onFault: (fault: MicrophoneFault) => void,
  ) {
    this.start().catch((error: unknown) => {
      const denied = error instanceof DOMException && error.name === 'NotAllowedError';
      this.fail(denied ? 'denied' : 'unavailable');
    });
  }

  async stop(): Promise<void> {
    this.closeDevice();
    const {encoder} = this;
    this.encoder = undefined;
    if (encoder?.state !== 'configured') return;
    await encoder.flush();
    encoder.close();
  }

  private async start(): Promise<void> {
    const context = audioContext();
    void context.resume();
    await loadMicrophoneWorklet();
    if (this.stopped) return;
    this.stream = await navigator.mediaDevices.getUserMedia({
      audio: {
        channelCount: 1,
        echoCancellation: true,
        noiseSuppression: true,
        autoGainControl: true,
      },
    });
    // The button may have been let go while the browser asked for permission.
    if (this.stopped) return this.closeDevice();
    for (const track of this.stream.getTracks()) track.onended = () => this.fail('interrupted');

    const encoder = (this.encoder = this.createEncoder());
    this.tap = new AudioWorkletNode(context, 'microphone', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
      processorOptions: {packetSamples: PACKET_SAMPLES},
    });
    let packetCount = 0;
    this.tap.port.onmessage = ({data}: MessageEvent<Float32Array<ArrayBuffer>>) => {
      if (encoder.state !== 'configured') return;
      const samples = new AudioData({
        format: 'f32-planar',
        sampleRate: SAMPLE_RATE,
        numberOfChannels: 1,
        numberOfFrames: PACKET_SAMPLES,
        timestamp: packetCount++ * PACKET_MICROSECONDS,
        data,
      });
      encoder.encode(samples);
      samples.close();
    };
    this.source = context.createMediaStreamSource(this.stream);
    this.source.connect(this.tap);
  }

  private createEncoder(): AudioEncoder {
    const encoder = new AudioEncoder({
      output: chunk => {
        const packet = new Uint8Array(chunk.byteLength);
        chunk.copyTo(packet);
        this.onPacket(packet);
      },
      error: () => this.fail('unavailable'),
    });
    // `application` is in the Opus codec registration, and not yet in TypeScript's DOM types.
    const opus = {frameDuration: PACKET_MICROSECONDS, application: 'voip'};
    encoder.configure({...OPUS, bitrate: OPUS_BITRATE, opus});
    return encoder;
  }

  private fail(fault: MicrophoneFault): void {
    if (this.stopped) return;
    this.closeDevice();
    this.onFault(fault);
  }

  private closeDevice(): void {
    this.stopped = true;
    for (const track of this.stream?.getTracks() ?? []) track.stop();
    this.source?.disconnect();
    if (!this.tap) return;
    this.tap.port.onmessage = null;
    this.tap.port.postMessage('close');
  }
}

export const microphone: Microphone = {
  open: (onPacket, onFault) => new BrowserCapture(onPacket, onFault),
};
