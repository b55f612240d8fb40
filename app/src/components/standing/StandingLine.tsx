import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {BELIEVABLE_ACCURACY_M, mapIdOf} from '@jobsite/core/rules';
import {AppText, Button, Dot, Icon, Touchable, showToast} from 'src/components';
import ReconnectingBanner from 'src/components/indicators/ReconnectingBanner';
import {COLORS, SIZES, SPACING} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {useAppSelector} from 'src/redux';
import {selectLink} from 'src/redux/radioSlice';
import {selectOwnSites, selectSite} from 'src/redux/sitesSlice';
import {selectStanding} from 'src/redux/standingSlice';
import {startShift} from 'src/shift';

import StandingSheet from './StandingSheet';
import {describeStanding} from './describeStanding';

const DOTS = {good: COLORS.green, waiting: COLORS.amber, stopped: COLORS.red, idle: COLORS.outline};

/** Where the user stands, and the next step. On a map, pass the site that it shows. */
export default function StandingLine({siteId}: {siteId?: string}): ReactElement {
  const standing = useAppSelector(selectStanding);
  const shown = useAppSelector(state => selectSite(state, siteId));
  const runsSites = useAppSelector(state => selectOwnSites(state).length > 0);
  const poorLocation = useAppSelector(
    state => (state.location.fix?.accuracyM ?? 0) > BELIEVABLE_ACCURACY_M,
  );
  const reconnecting = useAppSelector(selectLink) === 'reconnecting';
  const [open, setOpen] = useState(false);
  const shift = useAction(startShift, showToast);
  if (!standing) return <ReconnectingBanner />;

  const active = standing.sites.find(site => site.siteId === standing.activeSiteId);
  const onThisMap = shown && standing.status === 'on_channel' && active?.mapId === mapIdOf(shown);
  const ownSiteShown =
    shown?.role === 'foreman' && shown.status === 'live' && !onThisMap ? shown : undefined;
  const {tone, state, next, start} = describeStanding(standing, {
    reconnecting,
    poorLocation,
    runsSites,
    shownSiteId: siteId,
    ownSiteShown,
  });

  return (
    <View testID="standing" style={[styles.line, reconnecting && styles.reconnecting]}>
      <Touchable aria-live="polite" onPress={() => setOpen(true)} style={styles.summary}>
        <Dot color={DOTS[tone]} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {state}
          </AppText>
          <AppText variant="caption">{next}</AppText>
        </View>
        {!start && <Icon name="chevron-down" size={18} color={COLORS.slate} />}
      </Touchable>
      {start && (
        <Button
          compact
          hitSlop={6}
          title={start.title}
          busy={shift.busy}
          onPress={() => shift.run(start.siteId)}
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
