import {SECOND_MS, type SitePlan} from '@jobsite/core/protocol';
import {ApiError, apiWith} from 'src/apis';
import {whenLinkIsSpare} from 'src/socket/spareLink';

const RETRY_MS = 5 * SECOND_MS;
/** The largest piece takes 8 s at 64 kbit/s. */
const PIECE_TIMEOUT_MS = 30 * SECOND_MS;
const REFUSALS: ApiError['status'][] = [401, 403, 404];

/** Fetches a plan a piece at a time between calls, and goes on from where a lost signal left it. */
export async function downloadPlan(
  mapId: string,
  {id: planId, bytes}: Pick<SitePlan, 'id' | 'bytes'>,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const picture = new Uint8Array(bytes);
  for (let received = 0; received < bytes;) {
    const last = Math.min(bytes, received + (await whenLinkIsSpare())) - 1;
    try {
      const piece = (await apiWith(
        'getPlan',
        {id: mapId, query: {planId}},
        {
          headers: {Range: `bytes=${received}-${last}`},
          responseType: 'arraybuffer',
          timeout: PIECE_TIMEOUT_MS,
          signal,
        },
      )) as ArrayBuffer;
      // A proxy may answer a range with the whole file.
      const offset = piece.byteLength === bytes ? 0 : received;
      picture.set(new Uint8Array(piece), offset);
      received = offset + piece.byteLength;
    } catch (error) {
      if (signal.aborted || !(error instanceof ApiError) || REFUSALS.includes(error.status))
        throw error;
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
    }
  }
  return picture;
}
