import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {Sheet} from 'src/components';

import RecentCalls from '../RecentCalls';

export default function CallsSheet({onClose}: {onClose: () => void}): ReactElement {
  return (
    <Sheet
      flush
      title={t`Recent calls`}
      subtitle={t`A missed call can be played for 10 minutes`}
      onClose={onClose}>
      <RecentCalls />
    </Sheet>
  );
}
