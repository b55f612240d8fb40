import {i18n} from '@lingui/core';
import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {HistoryEntry} from '@jobsite/core/protocol';
import {AppText, Row} from 'src/components';
import {COLORS, SPACING} from 'src/constants';
import {shortTime} from 'src/helpers/time';

import {useSiteName} from '../useSiteName';
import {type SiteDay, dayName} from './DayPassesSheet';

interface Props {
  entry: HistoryEntry;
  onOpenDay: (day: SiteDay) => void;
}

function titleOf({kind, siteDelta}: HistoryEntry, siteName: string): string {
  const passes = -siteDelta;
  switch (kind) {
    case 'purchase':
      return t`Purchase`;
    case 'refund':
      return t`Store refund`;
    case 'grant':
      return t`Added by the operator`;
    case 'move':
      return siteDelta > 0 ? t`Moved to ${siteName}` : t`Moved back from ${siteName}`;
    case 'dayPass':
      return t`${plural(passes, {one: '# day pass', other: '# day passes'})} at ${siteName}`;
  }
}

export default function HistoryRow({entry, onOpenDay}: Props): ReactElement {
  const {siteId, day} = entry;
  const siteName = useSiteName(siteId);
  const sides = [
    {name: t`Pool`, delta: entry.poolDelta},
    {name: t`Site`, delta: entry.siteDelta},
  ].filter(side => side.delta !== 0);
  return (
    <Row
      testID="history-row"
      title={titleOf(entry, siteName)}
      subtitle={day ? `${dayName(day)} · ${t`See who`}` : shortTime(entry.at)}
      onPress={siteId && day ? () => onOpenDay({siteId, day}) : undefined}
      right={
        <View>
          {sides.map(({name, delta}) => (
            <View key={name} style={styles.side}>
              <AppText variant="caption">{name}</AppText>
              <AppText variant="strong" color={delta > 0 ? COLORS.green : COLORS.black}>
                {`${delta > 0 ? '+' : '−'}${i18n.number(Math.abs(delta))}`}
              </AppText>
            </View>
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  side: {flexDirection: 'row', alignItems: 'baseline', justifyContent: 'flex-end', gap: SPACING.xs},
});
