import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, type IconName, IconTile} from 'src/components';
import {COLORS, SPACING} from 'src/constants';

const reasons = (): {icon: IconName; text: string}[] => [
  {
    icon: 'log-in',
    text: t`Your location joins and leaves sites for you, even when the app is closed. Choose “Always”.`,
  },
  {icon: 'users', text: t`On shift and on site, your crew sees your pin and can call you.`},
  {icon: 'eye-off', text: t`Off shift or off site, it is never shown or stored.`},
];

/** What the user is told before the phone asks for location. */
export default function LocationReasons(): ReactElement {
  return (
    <View style={styles.reasons}>
      {reasons().map(({icon, text}) => (
        <View key={icon} style={styles.reason}>
          <IconTile name={icon} size={40} ground={COLORS.white} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reasons: {gap: SPACING.md},
  reason: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});
