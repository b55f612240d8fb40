import {expect, test} from 'vitest';

import {HOUR_MS} from '@jobsite/core/protocol';

import {startPostOffice} from '../../accounts/testing/postOffice';
import {testServer} from '../../testing/testServer';
import {startPlayMock} from './testing/playMock';

async function openShop() {
  const office = await startPostOffice();
  const {play, googlePlay} = await startPlayMock();
  const {url, clock} = await testServer({...office.settings, googlePlay});
  const buyer = await office.signIn(url, 'dana@example.com');
  return {
    play,
    clock,
    pool: async () => (await buyer.api('getWallet')).pool,
    post: receipt => buyer.api('verifyReceipt', {body: {store: 'google', receipt}}),
    sell(token, {purchaseState = 'PURCHASED', productId = 'tokens_50', ...rest} = {}) {
      const offer = {quantity: 1, consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED'};
      play.purchases.set(token, {
        purchaseStateContext: {purchaseState},
        productLineItem: [{productId, productOfferDetails: offer}],
        obfuscatedExternalAccountId: buyer.id,
        ...rest,
      });
      return token;
    },
  };
}

test('a pending purchase is credited when it clears, once, and then consumed', async () => {
  const {play, sell, post} = await openShop();
  await expect(post(sell('abc.AO-J1_x', {purchaseState: 'PENDING'}))).rejects.toMatchObject({
    code: 'purchase_pending',
  });
  expect(play.consumed).toEqual([]);
  expect((await post(sell('abc.AO-J1_x'))).pool).toBe(50);
  expect((await post('abc.AO-J1_x')).pool).toBe(50);
  expect(play.consumed).toEqual(['abc.AO-J1_x']);
});

test('a refused purchase is neither credited nor consumed', async () => {
  const {play, sell, post, pool} = await openShop();
  const refusals = [
    ['unknown', 'invalid_receipt'],
    ['../../voidedpurchases', 'invalid_receipt'],
    [sell('cancelled', {purchaseState: 'CANCELLED'}), 'invalid_receipt'],
    [
      sell('refunded', {productLineItem: [{productOfferDetails: {refundableQuantity: 0}}]}),
      'refunded',
    ],
    [sell('hat', {productId: 'hat'}), 'unknown_pack'],
    [sell('theirs', {obfuscatedExternalAccountId: 'someone'}), 'wrong_account'],
    [sell('free', {testPurchaseContext: {fopType: 'TEST'}}), 'sandbox_purchase'],
  ];
  for (const [receipt, code] of refusals) {
    await expect(post(receipt)).rejects.toMatchObject({code});
  }
  expect([await pool(), play.consumed]).toEqual([0, []]);
});

test('a failure at any step is made good by posting again', async () => {
  const {play, sell, post} = await openShop();
  sell('paid');
  for (play.failing of ['oauth2', 'productsv2']) {
    await expect(post('paid')).rejects.toMatchObject({status: 503});
  }
  play.failing = ':consume';
  expect([(await post('paid')).pool, play.consumed]).toEqual([50, []]);
  play.failing = null;
  expect([(await post('paid')).pool, play.consumed]).toEqual([50, ['paid']]);
});

test('voided purchases on every page are taken back', async () => {
  const {play, clock, sell, post, pool} = await openShop();
  await post(sell('kept', {productId: 'tokens_250'}));
  await post(sell('first'));
  await post(sell('second', {productId: 'tokens_10'}));
  play.voided = ['first', 'first', 'never-posted', 'second'];
  clock.skip(HOUR_MS);
  await expect.poll(pool).toBe(250);
});
