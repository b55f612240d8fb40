import {t} from '@lingui/core/macro';
import {type ReactElement, useCallback, useEffect, useState} from 'react';

import {queries} from 'src/apis/queries';
import {
  Banner,
  EmptyState,
  ErrorState,
  Header,
  LoadingState,
  PagedList,
  Screen,
} from 'src/components';
import {useWallet} from 'src/hooks/tokens/useWallet';
import type {TabProps} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectOwnSites} from 'src/redux/sitesSlice';

import Balances from './components/Balances';
import DayPassesSheet, {type SiteDay} from './components/DayPassesSheet';
import HistoryFilter from './components/HistoryFilter';
import HistoryRow from './components/HistoryRow';
import MoveSheet from './components/MoveSheet';
import {useSiteName} from './useSiteName';

export default function WalletScreen({navigation, route}: TabProps<'Tokens'>): ReactElement {
  const sites = useAppSelector(selectOwnSites);
  const {pool, error, mayBeOld, refresh} = useWallet();
  const [filterId, setFilterId] = useState<string>();
  const history = queries.useHistoryInfiniteQuery({siteId: filterId});
  const [chosenId, setChosenId] = useState<string>();
  const [openDay, setOpenDay] = useState<SiteDay>();
  const toppingUp = sites.find(site => site.id === route.params?.siteId);
  const siteName = useSiteName(toppingUp?.id);

  const closeMove = useCallback(() => {
    setChosenId(undefined);
    navigation.setParams({siteId: undefined});
  }, [navigation]);
  // Leaving the screen gives the top-up up.
  useEffect(() => navigation.addListener('blur', closeMove), [navigation, closeMove]);

  const header = <Header title={t`Tokens`} />;
  if (pool === undefined) {
    return (
      <Screen header={header}>
        {error ? <ErrorState message={error} onRetry={refresh} /> : <LoadingState />}
      </Screen>
    );
  }

  // A top-up shortcut goes straight to the move, or does so as soon as there is something to move.
  const moving = sites.find(site => site.id === chosenId) ?? (pool > 0 ? toppingUp : undefined);

  return (
    <Screen header={header}>
      {mayBeOld && (
        <Banner
          message={t`These figures may be out of date. Check them before you buy.`}
          action={{title: t`Refresh`, onPress: refresh}}
        />
      )}
      {!mayBeOld && toppingUp && pool <= 0 && (
        <Banner message={t`Your pool is empty. Add tokens, then move them to ${siteName}.`} />
      )}
      <PagedList
        query={history}
        header={
          <>
            <Balances pool={pool} sites={sites} onMove={setChosenId} />
            <HistoryFilter siteId={filterId} onChange={setFilterId} />
          </>
        }
        renderItem={entry => <HistoryRow entry={entry} onOpenDay={setOpenDay} />}
        empty={
          <EmptyState
            icon="list"
            title={t`Nothing yet`}
            message={t`Every purchase, move and day pass is listed here.`}
          />
        }
      />
      {moving && <MoveSheet site={moving} pool={pool} onClose={closeMove} />}
      {openDay && <DayPassesSheet {...openDay} onClose={() => setOpenDay(undefined)} />}
    </Screen>
  );
}
