import {USER_ID, install} from 'src/platform/testing/launch';

import type * as Billing from '.';

const WALLET = {pool: 50, sites: []};
const VERIFY = 'POST /tokens/verify';

async function shop(mode: 'local' | 'serve') {
  const phone = install('ios');
  await phone.launch();
  phone.store.dispatch(require('src/redux/sessionSlice').serverInfoReceived({mode}));
  phone.replies[VERIFY] = () => WALLET;
  return {...phone, ...(require('.') as typeof Billing)};
}

test("packs carry the store's prices, smallest first", async () => {
  const {billing} = await shop('serve');
  expect(await billing.listPacks()).toEqual([
    {id: 'tokens_10', tokens: 10, price: '€9.99'},
    {id: 'tokens_50', tokens: 50, price: '€44.99'},
  ]);
});

test("a purchase is made in the user's name, and finished only after it is credited", async () => {
  const {buyPack, storeKit, replies, bodiesOf} = await shop('serve');
  replies[VERIFY] = () => (storeKit.unfinished.length === 1 ? WALLET : null);
  expect(await buyPack('tokens_50')).toEqual({status: 'credited', wallet: WALLET});
  expect(storeKit.purchase).toHaveBeenCalledWith('tokens_50', USER_ID);
  expect(bodiesOf(VERIFY)).toEqual([{store: 'apple', receipt: 'jws.tokens_50'}]);
  expect(storeKit.unfinished).toEqual([]);
});

test('a purchase that the server never heard of is credited on the next connection', async () => {
  const {buyPack, storeKit, replies, connect} = await shop('serve');
  replies[VERIFY] = () => Promise.reject(new Error('No signal'));
  await expect(buyPack('tokens_50')).rejects.toThrow('do not buy it again');
  expect(storeKit.unfinished).toHaveLength(1);

  replies[VERIFY] = () => WALLET;
  await connect();
  expect(storeKit.unfinished).toEqual([]);
});

test('a cancelled, refused or pending purchase changes nothing until it is paid', async () => {
  const {buyPack, storeKit, bodiesOf, pass} = await shop('serve');
  for (const status of ['cancelled', 'pending']) {
    storeKit.purchase.mockResolvedValueOnce({status});
    expect(await buyPack('tokens_10')).toEqual({status});
  }
  storeKit.purchase.mockRejectedValueOnce(new Error('Card declined'));
  await expect(buyPack('tokens_10')).rejects.toThrow('The App Store could not do that');
  expect(bodiesOf(VERIFY)).toEqual([]);

  storeKit.unfinished.push({transactionId: '7', jws: 'late'});
  storeKit.emit('onTransaction');
  await pass();
  expect(bodiesOf(VERIFY)).toEqual([{store: 'apple', receipt: 'late'}]);
});

test('local mode buys from the stand-in, and never from the store', async () => {
  const {buyPack, storeKit, bodiesOf} = await shop('local');
  await buyPack('tokens_50');
  expect(bodiesOf(VERIFY)).toEqual([
    {store: 'local', receipt: expect.stringMatching(/^tokens_50:[0-9a-f-]{36}$/)},
  ]);
  expect(storeKit.purchase).not.toHaveBeenCalled();
});

test('with no store, nothing is on sale outside local mode', async () => {
  jest.doMock('./appStore', () => ({appStore: null}));
  const {billing, buyPack, selectCanBuy, store} = await shop('serve');
  jest.dontMock('./appStore');
  expect([selectCanBuy(store.getState()), await billing.listPacks()]).toEqual([false, []]);
  await expect(buyPack('tokens_10')).rejects.toThrow('cannot be bought');
});
