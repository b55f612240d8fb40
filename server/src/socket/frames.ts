import * as ws from 'ws';

import type {ServerEvent} from '@jobsite/core/protocol';

/** A whole WebSocket frame. It is built once, and the same bytes go to every listener. */
export type Frame = Buffer;

interface Framer {
  frame(data: Uint8Array, options: {fin: boolean; opcode: number; readOnly: boolean}): Buffer[];
}

// `ws` exports its framer, though its type definitions leave it out.
const {Sender} = ws as unknown as {Sender: Framer};
const TEXT = 1;
const BINARY = 2;

const frame = (data: Uint8Array, opcode: number): Frame =>
  Buffer.concat(Sender.frame(data, {fin: true, opcode, readOnly: true}));

export const eventFrame = (event: ServerEvent): Frame =>
  frame(Buffer.from(JSON.stringify(event)), TEXT);

export const binaryFrame = (bytes: Uint8Array): Frame => frame(bytes, BINARY);

let lastJoin: {parts: Frame[]; whole: Frame} | undefined;

/** Several frames for one write. One socket after another asks for the same, so the last is kept. */
export function joined(parts: Frame[]): Frame {
  if (parts.length === 1) return parts[0]!;
  const known = lastJoin?.parts;
  if (known?.length !== parts.length || parts.some((part, at) => part !== known[at])) {
    lastJoin = {parts, whole: Buffer.concat(parts)};
  }
  return lastJoin!.whole;
}
