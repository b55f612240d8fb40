import {JWT} from 'google-auth-library';
import {readFileSync} from 'node:fs';
import * as z from 'zod';

import {SECOND_MS} from '@jobsite/core/protocol';

import {ApiError} from '../../http/apiError';
import {OperatorError} from '../../operatorError';
import type {Settings} from '../../settings';
import {
  type Purchase,
  type ReceiptVerifier,
  invalidReceipt,
  storeAway,
  tokensIn,
  wasRefunded,
} from './purchase';

const API = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
/** It goes into a path, so it may hold no slash and may not be `..`. */
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1000}$/;
/** Google's answers for a token that is malformed, unknown or expired. */
const NOT_A_PURCHASE = [400, 404, 410];

interface ProductPurchaseV2 {
  purchaseStateContext?: {purchaseState?: string};
  productLineItem?: {
    productId?: string;
    productOfferDetails?: {
      quantity?: number;
      refundableQuantity?: number;
      consumptionState?: string;
    };
  }[];
  obfuscatedExternalAccountId?: string;
  testPurchaseContext?: object;
}

interface VoidedPurchases {
  voidedPurchases?: {purchaseToken: string}[];
  tokenPagination?: {nextPageToken?: string};
}

const serviceAccount = z.object({client_email: z.string(), private_key: z.string()});

function readKey(keyFile: string): z.infer<typeof serviceAccount> {
  try {
    return serviceAccount.parse(JSON.parse(readFileSync(keyFile, 'utf8')));
  } catch {
    throw new OperatorError("GOOGLE_PLAY_KEY_FILE must be a service account's JSON key.");
  }
}

/** A receipt is Play's purchase token, and all else is learnt from Google. */
export class GooglePlay implements ReceiptVerifier {
  private readonly client: JWT;
  private readonly purchases: string;

  constructor({packageName, keyFile}: NonNullable<Settings['googlePlay']>) {
    const key = readKey(keyFile);
    this.purchases = `${API}/${packageName}/purchases`;
    this.client = new JWT({
      email: key.client_email,
      key: key.private_key,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
      transporterOptions: {fetchImplementation: fetch, timeout: 8 * SECOND_MS},
    });
  }

  async verify(token: string): Promise<Purchase> {
    if (!PURCHASE_TOKEN.test(token)) throw invalidReceipt();
    const purchase = await this.call<ProductPurchaseV2>('GET', `productsv2/tokens/${token}`);
    const state = purchase.purchaseStateContext?.purchaseState;
    if (state === 'PENDING') {
      throw new ApiError(409, 'purchase_pending', 'Tokens are added once the payment clears.');
    }
    const [item, ...others] = purchase.productLineItem ?? [];
    if (state !== 'PURCHASED' || !item || others.length > 0) throw invalidReceipt();

    const {productId, productOfferDetails: offer} = item;
    if (offer?.refundableQuantity === 0) throw wasRefunded();
    return {
      transactionId: token,
      tokens: tokensIn(productId, offer?.quantity),
      buyerId: purchase.obfuscatedExternalAccountId,
      isSandbox: Boolean(purchase.testPurchaseContext),
      finish:
        offer?.consumptionState === 'CONSUMPTION_STATE_CONSUMED'
          ? undefined
          : () => this.call('POST', `products/${productId}/tokens/${token}:consume`),
    };
  }

  /** Every purchase refunded or charged back in the last 30 days, a page at a time. */
  async *voidedTokens(): AsyncGenerator<string[]> {
    let token: string | undefined;
    do {
      const query = token ? `?${new URLSearchParams({token})}` : '';
      const page = await this.call<VoidedPurchases>('GET', `voidedpurchases${query}`);
      yield page.voidedPurchases?.map(({purchaseToken}) => purchaseToken) ?? [];
      token = page.tokenPagination?.nextPageToken;
    } while (token);
  }

  private async call<Reply>(method: 'GET' | 'POST', path: string): Promise<Reply> {
    const {status, data} = await this.client
      .request<Reply>({
        method,
        url: `${this.purchases}/${path}`,
        validateStatus: status => status < 300 || NOT_A_PURCHASE.includes(status),
      })
      .catch((error: Error) => {
        // The library's error carries the whole request, credentials included.
        throw storeAway(new Error(error.message));
      });
    if (status >= 300) throw invalidReceipt();
    return data;
  }
}
