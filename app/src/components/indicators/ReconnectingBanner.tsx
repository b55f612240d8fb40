import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {useAppSelector} from 'src/redux';
import {selectLink} from 'src/redux/radioSlice';

import Banner from './Banner';

export default function ReconnectingBanner(): ReactElement | null {
  const reconnecting = useAppSelector(state => selectLink(state) === 'reconnecting');
  return reconnecting ? <Banner message={t`Reconnecting. This may be out of date.`} /> : null;
}
