import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {type Pin, lookKey} from '@jobsite/core/map';

import PinSnapshot from './PinSnapshot';
import {pinPictures} from './pinPictures';

/**
 * Draws each look that has no marker image yet. It lies behind the map rather than off screen,
 * because Android takes no picture of an SVG that it has not drawn.
 */
export default function PinStudio({pins}: {pins: readonly Pin[]}): ReactElement {
  // A pin with a photo stays, so that its next look has the photo from the first frame.
  const wanted = pins.filter(
    ({look}) => !pinPictures.get(lookKey(look)) || (look.kind === 'person' && look.photoUrl),
  );
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      {wanted.map(({key, look}) => (
        <PinSnapshot key={key} look={look} />
      ))}
    </View>
  );
}
