import {promisify} from 'node:util';
import {constants, crc32, deflateRawSync, gzip} from 'node:zlib';

const TRAILER_BYTES = 8;

/** One TLS record. Node keeps a connection's largest write buffer for as long as it lasts. */
const PIECE_BYTES = 16 * 1024;

/** Adds one reader's fields, and returns the whole body in pieces, most of them shared. */
type Finish = (own: object) => Buffer[];

/** A large JSON object that many are sent, each with a few small fields of their own. */
export class SharedJson {
  private readonly head: Buffer;
  private packed: Promise<Finish> | undefined;

  /** Neither `shared` nor a reader's `own` may be empty. */
  constructor(shared: object) {
    this.head = Buffer.from(`${JSON.stringify(shared).slice(0, -1)},`);
  }

  readonly plain: Finish = own => [...piecesOf(this.head), tailOf(own)];

  gzipped(): Promise<Finish> {
    return (this.packed ??= this.pack());
  }

  /** One gzip stream (RFC 1952): the shared part, flushed but left open, then a last block. */
  private async pack(): Promise<Finish> {
    const packedHead = await promisify(gzip)(this.head, {finishFlush: constants.Z_SYNC_FLUSH});
    const headCrc = crc32(this.head);
    return own => {
      const tail = tailOf(own);
      const trailer = Buffer.alloc(TRAILER_BYTES);
      trailer.writeUInt32LE(crc32(tail, headCrc));
      trailer.writeUInt32LE(this.head.length + tail.length, 4);
      return [...piecesOf(packedHead), Buffer.concat([deflateRawSync(tail), trailer])];
    };
  }
}

const tailOf = (own: object): Buffer => Buffer.from(JSON.stringify(own).slice(1));

function* piecesOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) yield bytes.subarray(at, at + PIECE_BYTES);
}
