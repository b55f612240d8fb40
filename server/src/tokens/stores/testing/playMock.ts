import {generateKeyPairSync, verify} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {onTestFinished, vi} from 'vitest';

import {type Received, listen} from '../../../webhooks/testing/listen';

const packageName = 'com.example.radio';
const PURCHASES = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${packageName}/purchases/`;
const {publicKey, privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
const json = (status: number, body: object = {}) => ({
  status,
  headers: {'content-type': 'application/json'},
  body: JSON.stringify(body),
});

function grantAccess(form: string) {
  const [header, claims, signature] = new URLSearchParams(form).get('assertion')!.split('.');
  const signed = Buffer.from(`${header}.${claims}`);
  const {scope} = JSON.parse(Buffer.from(claims!, 'base64url').toString());
  return verify('sha256', signed, publicKey, Buffer.from(signature!, 'base64url')) &&
    scope === 'https://www.googleapis.com/auth/androidpublisher'
    ? json(200, {access_token: 'granted', expires_in: 3600, token_type: 'Bearer'})
    : json(400, {error: 'invalid_grant'});
}

/** Google's token endpoint and Play's purchase routes on loopback, with `fetch` sent to them. */
export async function startPlayMock() {
  const play = {
    purchases: new Map(),
    voided: [] as string[],
    consumed: [] as string[],
    /** Requests whose path includes this get a 403. */
    failing: null as string | null,
  };

  function answer({method, url, headers, body}: Received) {
    if (play.failing && url.includes(play.failing)) return json(403);
    if (url === '/oauth2.googleapis.com/token') return grantAccess(body);
    if (headers.authorization !== 'Bearer granted') return json(401);
    const [path, query] = url.replace(PURCHASES, '').split('?');
    if (path === 'voidedpurchases') {
      const at = Number(new URLSearchParams(query).get('token'));
      return json(200, {
        voidedPurchases: play.voided.slice(at, at + 1).map(purchaseToken => ({purchaseToken})),
        tokenPagination: at + 1 < play.voided.length ? {nextPageToken: `${at + 1}`} : undefined,
      });
    }
    for (const [token, purchase] of play.purchases) {
      const [{productId, productOfferDetails}] = purchase.productLineItem;
      if (method === 'GET' && path === `productsv2/tokens/${token}`) return json(200, purchase);
      if (method === 'POST' && path === `products/${productId}/tokens/${token}:consume`) {
        productOfferDetails.consumptionState = 'CONSUMPTION_STATE_CONSUMED';
        play.consumed.push(token);
        return {status: 204};
      }
    }
    return json(400, {error: {code: 400, message: 'Invalid Value'}});
  }

  const server = await listen(answer);
  const realFetch = fetch;
  vi.stubGlobal('fetch', (url: URL | string, options: RequestInit) =>
    realFetch(String(url).replace('https:/', server.url), options),
  );
  const folder = mkdtempSync(join(tmpdir(), 'ptt-play-'));
  const keyFile = join(folder, 'key.json');
  const private_key = privateKey.export({type: 'pkcs8', format: 'pem'});
  writeFileSync(keyFile, JSON.stringify({client_email: 'radio@example.com', private_key}));
  onTestFinished(() => {
    vi.unstubAllGlobals();
    server.close();
    rmSync(folder, {recursive: true});
  });
  return {play, googlePlay: {packageName, keyFile}};
}
