import {type ReactElement, memo, useRef} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import type Svg from 'react-native-svg';

import {type PinLook, lookKey} from '@jobsite/core/map';

import PinArt from '../art/PinArt';
import {frameOf} from '../art/measures';
import {usePinPhoto} from '../art/usePinPhoto';
import {pinPictures} from './pinPictures';

/**
 * Takes a picture of each look that one pin has. Android reports no load for a cached photo, so the
 * art is laid out and taken afresh when its photo's file is known.
 */
function PinSnapshot({look}: {look: PinLook}): ReactElement {
  const svg = useRef<Svg>(null);
  const photo = usePinPhoto(look);
  const take = (): void => {
    const art = svg.current;
    const {width, height} = frameOf(look);
    // iOS needs the size in points. Android would read it as pixels, and knows its own.
    const size = Platform.OS === 'ios' ? {width, height} : undefined;
    requestAnimationFrame(() => {
      if (art !== svg.current) return;
      art?.toDataURL(png => {
        if (png) pinPictures.put(lookKey(look), `data:image/png;base64,${png}`);
      }, size);
    });
  };
  return (
    <View
      key={lookKey(look) + photo.uri}
      testID="pin-snapshot"
      collapsable={false}
      onLayout={take}
      style={styles.snapshot}>
      <PinArt ref={svg} look={look} photo={{uri: photo.uri, onLoad: take}} />
    </View>
  );
}

export default memo(PinSnapshot);

const styles = StyleSheet.create({
  snapshot: {position: 'absolute'},
});
