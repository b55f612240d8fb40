import type {IncomingMessage} from 'node:http';
import {isIP} from 'node:net';

import {ApiError} from '../http/apiError';
import {type Settings, isLoopback} from '../settings';

/**
 * Local mode signs anyone in as anyone, so no other page in the user's browser may reach it, nor a
 * stranger's host name that their DNS points here. `serve` takes bearer tokens, and needs no guard.
 */
export function originGuard({mode, host}: Settings): (request: IncomingMessage) => void {
  return ({headers}) => {
    if (mode !== 'local') return;
    const name = headers.host?.replace(/:\d+$/, '') ?? '';
    const isThisMachine = isLoopback(name) || (!isLoopback(host) && isIP(name) !== 0);
    const isOwnPage = !headers.origin || headers.origin.split('://')[1] === headers.host;
    if (!isThisMachine || !isOwnPage) {
      throw new ApiError(403, 'other_origin', 'Local mode answers only its own address and pages.');
    }
  };
}
