import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {photoUri} from 'src/apis';
import Icon from 'src/components/icons/Icon';
import AppText from 'src/components/labels/AppText';
import {COLORS, RADII, SIZES, tradeColour} from 'src/constants';
import {initialsOf} from 'src/helpers/text';
import {usePicture} from 'src/socket/spareLink';

interface Props {
  person: {displayName: string; photoUrl: string | null; trade: string | null};
  size?: number;
  /** The colour of a ring inside the avatar's size. */
  ring?: string;
  /** A picture on this phone, shown in place of the person's own. */
  uri?: string;
}

/** A photo, over initials on the trade's colour that show until it loads. */
export default function Avatar({
  person,
  size = SIZES.avatar,
  ring,
  uri: chosenUri,
}: Props): ReactElement {
  const {url, onLoad} = usePicture(person.photoUrl);
  const uri = chosenUri ?? photoUri(url);
  const initials = initialsOf(person.displayName);
  return (
    <View
      aria-hidden
      style={[{width: size, height: size}, ring ? [styles.ring, {borderColor: ring}] : null]}>
      <View style={[styles.face, {backgroundColor: tradeColour(person.trade)}]}>
        {initials ? (
          <AppText
            variant="strong"
            color={COLORS.white}
            allowFontScaling={false}
            style={{fontSize: size * 0.34, lineHeight: size * 0.5}}>
            {initials}
          </AppText>
        ) : (
          <Icon name="user" size={size * 0.45} color={COLORS.white} />
        )}
        {uri && (
          <Image
            source={uri}
            onLoad={onLoad}
            recyclingKey={uri}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {borderWidth: 3, padding: 2, borderRadius: RADII.round},
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
});
