import {LIMITS} from './limits';

export const AUDIO_FRAME = 1;
const HEADER_BYTES = 5;

export interface AudioFrame {
  /** The `pressId` going up, and the `talker` event's `stream` coming down. */
  stream: number;
  /** The place of the first packet in its transmission, from 0. */
  index: number;
  /** 20 ms mono Opus packets. */
  packets: Uint8Array[];
}

export function encodeAudioFrame({stream, index, packets}: AudioFrame): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(packets.reduce((sum, {length}) => sum + 2 + length, HEADER_BYTES));
  const view = new DataView(bytes.buffer);
  view.setUint8(0, AUDIO_FRAME);
  view.setUint16(1, stream);
  view.setUint16(3, index);
  let at = HEADER_BYTES;
  for (const packet of packets) {
    view.setUint16(at, packet.length);
    bytes.set(packet, at + 2);
    at += 2 + packet.length;
  }
  return bytes;
}

/** Returns null for anything but a whole frame. The packets are views into `bytes`. */
export function decodeAudioFrame(bytes: Uint8Array): AudioFrame | null {
  if (bytes[0] !== AUDIO_FRAME || bytes.length <= HEADER_BYTES) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const packets: Uint8Array[] = [];
  for (let at = HEADER_BYTES; at < bytes.length;) {
    if (at + 2 > bytes.length) return null;
    const length = view.getUint16(at);
    const end = at + 2 + length;
    if (length === 0 || length > LIMITS.opusPacketBytes || end > bytes.length) return null;
    packets.push(bytes.subarray(at + 2, end));
    at = end;
  }
  return {stream: view.getUint16(1), index: view.getUint16(3), packets};
}
