import {isIP} from 'node:net';

import {type Settings, isLoopback} from '../settings';
import {ApiError} from './apiError';

/**
 * Local mode signs anyone in as anyone, so no other page in the user's browser may reach it, nor a
 * stranger's host name that their DNS points here. `serve` takes bearer tokens, and needs no guard.
 */
export function checkOrigin({mode, host}: Settings, headers: Headers): void {
  if (mode !== 'local') return;
  const [askedHost, origin] = [headers.get('host'), headers.get('origin')];
  const name = askedHost?.replace(/:\d+$/, '') ?? '';
  const isThisMachine = isLoopback(name) || (!isLoopback(host) && isIP(name) !== 0);
  const isOwnPage = !origin || origin.split('://')[1] === askedHost;
  if (!isThisMachine || !isOwnPage) {
    throw new ApiError(403, 'other_origin', 'Local mode answers only its own address and pages.');
  }
}
