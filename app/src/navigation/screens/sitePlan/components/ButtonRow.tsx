import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from 'src/components';
import {SPACING} from 'src/constants';

export default function ButtonRow({
  buttons,
}: {
  buttons: ComponentProps<typeof Button>[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button key={button.title} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
});
