import {t} from '@lingui/core/macro';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import IconButton from 'src/components/buttons/IconButton';
import Touchable from 'src/components/buttons/Touchable';
import Icon, {type IconName} from 'src/components/icons/Icon';
import AppText from 'src/components/labels/AppText';
import {COLORS, RADII, SIZES, SPACING} from 'src/constants';
import {useAnnouncement} from 'src/hooks/ui/useAnnouncement';

const MOODS = {
  on_air: {icon: 'radio', ground: COLORS.green},
  waiting: {icon: 'clock', ground: COLORS.slate},
  heard: {icon: 'check', ground: COLORS.black},
  partly: {icon: 'users', ground: COLORS.black},
  warning: {icon: 'alert-triangle', ground: COLORS.amber},
} satisfies Record<string, {icon: IconName; ground: string}>;

export type Mood = keyof typeof MOODS;

interface Props {
  mood: Mood;
  text: string;
  detail?: string;
  onPress?: () => void;
  onDismiss?: () => void;
  /** A button beside the text. */
  action?: ReactNode;
  /** Shown under the text. */
  children?: ReactNode;
}

/** One line about the user's own transmission. Touches pass through one that offers nothing. */
export default function Notice(props: Props): ReactElement {
  const {mood, text, detail, onPress, onDismiss, action, children} = props;
  useAnnouncement(text);
  const {icon, ground} = MOODS[mood];
  const Summary = onPress ? Touchable : View;
  return (
    <View
      testID="talk-notice"
      pointerEvents={onPress || onDismiss || action ? 'auto' : 'none'}
      style={[styles.notice, {backgroundColor: ground}]}>
      <View style={styles.row}>
        <Summary
          onPress={onPress}
          style={[styles.summary, !!(onDismiss || action) && styles.beside]}>
          <Icon name={icon} size={18} color={COLORS.white} />
          <View style={styles.text}>
            <AppText variant="strong" color={COLORS.white} numberOfLines={2}>
              {text}
            </AppText>
            {detail ? (
              <AppText variant="caption" color={COLORS.white} numberOfLines={2}>
                {detail}
              </AppText>
            ) : null}
          </View>
        </Summary>
        {action}
        {onDismiss && (
          <IconButton
            icon="x"
            label={t`Dismiss`}
            size={SIZES.glove}
            color={COLORS.white}
            onPress={onDismiss}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {maxWidth: '100%', marginVertical: SPACING.sm, borderRadius: RADII.button},
  row: {flexDirection: 'row', alignItems: 'center'},
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 42,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  beside: {paddingRight: SPACING.xs},
  text: {flexShrink: 1},
});
