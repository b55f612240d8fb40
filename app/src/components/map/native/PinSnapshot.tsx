import {type ReactElement, memo, useRef} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import type Svg from 'react-native-svg';

import type {PinLook} from '@jobsite/core/map';

import PinArt from '../art/PinArt';
import {frameOf} from '../art/measures';
import {pictureKeyOf, pinPictures} from './pinPictures';

/** Takes one look's picture. Android reports no load for a cached photo, so it never waits for one. */
function PinSnapshot({look}: {look: PinLook}): ReactElement {
  const svg = useRef<Svg>(null);
  const take = (): void => {
    const {width, height} = frameOf(look);
    // iOS needs the size in points. Android would read it as pixels, and knows its own.
    const size = Platform.OS === 'ios' ? {width, height} : undefined;
    requestAnimationFrame(() =>
      svg.current?.toDataURL(png => {
        if (png) pinPictures.put(pictureKeyOf(look), `data:image/png;base64,${png}`);
      }, size),
    );
  };
  return (
    <View testID="pin-sitting" collapsable={false} onLayout={take} style={styles.sitting}>
      <PinArt ref={svg} look={look} onPhotoLoad={take} />
    </View>
  );
}

export default memo(PinSnapshot);

const styles = StyleSheet.create({
  sitting: {position: 'absolute'},
});
