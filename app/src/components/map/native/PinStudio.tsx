import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PinLook} from '@jobsite/core/map';

import PinSnapshot from './PinSnapshot';
import {pictureKeyOf, pinPictures} from './pinPictures';

/**
 * Draws each look that has no marker image yet. It lies behind the map rather than off screen,
 * because Android takes no picture of an SVG that it has not drawn.
 */
export default function PinStudio({looks}: {looks: PinLook[]}): ReactElement {
  const wanted = new Map<string, PinLook>();
  for (const look of looks) {
    const key = pictureKeyOf(look);
    // A look with a photo stays, to be taken again whenever the photo arrives.
    if (!pinPictures.get(key) || (look.kind === 'person' && look.photoUrl)) wanted.set(key, look);
  }
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      {[...wanted].map(([key, look]) => (
        <PinSnapshot key={key} look={look} />
      ))}
    </View>
  );
}
