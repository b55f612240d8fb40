import type {ReactElement} from 'react';

import {errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {ConfirmSheet, ErrorState, LoadingState, Sheet} from 'src/components';
import {deleteAccount} from 'src/helpers/account';
import {countOf} from 'src/helpers/text';

const TITLE = 'Delete your account?';

export default function DeleteAccountSheet({onClose}: {onClose: () => void}): ReactElement {
  const {data: wallet, error, isFetching, refetch} = queries.useWalletQuery();

  // Nothing can be confirmed until the user has been told what it costs.
  if (!wallet || error || isFetching) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        {error && !isFetching ? (
          <ErrorState message={errorMessage(error)} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Sheet>
    );
  }

  const tokens = wallet.sites.reduce((sum, site) => sum + site.balance, wallet.pool);
  const loss = tokens
    ? `You will lose ${countOf(tokens, 'token')}.`
    : 'You have no tokens to lose.';
  return (
    <ConfirmSheet
      title={TITLE}
      message={`${loss} Your profile, locations and memberships are erased, and sites that you run are archived. Ledger rows are kept without your name. This cannot be undone.`}
      confirmTitle="Delete my account"
      onConfirm={deleteAccount}
      onClose={onClose}
    />
  );
}
