import {useSyncExternalStore} from 'react';

/** Several screens' worth, at about 15 kB each. */
const MOST_PICTURES = 600;

const pictures = new Map<string, string>();
const listeners = new Set<() => void>();
let version = 0;

/** Marker images as data URIs, by look. They stay in memory, so no face is left on disk. */
export const pinPictures = {
  get: (key: string): string | undefined => pictures.get(key),
  put(key: string, uri: string): void {
    pictures.delete(key);
    pictures.set(key, uri);
    if (pictures.size > MOST_PICTURES) pictures.delete(pictures.keys().next().value!);
    version += 1;
    for (const listener of listeners) listener();
  },
};

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Renders again when a picture is made. */
export const usePinPictures = (): number => useSyncExternalStore(subscribe, () => version);
