import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {t} from '@lingui/core/macro';
import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import IconButton from 'src/components/buttons/IconButton';
import SheetRadioBar, {SHEET_RADIO_HEIGHT} from 'src/components/calls/SheetRadioBar';
import AppText from 'src/components/labels/AppText';
import {COLORS, RADII, SPACING} from 'src/constants';
import {useColumnMargin} from 'src/hooks/ui/useColumnMargin';

import {ignoreOpeningTouch} from './ignoreOpeningTouch';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Nearly the whole screen, for a list that scrolls by itself. Otherwise it fits its content. */
  tall?: boolean;
  /** No side gutters, for rows that bring their own. */
  flush?: boolean;
  children: ReactNode;
}

const TALL = ['100%'];

/** Open for as long as it is rendered. The modal around it holds focus and takes the back key. */
export default function Sheet({
  title,
  subtitle,
  onClose,
  tall = false,
  flush = false,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const marginHorizontal = useColumnMargin();
  const content = (
    <View style={[tall && styles.fill, {paddingBottom: insets.bottom + SPACING.gutter}]}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {subtitle ? <AppText variant="quiet">{subtitle}</AppText> : null}
        </View>
        <IconButton icon="x" label={t`Close`} onPress={onClose} />
      </View>
      <View style={[tall && styles.fill, !flush && styles.padded]}>{children}</View>
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <View ref={ignoreOpeningTouch} style={styles.fill}>
        <GestureHandlerRootView style={styles.fill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
          <BottomSheet
            // By default the sheet reads as one slider, which hides what is in it.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            handleComponent={null}
            backgroundComponent={null}
            enablePanDownToClose
            enableContentPanningGesture={!tall}
            enableDynamicSizing={!tall}
            snapPoints={tall ? TALL : undefined}
            keyboardBlurBehavior="restore"
            topInset={insets.top + SHEET_RADIO_HEIGHT}
            onClose={onClose}
            style={[styles.sheet, {marginHorizontal}]}>
            {tall ? (
              content
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {content}
              </BottomSheetScrollView>
            )}
          </BottomSheet>
          <SheetRadioBar />
        </GestureHandlerRootView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: COLORS.backdrop},
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.white,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  padded: {gap: SPACING.md, paddingHorizontal: SPACING.gutter},
});
