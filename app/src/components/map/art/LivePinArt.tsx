import {type ReactElement, memo} from 'react';

import type {PinLook} from '@jobsite/core/map';

import PinArt from './PinArt';
import {usePinPhoto} from './usePinPhoto';

/** A pin's picture as a view, with its photo once that arrives. */
function LivePinArt({look}: {look: PinLook}): ReactElement {
  return <PinArt look={look} photo={usePinPhoto(look)} />;
}

export default memo(LivePinArt);
