import {LRUCache} from 'lru-cache';

/** Left alone, geo-tz keeps every piece of border that it has read. */
const KEPT_TILES = 8;

async function loadFinder(): Promise<(lat: number, lng: number) => string[]> {
  const {find, setCache} = await import('geo-tz');
  setCache({store: new LRUCache<string, object>({max: KEPT_TILES})});
  return find;
}

// Loaded by the first site to be placed, since it takes 16 MB and most days have none.
let finder: ReturnType<typeof loadFinder> | undefined;

export async function timeZoneAt(lat: number, lng: number): Promise<string> {
  return (await (finder ??= loadFinder()))(lat, lng)[0]!;
}
