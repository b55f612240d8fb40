import {OPUS_BITRATE, PACKET_SAMPLES} from '@jobsite/core/radio';

import OpusCodec from '../../../modules/opus-codec';
import {GainControl} from './gainControl';

/** Android's codec runs on another thread. An answer later than this comes with the next. */
const ANSWER_WAIT_MS = 4;
const FULL_SCALE = 0x7fff;

function drain(codecId: number): Uint8Array[] {
  const outputs: Uint8Array[] = [];
  for (;;) {
    const output = OpusCodec.take(codecId, outputs.length === 0 ? ANSWER_WAIT_MS : 0);
    if (output.length === 0) return outputs;
    outputs.push(output);
  }
}

function toBytes(samples: Float32Array): Uint8Array {
  const pcm = new Int16Array(samples.length);
  for (let at = 0; at < pcm.length; at++) pcm[at] = Math.round(samples[at]! * FULL_SCALE);
  return new Uint8Array(pcm.buffer);
}

/** Regroups microphone buffers of any length into 20 ms packets, at a steady loudness. */
export class Encoder {
  private readonly id = OpusCodec.openEncoder(OPUS_BITRATE);
  private readonly gain = new GainControl();
  private readonly frame = new Float32Array(PACKET_SAMPLES);
  private filled = 0;

  encode(samples: Float32Array): Uint8Array[] {
    const packets: Uint8Array[] = [];
    for (const sample of samples) {
      this.frame[this.filled++] = sample;
      if (this.filled < PACKET_SAMPLES) continue;
      this.filled = 0;
      this.gain.apply(this.frame);
      OpusCodec.feed(this.id, toBytes(this.frame));
      packets.push(...drain(this.id));
    }
    return packets;
  }

  /** Pads the last packet with silence, which also pushes out what the codec holds back. */
  flush(): Uint8Array[] {
    return [...this.encode(new Float32Array(PACKET_SAMPLES - this.filled)), ...drain(this.id)];
  }

  close(): void {
    OpusCodec.close(this.id);
  }
}

function toSamples(bytes: Uint8Array): Float32Array<ArrayBuffer> {
  const pcm = new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
  const samples = new Float32Array(pcm.length);
  for (let at = 0; at < pcm.length; at++) samples[at] = pcm[at]! / FULL_SCALE;
  return samples;
}

export class Decoder {
  private id: number | null = null;

  /** A damaged packet can break a codec, and should cost that packet, not the rest of the call. */
  decode(packet: Uint8Array): Float32Array<ArrayBuffer>[] {
    try {
      OpusCodec.feed((this.id ??= OpusCodec.openDecoder()), packet);
    } catch {
      this.close();
    }
    return this.flush();
  }

  flush(): Float32Array<ArrayBuffer>[] {
    try {
      return this.id === null ? [] : drain(this.id).map(toSamples);
    } catch {
      this.close();
      return [];
    }
  }

  close(): void {
    if (this.id !== null) OpusCodec.close(this.id);
    this.id = null;
  }
}
