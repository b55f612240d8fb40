import {Image} from 'expo-image';
import {useEffect, useState} from 'react';

async function cachedFile(uri: string): Promise<string | undefined> {
  await Image.prefetch(uri, 'disk');
  const path = await Image.getCachePathAsync(uri);
  return path ? `file://${path}` : undefined;
}

/** The photo's file in expo-image's cache, which the lists share and sign-out empties. */
export function usePinPhoto(uri: string | undefined): string | undefined {
  const [loaded, setLoaded] = useState<{uri: string; file: string | undefined}>();
  useEffect(() => {
    if (!uri) return;
    // Without its photo a pin shows initials.
    cachedFile(uri).then(
      file => setLoaded({uri, file}),
      () => undefined,
    );
  }, [uri]);
  return loaded?.uri === uri ? loaded?.file : undefined;
}
