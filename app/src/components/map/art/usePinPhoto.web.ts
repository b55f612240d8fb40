import type {PinLook} from '@jobsite/core/map';
import {photoUri} from 'src/apis';
import {usePicture} from 'src/socket/spareLink';

import type {PinPhoto} from '../types';

/** The browser has one cache, which expo-image uses too. */
export function usePinPhoto(look: PinLook): PinPhoto {
  const {url, onLoad} = usePicture(look.kind === 'person' ? look.photoUrl : null);
  return {uri: photoUri(url), onLoad};
}
