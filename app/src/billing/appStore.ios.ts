import {t} from '@lingui/core/macro';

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

/** Expo words a native error for developers. */
function storeFailed(cause: unknown): never {
  throw new Error(
    t`The App Store could not do that. Check your signal and your Apple Account, then try again.`,
    {cause},
  );
}

export const appStore: StoreBilling | null = {
  async listPacks() {
    const products = await StoreKit.listProducts(PACK_IDS).catch(storeFailed);
    return PACK_IDS.flatMap(id => {
      const product = products.find(offered => offered.id === id);
      return product ? [{id, tokens: TOKEN_PACKS[id], price: product.price}] : [];
    });
  },
  async buy(packId) {
    const user = selectUser(store.getState());
    if (!user) throw new Error(t`Sign in to buy tokens.`);
    // Apple signs the buyer's id into the receipt, so nobody else can cash it.
    const result = await StoreKit.purchase(packId, user.id).catch(storeFailed);
    if (result.status === 'not_on_sale') throw new Error(t`The App Store does not sell this pack.`);
    return result.status === 'paid' ? {status: 'paid', purchase: toPurchase(result)} : result;
  },
  finish: ({transactionId}) => StoreKit.finish(transactionId),
  listUnfinished: async () => (await StoreKit.listUnfinished()).map(toPurchase),
  onPurchase(listener) {
    const subscription = StoreKit.addListener('onTransaction', listener);
    return () => subscription.remove();
  },
};
