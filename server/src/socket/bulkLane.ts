import {encodePartFrame} from '@jobsite/core/protocol';

import {type Frame, binaryFrame} from './frames';

/** How long speech may wait behind bulk. */
const TARGET_WAIT_MS = 60;
/** The first is that wait at 64 kbit/s. */
const WINDOW_BYTES = {least: 128, first: 480, most: 64 * 1024};
const GROWTH = 7;
/** Between calls only a call's first word can be held up, so the window is this much wider. */
const QUIET_FACTOR = 4;
/** One TLS record. */
const WRITE_BYTES = 16 * 1024;

/**
 * One socket's rosters, positions and other news that can wait. What the kernel has been given
 * cannot be overtaken, so only a window of it is let out until the phone confirms that it came.
 */
export class BulkLane {
  /** Whether the phone can put a frame together from parts. */
  maySplit = false;
  queuedBytes = 0;
  unconfirmedBytes = 0;
  private frames: Frame[] = [];
  /** What is left of a frame that has begun to go in parts. */
  private begun: {rest: Uint8Array; isText: boolean} | null = null;
  private windowBytes = WINDOW_BYTES.first;

  add(frame: Frame): void {
    this.frames.push(frame);
    this.queuedBytes += frame.bytes;
  }

  remove(isStale: (frame: Frame) => boolean): void {
    this.frames = this.frames.filter(frame => !isStale(frame));
    const begunBytes = this.begun?.rest.length ?? 0;
    this.queuedBytes = this.frames.reduce((sum, {bytes}) => sum + bytes, begunBytes);
  }

  /** Whether nothing more may go until some is confirmed. */
  isFull(isQuiet: boolean): boolean {
    return this.roomBytes(isQuiet) <= 0;
  }

  /** Takes what may go in one write. */
  take(isQuiet: boolean): Frame[] {
    const roomBytes = Math.min(this.roomBytes(isQuiet), WRITE_BYTES);
    const taken: Frame[] = [];
    let bytes = 0;
    while (bytes < Math.min(roomBytes, this.queuedBytes)) {
      const leftBytes = roomBytes - bytes;
      const fits = !this.begun && this.frames[0]!.bytes <= leftBytes;
      if (!fits && this.maySplit) {
        const {rest, isText} = this.begun ?? begin(this.frames.shift()!);
        const piece = rest.subarray(0, leftBytes);
        this.begun = rest.length > leftBytes ? {rest: rest.subarray(leftBytes), isText} : null;
        const ending = isText ? 'endsText' : 'endsBinary';
        taken.push(binaryFrame(encodePartFrame(this.begun ? 'more' : ending, piece)));
        bytes += piece.length;
      } else if (fits || bytes === 0) {
        bytes += this.frames[0]!.bytes;
        taken.push(this.frames.shift()!);
      } else break;
    }
    this.queuedBytes -= bytes;
    this.unconfirmedBytes += bytes;
    return taken;
  }

  /**
   * `bytes` have arrived, and the last write, of `burstBytes`, held the link for `waitMs`. It may
   * have been `doubtMs` more, and the window neither grows nor shrinks on a doubt.
   */
  confirm({bytes, burstBytes, isQuiet}: Burst, waitMs: number, doubtMs: number): void {
    if (bytes === 0) return;
    this.unconfirmedBytes -= bytes;
    const factor = isQuiet ? QUIET_FACTOR : 1;
    const carriedBytes = (burstBytes * TARGET_WAIT_MS) / Math.max(waitMs + doubtMs, 1);
    // A window that goes unused shrinks, since the link may no longer be what it was.
    const provenBytes = Math.max((GROWTH * bytes) / factor, WINDOW_BYTES.first);
    const fitting =
      waitMs > TARGET_WAIT_MS * factor
        ? (bytes * TARGET_WAIT_MS) / waitMs
        : Math.min(Math.max(this.windowBytes, carriedBytes), provenBytes);
    this.windowBytes = Math.round(
      Math.min(Math.max(fitting, WINDOW_BYTES.least), WINDOW_BYTES.most),
    );
  }

  private roomBytes(isQuiet: boolean): number {
    return this.windowBytes * (isQuiet ? QUIET_FACTOR : 1) - this.unconfirmedBytes;
  }
}

/** The bulk that went ahead of one ping. */
export interface Burst {
  bytes: number;
  burstBytes: number;
  isQuiet: boolean;
}

const begin = ({data}: Frame): {rest: Uint8Array; isText: boolean} =>
  typeof data === 'string' ? {rest: Buffer.from(data), isText: true} : {rest: data, isText: false};
