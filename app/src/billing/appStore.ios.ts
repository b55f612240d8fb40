import {type PackId, TOKEN_PACKS} from '@jobsite/core/protocol';
import {store} from 'src/redux';
import {selectUser} from 'src/redux/sessionSlice';

import StoreKit, {type SignedTransaction} from '../../modules/store-kit';
import type {Purchase, StoreBilling} from './types';

const PACK_IDS = Object.keys(TOKEN_PACKS) as PackId[];

const toPurchase = ({transactionId, jws}: SignedTransaction): Purchase => ({
  store: 'apple',
  receipt: jws,
  transactionId,
});

export const appStore: StoreBilling | null = {
  async listPacks() {
    const products = await StoreKit.listProducts(PACK_IDS);
    return PACK_IDS.flatMap(id => {
      const product = products.find(offered => offered.id === id);
      return product ? [{id, tokens: TOKEN_PACKS[id], price: product.price}] : [];
    });
  },
  async buy(packId) {
    const user = selectUser(store.getState());
    if (!user) throw new Error('Sign in to buy tokens.');
    // Apple signs the buyer's id into the receipt, so nobody else can cash it.
    const result = await StoreKit.purchase(packId, user.id);
    return result.status === 'paid' ? {status: 'paid', purchase: toPurchase(result)} : result;
  },
  finish: ({transactionId}) => StoreKit.finish(transactionId),
  listUnfinished: async () => (await StoreKit.listUnfinished()).map(toPurchase),
  onPurchase(listener) {
    const subscription = StoreKit.addListener('onTransaction', listener);
    return () => subscription.remove();
  },
};
