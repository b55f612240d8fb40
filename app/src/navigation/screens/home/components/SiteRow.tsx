import {type MessageDescriptor, i18n} from '@lingui/core';
import {msg, plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {NearbySite, Site, SiteStatus} from '@jobsite/core/protocol';
import {AppText, Badge, Dot, IconTile, Row} from 'src/components';
import {COLORS, SPACING} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {tokenCount} from 'src/helpers/tokens';
import {useAppSelector} from 'src/redux';
import {selectSite} from 'src/redux/sitesSlice';
import {selectStanding} from 'src/redux/standingSlice';

const STATUS: Record<SiteStatus, {label: MessageDescriptor; colour: string}> = {
  live: {label: msg`Live`, colour: COLORS.green},
  paused: {label: msg`Paused`, colour: COLORS.amber},
  archived: {label: msg`Archived`, colour: COLORS.slate},
};

interface Props {
  site: Site;
  onPress: () => void;
}

/** The server keeps the counts from someone who is not approved, so they are told why instead. */
function summaryOf(site: Site, membership: NearbySite['state'] | undefined): string {
  if (site.role === 'foreman' || membership === 'approved') {
    const {onShiftCount, tokenBalance} = site;
    return listFacts(plural(onShiftCount, {other: '# on shift'}), tokenCount(tokenBalance));
  }
  switch (membership) {
    case 'pending':
      return t`Waiting for approval`;
    case 'rejected':
      return t`Not approved today`;
    case 'blocked':
      return t`Blocked`;
    case 'offered':
      return t`Not joined`;
    case undefined:
      return t`You are not on site`;
  }
}

export default function SiteRow({site, onPress}: Props): ReactElement {
  const mainName = useAppSelector(state => selectSite(state, site.parentSiteId)?.name);
  const membership = useAppSelector(
    state => selectStanding(state)?.sites.find(({siteId}) => siteId === site.id)?.state,
  );
  const {label, colour} = STATUS[site.status];
  const {pendingCount} = site;
  const isOff = site.type === 'off';
  const kind = mainName ? t`Off Site of ${mainName}` : t`Off Site`;
  const summary = summaryOf(site, membership);
  const ground = isOff ? COLORS.cream : COLORS.periwinkle;
  return (
    <Row
      testID="site-row"
      onPress={onPress}
      left={
        <IconTile
          name={isOff ? 'flag' : 'map-pin'}
          ground={site.status === 'archived' ? COLORS.fill : ground}
        />
      }
      title={site.name}
      subtitle={isOff ? `${kind}\n${summary}` : summary}
      right={
        <View style={styles.right}>
          <View style={styles.status}>
            <Dot color={colour} size={8} />
            <AppText variant="label" color={colour}>
              {i18n._(label)}
            </AppText>
          </View>
          <Badge
            count={pendingCount}
            suffix={plural(pendingCount, {one: 'pending', other: 'pending'})}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  right: {alignItems: 'flex-end', gap: SPACING.xs},
  status: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
