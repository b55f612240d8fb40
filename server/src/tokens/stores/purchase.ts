import {type PackId, TOKEN_PACKS} from '@jobsite/core/protocol';

import {ApiError} from '../../http/apiError';

/** What a store vouches for. */
export interface Purchase {
  transactionId: string;
  tokens: number;
  /** The account id that the app gave the store's purchase sheet. */
  buyerId: string | undefined;
  /** No money changed hands. */
  isSandbox: boolean;
  /** Tells the store that the tokens are delivered. */
  finish?(): Promise<unknown>;
}

export interface ReceiptVerifier {
  verify(receipt: string, callerId: string): Promise<Purchase>;
}

export const invalidReceipt = (): ApiError =>
  new ApiError(400, 'invalid_receipt', 'The store did not confirm this purchase.');

export const wasRefunded = (): ApiError =>
  new ApiError(409, 'refunded', 'This purchase was refunded.');

/** Not a refusal: the app keeps the purchase and posts it again. */
export const storeAway = (cause: unknown): ApiError =>
  new ApiError(503, 'store_unavailable', 'The store is not answering. Try again shortly.', cause);

export function tokensIn(productId = '', quantity = 1): number {
  if (!Object.hasOwn(TOKEN_PACKS, productId) || !Number.isInteger(quantity) || quantity < 1) {
    throw new ApiError(400, 'unknown_pack', 'This purchase is not a token pack.');
  }
  return TOKEN_PACKS[productId as PackId] * quantity;
}
