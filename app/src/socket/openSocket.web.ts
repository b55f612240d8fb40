import {SUBPROTOCOL, TOKEN_SUBPROTOCOL_PREFIX} from '@jobsite/core/protocol';
import type {RadioSocket} from '@jobsite/core/radio';

/** A browser cannot set a header, and a token in the URL would end up in logs. */
export function openSocket(url: string, token: string): RadioSocket {
  return new WebSocket(url, [SUBPROTOCOL, TOKEN_SUBPROTOCOL_PREFIX + token]);
}
