import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Site} from '@jobsite/core/protocol';
import {AppText, Section} from 'src/components';
import {COLORS, RADII, SPACING} from 'src/constants';

import Packs from './Packs';
import SiteBalance from './SiteBalance';

interface Props {
  pool: number;
  sites: Site[];
  onMove: (siteId: string) => void;
}

export default function Balances({pool, sites, onMove}: Props): ReactElement {
  return (
    <>
      <View style={styles.pool}>
        <AppText variant="label">{t`In your pool`}</AppText>
        <AppText testID="pool" variant="figure">
          {i18n.number(pool)}
        </AppText>
        <AppText variant="quiet" color={COLORS.charcoal}>
          {t`One token puts one worker on a site’s channel for one day.`}
        </AppText>
      </View>
      <Section title={t`Buy a pack`}>
        <Packs />
      </Section>
      {sites.length > 0 && (
        <Section title={t`On your sites`}>
          {sites.map(site => (
            <SiteBalance key={site.id} site={site} onMove={() => onMove(site.id)} />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pool: {
    marginHorizontal: SPACING.gutter,
    marginVertical: SPACING.sm,
    padding: SPACING.gutter,
    borderRadius: RADII.button,
    backgroundColor: COLORS.lilac,
  },
});
