import type {ReactElement} from 'react';

import type {Site} from '@jobsite/core/protocol';
import Banner from 'src/components/indicators/Banner';
import {COLORS, SCREENS} from 'src/constants';
import {useAppNavigation} from 'src/navigation/types';

/** Tells a foreman that a live site has no tokens, and more sharply once it has cost someone. */
export default function OutOfTokensBanner({site}: {site: Site}): ReactElement | null {
  const navigation = useAppNavigation();
  if (site.role !== 'foreman' || site.status !== 'live') return null;
  if (!site.outOfTokens && site.tokenBalance > 0) return null;
  return (
    <Banner
      dot={site.outOfTokens ? COLORS.red : COLORS.amber}
      message={
        site.outOfTokens
          ? `Out of tokens at ${site.name}. Workers are waiting to get on the channel.`
          : `${site.name} needs a token for each worker, each day.`
      }
      action={{
        title: 'Top up',
        onPress: () =>
          navigation.navigate(
            SCREENS.TABS,
            {screen: SCREENS.TOKENS, params: {siteId: site.id}},
            {pop: true},
          ),
      }}
    />
  );
}
