import {SECOND_MS, type SitePlan} from '@jobsite/core/protocol';
import {ApiError, apiWith} from 'src/apis';
import {whenLinkIsSpare} from 'src/socket/spareLink';

const RETRY_MS = 5 * SECOND_MS;
/** A call that begins during a piece waits behind it, so each is what the link carries in this long. */
const PIECE_MS = 500;
/** That long at 64 kbit/s. */
const SMALLEST_PIECE = 4096;
const PIECE_TIMEOUT_MS = 30 * SECOND_MS;
const REFUSALS: ApiError['status'][] = [401, 403, 404];

/** Fetches a plan a piece at a time between calls, and goes on from where a lost signal left it. */
export async function downloadPlan(
  mapId: string,
  {id: planId, bytes}: Pick<SitePlan, 'id' | 'bytes'>,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const picture = new Uint8Array(bytes);
  let pieceBytes = SMALLEST_PIECE;
  for (let received = 0; received < bytes;) {
    const asked = Math.min(bytes - received, pieceBytes, await whenLinkIsSpare());
    const askedAt = performance.now();
    try {
      const piece = (await apiWith(
        'getPlan',
        {id: mapId, query: {planId}},
        {
          headers: {Range: `bytes=${received}-${received + asked - 1}`},
          responseType: 'arraybuffer',
          timeout: PIECE_TIMEOUT_MS,
          signal,
        },
      )) as ArrayBuffer;
      // A proxy may answer a range with the whole file.
      const offset = piece.byteLength === bytes ? 0 : received;
      picture.set(new Uint8Array(piece), offset);
      received = offset + piece.byteLength;
      const tookMs = Math.max(1, performance.now() - askedAt);
      pieceBytes = Math.max(SMALLEST_PIECE, Math.floor((asked * PIECE_MS) / tookMs));
    } catch (error) {
      if (signal.aborted || !(error instanceof ApiError) || REFUSALS.includes(error.status))
        throw error;
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
    }
  }
  return picture;
}
