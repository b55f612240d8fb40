import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, Icon, Touchable} from 'src/components';
import {COLORS, PALETTE, RADII} from 'src/constants';

interface Props {
  value: string;
  onChange: (colour: string) => void;
}

const swatches = (): [name: string, colour: string][] => [
  [t`Ochre`, PALETTE.Ochre],
  [t`Blue`, PALETTE.Blue],
  [t`Brown`, PALETTE.Brown],
  [t`Violet`, PALETTE.Violet],
  [t`Green`, PALETTE.Green],
  [t`Teal`, PALETTE.Teal],
  [t`Olive`, PALETTE.Olive],
  [t`Navy`, PALETTE.Navy],
];

export default function ColourChoice({value, onChange}: Props): ReactElement {
  return (
    <View>
      <AppText variant="label">{t`Colour`}</AppText>
      <View role="radiogroup" aria-label={t`Colour`} style={styles.choices}>
        {swatches().map(([name, colour]) => {
          const chosen = colour === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={chosen}
              onPress={() => onChange(colour)}
              style={styles.choice}>
              <View style={[styles.swatch, {backgroundColor: colour}]}>
                {chosen && <Icon name="check" size={20} color={COLORS.white} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', marginHorizontal: -6},
  choice: {flex: 1, maxWidth: 56, height: 48, alignItems: 'center', justifyContent: 'center'},
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
