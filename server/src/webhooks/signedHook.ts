import {createHmac} from 'node:crypto';

import {SECOND_MS} from '@jobsite/core/protocol';

import type {Hook} from '../settings';

const TIMEOUT_MS = 8 * SECOND_MS;

/** Posts JSON, signed together with the time so that the receiver can refuse a replay. */
export async function postSigned({url, secret}: Hook, message: object): Promise<void> {
  const body = JSON.stringify(message);
  const timestamp = String(Math.floor(Date.now() / SECOND_MS));
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-jobsite-timestamp': timestamp,
      'x-jobsite-signature': createHmac('sha256', secret)
        .update(`${timestamp}.${body}`)
        .digest('hex'),
    },
    body,
    // Codes and device tokens go to the address that the operator named, and no further.
    redirect: 'manual',
    proxy: false,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The hook answered ${response.status}`);
}
