import type {Change} from '../rooms/change';

/** Those whom only a token keeps off the site's channel, longest wait first. */
export async function waitingUserIds(
  {tx}: Change,
  siteId: string,
  most?: number,
): Promise<string[]> {
  const rows = await tx
    .selectFrom('memberships')
    .select('userId')
    .where('siteId', '=', siteId)
    .where('waitingSince', 'is not', null)
    .orderBy('waitingSince')
    .$if(most !== undefined, rows => rows.limit(most!))
    .execute();
  return rows.map(({userId}) => userId);
}

/** A shortage lasts while somebody waits for a token. Call once the memberships are written. */
export async function reviewShortage(change: Change, siteId: string): Promise<void> {
  const site = change.site(siteId);
  const isShort = site.tokenBalance === 0 && (await waitingUserIds(change, siteId, 1)).length > 0;
  if (isShort === (site.shortSince !== null)) return;
  if (isShort) change.putSite({...site, shortSince: change.now}, 'ShortageBegan');
  else change.putSite({...site, shortSince: null}, 'ShortageEnded');
}
