import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from 'src/components/buttons/Button';
import IconButton from 'src/components/buttons/IconButton';
import AppText from 'src/components/labels/AppText';
import {COLORS, SIZES, SPACING} from 'src/constants';
import {useAnnouncement} from 'src/hooks/ui/useAnnouncement';

import Dot from './Dot';

export interface Action {
  title: string;
  onPress: () => unknown;
  busy?: boolean;
}

interface Props {
  message: string;
  action?: Action;
  dot?: string;
  onHide?: () => void;
}

export default function Banner({message, action, dot = COLORS.amber, onHide}: Props): ReactElement {
  useAnnouncement(message);
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Dot color={dot} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && <Button compact {...action} />}
      {onHide && (
        <IconButton
          icon="x"
          label={t`Hide this warning`}
          size={SIZES.glove}
          onPress={onHide}
          style={styles.hide}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.banner,
  },
  message: {flex: 1},
  hide: {marginVertical: -SPACING.sm, marginLeft: -SPACING.md, marginRight: -SPACING.gutter},
});
