import {i18n} from '@lingui/core';
import {plural, t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';

import type {Site} from '@jobsite/core/protocol';
import Banner from 'src/components/indicators/Banner';
import {COLORS, SCREENS} from 'src/constants';
import {TOKEN_NEEDS, type TokenNeed, tokenCount, tokenNeed} from 'src/helpers/tokens';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectUser} from 'src/redux/sessionSlice';
import {selectSiteLabel} from 'src/redux/sitesSlice';

interface Props {
  sites: Site[];
  /** The site on screen, which is spoken of even before anyone has needed a token there. */
  openSiteId?: string;
}

function describe(need: TokenNeed, site: Site, siteName: string): string {
  if (need === 'out')
    return t`Out of tokens at ${siteName}. Workers are waiting to get on the channel.`;
  if (need === 'none') return t`${siteName} needs a token for each worker, each day.`;
  const [tokens, used] = [tokenCount(site.tokenBalance), i18n.number(site.usedToday)];
  return t`${siteName} has ${tokens} left, and used ${used} today.`;
}

/** Tells a foreman which of these sites needs tokens most, and how many others need them too. */
export default function TokenBanners({sites, openSiteId}: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const [lowHidden, setLowHidden] = useState(false);
  const [worst, ...others] = TOKEN_NEEDS.flatMap(need =>
    sites
      .filter(site => tokenNeed(site) === need && (need !== 'none' || site.id === openSiteId))
      .map(site => ({need, site})),
  );
  const siteName = useAppSelector(state => (worst ? selectSiteLabel(state, worst.site) : ''));
  const isOwner = useAppSelector(selectUser)?.id === worst?.site.ownerId;
  if (!worst || (worst.need === 'low' && lowHidden)) return null;

  const {need, site} = worst;
  const more = others.length;
  const sentences = [
    describe(need, site, siteName),
    more > 0 && plural(more, {one: '# more site is short.', other: '# more sites are short.'}),
    !isOwner && t`Ask its owner to top it up.`,
  ];
  const topUp = (): void =>
    navigation.navigate(
      SCREENS.TABS,
      {screen: SCREENS.TOKENS, params: {siteId: site.id}},
      {pop: true},
    );
  return (
    <Banner
      dot={need === 'out' ? COLORS.red : COLORS.amber}
      message={sentences.filter(Boolean).join(' ')}
      action={isOwner ? {title: t`Top up`, onPress: topUp} : undefined}
      // Tomorrow's need should not take a strip off the map all day.
      onHide={need === 'low' && openSiteId ? () => setLowHidden(true) : undefined}
    />
  );
}
