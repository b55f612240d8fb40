import {Image} from 'expo-image';
import {useEffect, useState} from 'react';

import type {PinLook} from '@jobsite/core/map';
import {photoUri} from 'src/apis';
import {usePicture} from 'src/socket/spareLink';

import type {PinPhoto} from '../types';

async function cachedFile(uri: string): Promise<string | undefined> {
  await Image.prefetch(uri, 'disk');
  const path = await Image.getCachePathAsync(uri);
  return path ? `file://${path}` : undefined;
}

/** The photo's file in expo-image's cache, which the lists share and sign-out empties. */
export function usePinPhoto(look: PinLook): PinPhoto {
  const {url, onLoad} = usePicture(look.kind === 'person' ? look.photoUrl : null);
  const uri = photoUri(url);
  const [loaded, setLoaded] = useState<{uri: string; file: string}>();
  useEffect(() => {
    if (!uri) return;
    // Without its photo a pin shows initials.
    cachedFile(uri).then(
      file => {
        if (!file) return;
        onLoad();
        setLoaded({uri, file});
      },
      () => undefined,
    );
  }, [uri, onLoad]);
  return {uri: loaded?.uri === uri ? loaded?.file : undefined};
}
