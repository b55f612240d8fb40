import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {SiteMap} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {AppText, Button, showToast} from 'src/components';
import {COLORS, RADII, SPACING} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';

import {useGroupsElsewhere} from '../hooks/useGroupsElsewhere';

interface Props {
  map: SiteMap;
  /** How many jobs to offer, newest first. */
  most?: number;
  onCopied?: () => void;
}

/** Offers the groups that this foreman set up on other jobs. */
export default function GroupsElsewhere({map, most, onCopied}: Props): ReactElement[] {
  const sources = useGroupsElsewhere(map).slice(0, most);
  const copy = useAction(async (fromSiteId: string) => {
    await api('copyGroups', {id: map.mapId, body: {fromSiteId}});
    onCopied?.();
  }, showToast);

  return sources.map(({site: {id, name: siteName}, groups}) => (
    <View key={id} style={styles.offer}>
      <View style={styles.text}>
        <AppText variant="label">{t`Your groups at ${siteName}`}</AppText>
        <AppText variant="quiet" numberOfLines={2}>
          {groups.map(({name}) => name).join(', ')}
        </AppText>
      </View>
      <Button
        compact
        title={t`Use here`}
        aria-label={t`Use here: your groups at ${siteName}`}
        busy={copy.busy}
        onPress={() => copy.run(id)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: COLORS.banner,
  },
  text: {flex: 1},
});
