import {promisify} from 'node:util';
import {constants, crc32, deflateRawSync, gzip} from 'node:zlib';

import {getOrSet} from '../getOrSet';

const TRAILER_BYTES = 8;

/** Adds one reader's fields, and returns the whole body. */
type Finish = (own: object) => Blob;

/** Readers with the same fields share one `Blob`, which a response does not copy. */
function finisher(piecesFor: (tail: Buffer) => Buffer[]): Finish {
  const bodies = new Map<string, Blob>();
  return own => {
    const tail = `,${JSON.stringify(own).slice(1)}`;
    return getOrSet(bodies, tail, () => new Blob(piecesFor(Buffer.from(tail))));
  };
}

/** A large JSON object that many are sent, each with a few small fields of their own. */
export class SharedJson {
  private readonly head: Buffer;
  private packed: Promise<Finish> | undefined;

  /** Neither `shared` nor a reader's `own` may be empty. */
  constructor(shared: object) {
    this.head = Buffer.from(JSON.stringify(shared)).subarray(0, -1);
  }

  readonly plain: Finish = finisher(tail => [this.head, tail]);

  gzipped(): Promise<Finish> {
    return (this.packed ??= this.pack());
  }

  /** One gzip stream (RFC 1952): the shared part, flushed but left open, then a last block. */
  private async pack(): Promise<Finish> {
    const packedHead = await promisify(gzip)(this.head, {finishFlush: constants.Z_SYNC_FLUSH});
    const headCrc = crc32(this.head);
    return finisher(tail => {
      const trailer = Buffer.alloc(TRAILER_BYTES);
      trailer.writeUInt32LE(crc32(tail, headCrc));
      trailer.writeUInt32LE(this.head.length + tail.length, 4);
      return [packedHead, deflateRawSync(tail), trailer];
    });
  }
}
