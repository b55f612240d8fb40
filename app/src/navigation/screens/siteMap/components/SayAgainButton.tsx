import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, Icon, Touchable} from 'src/components';
import {FLOATING} from 'src/components/map';
import {COLORS, RADII, SIZES, SPACING} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {listFacts} from 'src/helpers/listFacts';
import {describeAge} from 'src/helpers/time';
import {useServerNow} from 'src/hooks/calls/useServerNow';
import {useAppSelector} from 'src/redux';
import {selectRecent} from 'src/redux/radioSlice';
import {radio} from 'src/socket/radio';

import CallsSheet from './sheets/CallsSheet';

const INSET = 6;

/** Plays the last transmission, and says how old it is. A long press lists the others. */
export default function SayAgainButton(): ReactElement | null {
  const [last] = useAppSelector(selectRecent);
  const now = useServerNow();
  const {present, dismiss} = useSheetHost();
  if (!last) return null;
  return (
    <Touchable
      onPress={() => radio.sayAgain()}
      onLongPress={() => present(<CallsSheet onClose={dismiss} />)}
      style={styles.target}>
      <View style={styles.face}>
        <Icon name="rotate-ccw" size={16} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={1}>
            {t`Say again`}
          </AppText>
          <AppText
            variant="caption"
            color={last.cutOff ? COLORS.amber : undefined}
            numberOfLines={1}>
            {listFacts(last.cutOff && t`Cut off`, describeAge(now - last.startedAt))}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {flexShrink: 1, padding: INSET},
  face: {
    ...FLOATING,
    minHeight: SIZES.glove - 2 * INSET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
  },
  text: {flexShrink: 1},
});
