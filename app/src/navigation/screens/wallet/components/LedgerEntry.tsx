import type {ReactElement} from 'react';

import type {LedgerKind, LedgerRow} from '@jobsite/core/protocol';
import {AppText, Row} from 'src/components';
import {COLORS} from 'src/constants';
import {shortTime} from 'src/helpers/time';
import {useAppSelector} from 'src/redux';
import {selectSite} from 'src/redux/sitesSlice';

function titleOf({kind, delta, workerName}: LedgerRow): string {
  const titles: Record<LedgerKind, string> = {
    purchase: 'Purchase',
    move: delta > 0 ? 'Moved in' : 'Moved out',
    dayPass: workerName ? `Day pass for ${workerName}` : 'Day pass',
    refund: 'Store refund',
    grant: 'Added by the operator',
  };
  return titles[kind];
}

export default function LedgerEntry({row}: {row: LedgerRow}): ReactElement {
  const siteName = useAppSelector(state => selectSite(state, row.siteId)?.name);
  const gained = row.delta > 0;
  return (
    <Row
      testID="ledger-row"
      title={titleOf(row)}
      subtitle={`${row.siteId ? (siteName ?? 'A site') : 'Pool'} · ${shortTime(row.at)}`}
      right={
        <AppText variant="strong" color={gained ? COLORS.green : COLORS.black}>
          {`${gained ? '+' : '−'}${Math.abs(row.delta).toLocaleString()}`}
        </AppText>
      }
    />
  );
}
