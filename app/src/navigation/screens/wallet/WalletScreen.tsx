import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect, useRef, useState} from 'react';

import {SECOND_MS} from '@jobsite/core/protocol';
import {errorMessage} from 'src/apis';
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
import {useDebounced} from 'src/hooks/ui/useDebounced';
import type {TabProps} from 'src/navigation/types';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectOwnSites} from 'src/redux/sitesSlice';

import Balances from './components/Balances';
import LedgerEntry from './components/LedgerEntry';
import MoveSheet from './components/MoveSheet';

export default function WalletScreen({navigation, route}: TabProps<'Tokens'>): ReactElement {
  const dispatch = useAppDispatch();
  const sites = useAppSelector(selectOwnSites);
  const wallet = queries.useWalletQuery();
  const ledger = queries.useLedgerInfiniteQuery();
  const [chosenId, setChosenId] = useState<string>();

  // Site balances arrive live. When they have moved, so has the ledger.
  const opened = useRef(false);
  const focused = useIsFocused();
  const balances = useDebounced(sites.map(site => site.tokenBalance).join(), SECOND_MS);
  useEffect(() => {
    if (focused && opened.current) dispatch(queries.util.invalidateTags(['Wallet']));
    opened.current = true;
  }, [dispatch, focused, balances]);

  const header = <Header title="Tokens" />;
  if (!wallet.data) {
    return (
      <Screen header={header}>
        {wallet.error ? (
          <ErrorState message={errorMessage(wallet.error)} onRetry={wallet.refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  // A top-up shortcut goes straight to the move, or does so as soon as there is something to move.
  const {pool} = wallet.data;
  const toppingUp = sites.find(site => site.id === route.params?.siteId);
  const moving = sites.find(site => site.id === chosenId) ?? (pool > 0 ? toppingUp : undefined);

  function closeMove(): void {
    setChosenId(undefined);
    navigation.setParams({siteId: undefined});
  }

  return (
    <Screen header={header}>
      {toppingUp && pool === 0 && (
        <Banner message={`Your pool is empty. Add tokens, then move them to ${toppingUp.name}.`} />
      )}
      <PagedList
        query={ledger}
        header={<Balances pool={pool} sites={sites} onMove={setChosenId} />}
        renderItem={row => <LedgerEntry row={row} />}
        empty={
          <EmptyState
            icon="list"
            title="Nothing yet"
            message="Every purchase, move and day pass is listed here."
          />
        }
      />
      {moving && focused && <MoveSheet site={moving} pool={pool} onClose={closeMove} />}
    </Screen>
  );
}
