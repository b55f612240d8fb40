import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {ConfirmSheet, ErrorState, LoadingState, Sheet} from 'src/components';
import {deleteAccount} from 'src/helpers/account';

export default function DeleteAccountSheet({onClose}: {onClose: () => void}): ReactElement {
  const {data: wallet, error, isFetching, refetch} = queries.useWalletQuery();
  const title = t`Delete your account?`;

  // Nothing can be confirmed until the user has been told what it costs.
  if (!wallet || error || isFetching) {
    return (
      <Sheet title={title} onClose={onClose}>
        {error && !isFetching ? (
          <ErrorState message={errorMessage(error)} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Sheet>
    );
  }

  const tokens = wallet.sites.reduce((sum, site) => sum + site.balance, wallet.pool);
  const loss = plural(tokens, {
    0: 'You have no tokens to lose.',
    one: 'You will lose # token.',
    other: 'You will lose # tokens.',
  });
  const erasure = t`Your profile, locations and memberships are erased, and sites that you own are archived. Ledger rows are kept without your name. This cannot be undone.`;
  return (
    <ConfirmSheet
      title={title}
      message={`${loss} ${erasure}`}
      confirmTitle={t`Delete my account`}
      onConfirm={deleteAccount}
      onClose={onClose}
    />
  );
}
