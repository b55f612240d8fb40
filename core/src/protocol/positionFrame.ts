import {SECOND_MS} from './limits';

/**
 * The moves on one map in one tick, at about 6 bytes each. Numbers are big-endian.
 *
 *   frame: u8 2, u32 time in seconds, cell...
 *   cell:  i16 row, i16 column (tenths of a degree), varint count, move...
 *   move:  varint slot less the previous slot, u16 north, u16 east, u8 age in 2 s steps
 */
export const POSITION_FRAME = 2;

const CELLS_PER_DEGREE = 10;
/** About 17 cm a step. */
const STEPS_PER_CELL = 0x10000;
const STEPS_PER_DEGREE = CELLS_PER_DEGREE * STEPS_PER_CELL;
const AGE_STEP_MS = 2 * SECOND_MS;
/** The byte tops out past the age at which a pin is stale anyway. */
const MAX_AGE_STEPS = 0xff;
const MAX_VARINT_BYTES = 4;
const HEADER_BYTES = 5;
const CELL_BYTES = 4;
const MOVE_BYTES = 5;

export interface Move {
  slot: number;
  lat: number;
  lng: number;
  /** Epoch milliseconds, to within 2 s. */
  at: number;
}

const stepsOf = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE);
const cellOf = (degrees: number): number => Math.floor(stepsOf(degrees) / STEPS_PER_CELL);

export function encodePositionFrame(moves: Move[], now: number): Uint8Array<ArrayBuffer> {
  const cells = new Map<number, Move[]>();
  for (const move of [...moves].sort((a, b) => a.slot - b.slot)) {
    const key = cellOf(move.lat) * 0x10000 + cellOf(move.lng);
    const cell = cells.get(key);
    if (cell) cell.push(move);
    else cells.set(key, [move]);
  }

  const bytes = new Uint8Array(
    HEADER_BYTES +
      cells.size * (CELL_BYTES + MAX_VARINT_BYTES) +
      moves.length * (MOVE_BYTES + MAX_VARINT_BYTES),
  );
  const view = new DataView(bytes.buffer);
  const seconds = Math.floor(now / SECOND_MS);
  view.setUint8(0, POSITION_FRAME);
  view.setUint32(1, seconds);
  let at = HEADER_BYTES;
  const writeVarint = (value: number): void => {
    for (; value > 0x7f; value >>>= 7) bytes[at++] = (value & 0x7f) | 0x80;
    bytes[at++] = value;
  };

  for (const cell of cells.values()) {
    view.setInt16(at, cellOf(cell[0]!.lat));
    view.setInt16(at + 2, cellOf(cell[0]!.lng));
    at += CELL_BYTES;
    writeVarint(cell.length);
    let previousSlot = 0;
    for (const move of cell) {
      writeVarint(move.slot - previousSlot);
      previousSlot = move.slot;
      const ageSteps = Math.round((seconds * SECOND_MS - move.at) / AGE_STEP_MS);
      view.setUint16(at, stepsOf(move.lat) & 0xffff);
      view.setUint16(at + 2, stepsOf(move.lng) & 0xffff);
      view.setUint8(at + 4, Math.min(Math.max(ageSteps, 0), MAX_AGE_STEPS));
      at += MOVE_BYTES;
    }
  }
  return bytes.slice(0, at);
}

/** Returns null for anything but a whole frame. */
export function decodePositionFrame(bytes: Uint8Array): Move[] | null {
  if (bytes[0] !== POSITION_FRAME || bytes.length < HEADER_BYTES) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const time = view.getUint32(1) * SECOND_MS;
  const moves: Move[] = [];
  let at = HEADER_BYTES;
  const readVarint = (): number | null => {
    let value = 0;
    for (let place = 0; place < MAX_VARINT_BYTES && at < bytes.length; place++) {
      const byte = bytes[at++]!;
      value |= (byte & 0x7f) << (7 * place);
      if (byte < 0x80) return value;
    }
    return null;
  };

  while (at < bytes.length) {
    if (at + CELL_BYTES > bytes.length) return null;
    const south = view.getInt16(at) * STEPS_PER_CELL;
    const west = view.getInt16(at + 2) * STEPS_PER_CELL;
    at += CELL_BYTES;
    const count = readVarint();
    if (count === null) return null;
    for (let slot = 0, read = 0; read < count; read++) {
      const gap = readVarint();
      if (gap === null || at + MOVE_BYTES > bytes.length) return null;
      slot += gap;
      moves.push({
        slot,
        lat: (south + view.getUint16(at)) / STEPS_PER_DEGREE,
        lng: (west + view.getUint16(at + 2)) / STEPS_PER_DEGREE,
        at: time - view.getUint8(at + 4) * AGE_STEP_MS,
      });
      at += MOVE_BYTES;
    }
  }
  return moves;
}
