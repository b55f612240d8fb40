import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import Icon, {type IconName} from 'src/components/icons/Icon';
import type {Action} from 'src/components/indicators/Banner';
import AppText from 'src/components/labels/AppText';
import {COLORS, SPACING} from 'src/constants';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
  children?: ReactNode;
}

export default function EmptyState({icon, title, message, action, children}: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={36} color={COLORS.accent} />
      <AppText variant="heading" centred style={styles.title}>
        {title}
      </AppText>
      <AppText variant="quiet" centred style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  title: {marginTop: SPACING.sm},
  message: {maxWidth: 300},
  action: {marginTop: SPACING.md, minWidth: 180},
});
