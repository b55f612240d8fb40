import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {AppText, Button, Dot, Icon, Touchable, showToast} from 'src/components';
import ReconnectingBanner from 'src/components/indicators/ReconnectingBanner';
import {COLORS, SIZES, SPACING} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {useAnnouncement} from 'src/hooks/ui/useAnnouncement';
import {type RootState, useAppSelector} from 'src/redux';
import {selectWorking} from 'src/redux/phoneSlice';
import {selectStanding} from 'src/redux/standingSlice';
import {startShift} from 'src/shift';

import StandingSheet from './StandingSheet';
import {selectCircumstances} from './circumstances';
import {describeStanding} from './describeStanding';

const DOTS = {good: COLORS.green, waiting: COLORS.amber, stopped: COLORS.red, idle: COLORS.outline};

const selectShiftAwaitsPick = (state: RootState): boolean =>
  selectWorking(state) && state.standing.isLive && selectStanding(state)?.status === 'must_pick';

/** Where the user stands, and the next step. On a map, pass the site that it shows. */
export default function StandingLine({siteId}: {siteId?: string}): ReactElement {
  const standing = useAppSelector(selectStanding);
  const circumstances = useAppSelector(state => selectCircumstances(state, siteId), shallowEqual);
  const [open, setOpen] = useState(false);
  const shift = useAction(startShift, showToast);

  const awaitsPick = useAppSelector(selectShiftAwaitsPick);
  const focused = useIsFocused();
  useEffect(() => setOpen(awaitsPick && focused), [awaitsPick, focused]);

  const summary = standing && describeStanding(standing, circumstances);
  useAnnouncement(summary?.state);
  if (!standing || !summary) return <ReconnectingBanner />;
  const {tone, state, next, button} = summary;

  return (
    <View
      testID="standing"
      style={[styles.line, circumstances.link === 'reconnecting' && styles.reconnecting]}>
      <Touchable aria-live="polite" onPress={() => setOpen(true)} style={styles.summary}>
        <Dot color={DOTS[tone]} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {state}
          </AppText>
          <AppText variant="caption">{next}</AppText>
        </View>
        {!button && <Icon name="chevron-down" size={18} color={COLORS.slate} />}
      </Touchable>
      {button && (
        <Button
          compact
          hitSlop={6}
          title={button.title}
          busy={shift.busy}
          onPress={() => (button.does === 'list' ? setOpen(true) : shift.run(button.siteId))}
        />
      )}
      {open && <StandingSheet standing={standing} title={state} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: COLORS.fill,
  },
  reconnecting: {backgroundColor: COLORS.banner},
  summary: {
    flex: 1,
    minHeight: SIZES.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});
