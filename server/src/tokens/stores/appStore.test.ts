import {afterAll, expect, test} from 'vitest';

import {startPostOffice} from '../../accounts/testing/postOffice';
import {nodeApi} from '../../nodeClient';
import {testServer} from '../../testing/testServer';
import {startAppleAuthority} from './testing/appleAuthority';

const APP = {bundleId: 'com.example.radio', appAppleId: 1234};
const [apple, impostor] = [await startAppleAuthority(), await startAppleAuthority()];
afterAll(() => [apple, impostor].forEach(({close}) => close()));

async function openShop(sandboxBuyers: string[] = []) {
  const office = await startPostOffice();
  const appStore = {...APP, rootCertificates: [apple.root]};
  const {url} = await testServer({...office.settings, appStore, sandboxBuyers});
  const buyer = await office.signIn(url, 'dana@example.com');
  const transaction = (changes = {}) => ({
    ...APP,
    transactionId: '2000000001',
    productId: 'tokens_50',
    quantity: 1,
    appAccountToken: buyer.id.toUpperCase(),
    environment: 'Production',
    ...changes,
  });
  return {
    transaction,
    stranger: () => office.signIn(url, 'lee@example.com'),
    pool: async () => (await buyer.api('getWallet')).pool,
    post: (receipt, {api} = buyer, store: 'apple' | 'google' | 'local' = 'apple') =>
      api('verifyReceipt', {body: {store, receipt}}),
    notify(notificationType, {sign = apple.sign, environment = 'Production', signedDate = 1} = {}) {
      const signedTransactionInfo = sign(transaction({environment}));
      const signedPayload = sign({
        notificationType,
        signedDate,
        data: {...APP, environment, signedTransactionInfo},
      });
      return nodeApi(url)('appStoreNotification', {body: {signedPayload}});
    },
  };
}

test('a signed purchase is credited once, by its quantity, to its buyer alone', async () => {
  const {post, transaction, pool, stranger} = await openShop();
  const receipt = apple.sign(transaction({quantity: 2}));
  await expect(post(receipt, await stranger())).rejects.toMatchObject({code: 'wrong_account'});
  await Promise.all([post(receipt), post(receipt)]);
  expect(await pool()).toBe(100);
});

test('receipts that Apple does not vouch for add nothing', async () => {
  const {post, transaction, pool} = await openShop(['dana@example.com']);
  const signed = changes => apple.sign(transaction(changes));
  const [header, , signature] = signed({}).split('.');
  const edited = changes => [header, signed(changes).split('.')[1], signature].join('.');
  const refusals = [
    ['not a receipt', 'invalid_receipt'],
    [impostor.sign(transaction()), 'invalid_receipt'],
    [apple.signer('revoked')(transaction()), 'invalid_receipt'],
    [apple.signer('unreachable')(transaction()), 'store_unavailable'],
    [edited({productId: 'tokens_1000'}), 'invalid_receipt'],
    [edited({environment: 'Xcode'}), 'invalid_receipt'],
    [edited({environment: 'LocalTesting'}), 'invalid_receipt'],
    [signed({bundleId: 'com.example.other'}), 'invalid_receipt'],
    [signed({transactionId: undefined}), 'invalid_receipt'],
    [signed({productId: 'constructor'}), 'unknown_pack'],
    [signed({quantity: -1}), 'unknown_pack'],
    [signed({appAccountToken: undefined}), 'wrong_account'],
    [signed({revocationDate: Date.now()}), 'refunded'],
  ];
  for (const [receipt, code] of refusals) {
    await expect(post(receipt)).rejects.toMatchObject({code});
  }
  expect(await pool()).toBe(0);
});

test('serve takes no stand-in receipt, nor one from a store that is not set up', async () => {
  const {post} = await openShop(['dana@example.com']);
  for (const store of ['local', 'google'] as const) {
    await expect(post('tokens_50:1', undefined, store)).rejects.toMatchObject({
      code: 'store_not_set_up',
    });
  }
});

test('a sandbox purchase is credited to listed accounts only', async () => {
  const {post, transaction, pool, stranger, notify} = await openShop([' Dana@Example.com']);
  const unlisted = await stranger();
  const theirs = apple.sign(transaction({environment: 'Sandbox', appAccountToken: unlisted.id}));
  await expect(post(theirs, unlisted)).rejects.toMatchObject({code: 'sandbox_purchase'});

  await post(apple.sign(transaction({environment: 'Sandbox'})));
  await post(apple.sign(transaction({productId: 'tokens_10'})));
  expect(await pool()).toBe(60);
  await notify('REFUND', {environment: 'Sandbox'});
  expect(await pool()).toBe(10);
});

test('a refund takes the tokens back once, and its reversal returns them', async () => {
  const {post, transaction, pool, notify} = await openShop();
  await post(apple.sign(transaction()));
  await post(apple.sign(transaction({transactionId: '2000000002', productId: 'tokens_250'})));
  await notify('CONSUMPTION_REQUEST');
  await expect(notify('REFUND', {sign: impostor.sign})).rejects.toMatchObject({status: 400});
  expect(await pool()).toBe(300);

  await Promise.all([notify('REFUND'), notify('REFUND')]);
  expect((await post(apple.sign(transaction()))).pool).toBe(250);
  await Promise.all([2, 2].map(signedDate => notify('REFUND_REVERSED', {signedDate})));
  expect(await pool()).toBe(300);
  // Apple retries for days, so the refund may come again after its reversal.
  await notify('REFUND');
  expect(await pool()).toBe(300);
});

test('a receipt kept until after its refund is worthless', async () => {
  const {post, transaction, notify} = await openShop();
  await notify('REFUND');
  await expect(post(apple.sign(transaction()))).rejects.toMatchObject({code: 'refunded'});
});
