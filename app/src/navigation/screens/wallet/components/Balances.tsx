import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Site} from '@jobsite/core/protocol';
import {AppText, Button, Row, Section} from 'src/components';
import {COLORS, RADII, SPACING} from 'src/constants';
import {countOf} from 'src/helpers/text';

import Packs from './Packs';

interface Props {
  pool: number;
  sites: Site[];
  onMove: (siteId: string) => void;
}

export default function Balances({pool, sites, onMove}: Props): ReactElement {
  return (
    <>
      <View style={styles.pool}>
        <AppText variant="label">In your pool</AppText>
        <AppText testID="pool" variant="figure">
          {pool.toLocaleString()}
        </AppText>
        <AppText variant="quiet" color={COLORS.charcoal}>
          One token puts one worker on a site’s channel for one day.
        </AppText>
      </View>
      <Section title="Buy a pack">
        <Packs />
      </Section>
      {sites.length > 0 && (
        <Section title="On your sites">
          {sites.map(({id, name, tokenBalance, outOfTokens}) => (
            <Row
              key={id}
              testID="site-balance"
              title={name}
              subtitle={outOfTokens ? 'Out of tokens' : countOf(tokenBalance, 'token')}
              accessory={
                <Button
                  compact
                  kind="secondary"
                  title="Move"
                  aria-label={`Move tokens for ${name}`}
                  onPress={() => onMove(id)}
                />
              }
            />
          ))}
        </Section>
      )}
      <Section title="History" />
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
