import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import EmptyState from './EmptyState';

interface Props {
  message: string;
  onRetry: () => unknown;
}

export default function ErrorState({message, onRetry}: Props): ReactElement {
  return (
    <EmptyState
      icon="cloud-off"
      title={t`This did not load`}
      message={message}
      action={{title: t`Try again`, onPress: onRetry}}
    />
  );
}
