import {HOUR_MS, type Store} from '@jobsite/core/protocol';

import {parseContact} from '../../accounts/contact';
import {readUser} from '../../accounts/userView';
import {ApiError} from '../../http/apiError';
import type {Handlers} from '../../http/handlers';
import {OperatorError} from '../../operatorError';
import type {Context} from '../../rooms/context';
import type {Settings} from '../../settings';
import {creditPurchase} from '../purchases';
import {readWallet} from '../wallet';
import type {ReceiptVerifier} from './purchase';
import {applyRefundNews, takeBackVoided} from './refunds';
import {standInStore} from './standIn';

const storeNotSetUp = (): ApiError =>
  new ApiError(400, 'store_not_set_up', 'This server does not take purchases from that store.');

function sandboxBuyersOf({sandboxBuyers, phoneRegion}: Settings): string[] {
  return sandboxBuyers.map(typed => {
    const contact = parseContact(typed, phoneRegion);
    if (contact) return contact.address;
    throw new OperatorError(`SANDBOX_BUYERS holds "${typed}", which is not a contact.`);
  });
}

export async function storeRoutes(
  context: Context,
): Promise<Handlers<'verifyReceipt' | 'appStoreNotification'>> {
  const {settings, transact, storage, log, every} = context;
  const isLocal = settings.mode === 'local';
  const sandboxBuyers = sandboxBuyersOf(settings);
  // Each store's library is large, so only a server that sells there loads it.
  const apple = settings.appStore && new (await import('./appStore')).AppStore(settings.appStore);
  const google =
    settings.googlePlay && new (await import('./googlePlay')).GooglePlay(settings.googlePlay);
  const verifiers: Record<Store, ReceiptVerifier | null> = {
    apple,
    google,
    local: isLocal ? standInStore : null,
  };
  if (google) every(HOUR_MS, 'Google Play refunds', () => takeBackVoided(transact, google));

  return {
    async verifyReceipt({userId, body: {store, receipt}}) {
      const verifier = verifiers[store];
      if (!verifier) throw storeNotSetUp();
      const purchase = await verifier.verify(receipt, userId);
      if (purchase.buyerId?.toLowerCase() !== userId) {
        throw new ApiError(403, 'wrong_account', 'Sign in with the account that bought this pack.');
      }
      const {contact} = await readUser(storage.reader, userId);
      if (purchase.isSandbox && !isLocal && !sandboxBuyers.includes(contact)) {
        throw new ApiError(403, 'sandbox_purchase', 'Test purchases add no tokens on this server.');
      }

      await transact(change => creditPurchase(change, userId, {store, ...purchase}));
      // The credit stands. The store offers an unfinished purchase again, and this runs again.
      await purchase
        .finish?.()
        .catch((err: unknown) => log.warn({err}, 'a purchase is unfinished'));
      return readWallet(storage.reader, userId);
    },

    async appStoreNotification({body}) {
      if (!apple) throw storeNotSetUp();
      const news = await apple.readNotification(body.signedPayload);
      if (news) await transact(change => applyRefundNews(change, news));
    },
  };
}
