const openCache = (): Promise<Cache> => caches.open('jobsite.plans');
const addressOf = (planId: string | undefined): string => `${location.origin}/plans/${planId}`;

/** By address, so that each copy is in memory once. */
const objectUrls = new Map<string, string>();

export async function findCopy(planId: string): Promise<string | null> {
  const address = addressOf(planId);
  const picture = await (await (await openCache()).match(address))?.blob();
  if (picture && !objectUrls.has(address)) objectUrls.set(address, URL.createObjectURL(picture));
  return objectUrls.get(address) ?? null;
}

export async function saveCopy(planId: string, picture: Uint8Array<ArrayBuffer>): Promise<void> {
  const copy = new Response(picture, {headers: {'Content-Type': 'image/webp'}});
  await (await openCache()).put(addressOf(planId), copy);
}

export async function deleteCopiesBut(planId: string | undefined): Promise<void> {
  const cache = await openCache();
  for (const {url} of await cache.keys()) {
    if (url === addressOf(planId)) continue;
    URL.revokeObjectURL(objectUrls.get(url) ?? '');
    objectUrls.delete(url);
    await cache.delete(url);
  }
}
