import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {api, errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconTile,
  LoadingState,
  Row,
  Screen,
  showToast,
} from 'src/components';
import {useAction} from 'src/hooks/ui/useAction';

export default function BlockedSitesScreen(): ReactElement {
  const {data, error, refetch} = queries.useBlocksQuery();
  const unblock = useAction(async (siteId: string) => {
    await api('unblockSite', {id: siteId});
    await refetch();
  }, showToast);

  function content(): ReactElement | ReactElement[] {
    if (error) return <ErrorState message={errorMessage(error)} onRetry={refetch} />;
    if (!data) return <LoadingState />;
    if (data.items.length === 0) {
      return (
        <EmptyState
          icon="slash"
          title={t`No blocked sites`}
          message={t`If you are joined to a site that is not yours, tap the status line on Sites to block it.`}
        />
      );
    }
    return data.items.map(({siteId, name}) => (
      <Row
        key={siteId}
        title={name}
        left={<IconTile name="slash" />}
        accessory={
          <Button
            compact
            kind="secondary"
            title={t`Unblock`}
            aria-label={t`Unblock ${name}`}
            onPress={() => unblock.run(siteId)}
          />
        }
      />
    ));
  }

  return (
    <Screen scroll header={<Header back title={t`Blocked sites`} />}>
      {content()}
    </Screen>
  );
}
