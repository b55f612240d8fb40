import {t} from '@lingui/core/macro';

import type {PackId, Wallet} from '@jobsite/core/protocol';
import {api, errorMessage} from 'src/apis';
import {queries} from 'src/apis/queries';
import {warn} from 'src/helpers/warn';
import {type RootState, store} from 'src/redux';
import {selectIsLocalMode, selectToken} from 'src/redux/sessionSlice';
import {radio} from 'src/socket';

import {appStore} from './appStore';
import {standInBilling} from './standIn';
import type {Billing, Purchase} from './types';

export type {Billing, Pack} from './types';

export type BuyOutcome = {status: 'credited'; wallet: Wallet} | {status: 'cancelled' | 'pending'};

const selectStore = (state: RootState): Billing | null =>
  selectIsLocalMode(state) ? standInBilling : appStore;

export const selectCanBuy = (state: RootState): boolean => selectStore(state) !== null;

const currentStore = (): Billing | null => selectStore(store.getState());

export const billing: Billing = {
  listPacks: async () => currentStore()?.listPacks() ?? [],
  async buy(packId) {
    const shop = currentStore();
    if (!shop) throw new Error(t`Tokens cannot be bought on this device.`);
    return shop.buy(packId);
  },
  finish: async purchase => currentStore()?.finish(purchase),
  listUnfinished: async () => currentStore()?.listUnfinished() ?? [],
};

/** Buys a pack and has it credited. Its errors are fit to show. */
export async function buyPack(packId: PackId): Promise<BuyOutcome> {
  const result = await billing.buy(packId);
  if (result.status !== 'paid') return result;
  try {
    return {status: 'credited', wallet: await credit(result.purchase)};
  } catch (error) {
    if (result.purchase.store === 'local') throw error;
    const reason = errorMessage(error);
    throw new Error(t`${reason} Your purchase is kept, so do not buy it again.`);
  }
}

/** Credits what was paid for but never delivered, as after a crash. Resolves to how many. */
async function recoverPurchases(): Promise<number> {
  if (!selectToken(store.getState())) return 0;
  let recovered = 0;
  for (const purchase of await billing.listUnfinished()) {
    // One that the server refuses, such as another user's, stays with the store.
    await credit(purchase).then(() => (recovered += 1), warn);
  }
  return recovered;
}

export function startBilling(): void {
  const recover = (): void => void recoverPurchases().catch(warn);
  appStore?.onPurchase(recover);
  radio.onEvent(({type}) => {
    if (type === 'hello') recover();
  });
}

async function credit(purchase: Purchase): Promise<Wallet> {
  const {transactionId, ...body} = purchase;
  const wallet = await api('verifyReceipt', {body});
  store.dispatch(queries.util.invalidateTags(['Wallet']));
  // If this fails the store offers the purchase again, and the server credits it only once.
  await billing.finish(purchase).catch(warn);
  return wallet;
}
