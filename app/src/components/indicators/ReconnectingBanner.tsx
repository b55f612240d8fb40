import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {useAppSelector} from 'src/redux';
import {selectIsReconnecting} from 'src/redux/radioSlice';

import Banner from './Banner';

export default function ReconnectingBanner(): ReactElement | null {
  const reconnecting = useAppSelector(selectIsReconnecting);
  return reconnecting ? <Banner message={t`Reconnecting. This may be out of date.`} /> : null;
}
