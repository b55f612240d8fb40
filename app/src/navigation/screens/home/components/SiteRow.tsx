import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Site, SiteStatus} from '@jobsite/core/protocol';
import {AppText, Badge, Dot, IconTile, Row} from 'src/components';
import {COLORS, SPACING} from 'src/constants';
import {countOf} from 'src/helpers/text';

const STATUS: Record<SiteStatus, {label: string; colour: string}> = {
  live: {label: 'Live', colour: COLORS.green},
  paused: {label: 'Paused', colour: COLORS.amber},
  archived: {label: 'Archived', colour: COLORS.slate},
};

interface Props {
  site: Site;
  /** Said in place of the counts, which the server keeps from someone who is not approved. */
  note?: string;
  onPress: () => void;
}

export default function SiteRow({site, note, onPress}: Props): ReactElement {
  const {label, colour} = STATUS[site.status];
  const counts = `${site.onShiftCount.toLocaleString()} on shift · ${countOf(site.tokenBalance, 'token')}`;
  const isOff = site.type === 'off';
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
      subtitle={`${isOff ? 'Off Site · ' : ''}${note ?? counts}`}
      right={
        <View style={styles.right}>
          <View style={styles.status}>
            <Dot color={colour} size={8} />
            <AppText variant="label" color={colour}>
              {label}
            </AppText>
          </View>
          <Badge count={site.pendingCount} suffix="pending" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  right: {alignItems: 'flex-end', gap: SPACING.xs},
  status: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
