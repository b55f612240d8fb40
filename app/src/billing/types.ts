import type {PackId, ReceiptInput} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';

export interface Pack {
  id: PackId;
  tokens: number;
  /** As the store writes it for this buyer. */
  price: string;
}

export interface Purchase extends ReceiptInput {
  transactionId: string;
}

/** `pending` waits on someone else, such as a bank, and arrives later through `onPurchase`. */
export type BuyResult = {status: 'paid'; purchase: Purchase} | {status: 'cancelled' | 'pending'};

export interface Billing {
  /** Empty where nothing can be bought. */
  listPacks(): Promise<Pack[]>;
  /** Rejects when the store refuses. */
  buy(packId: PackId): Promise<BuyResult>;
  /** Tells the store that the tokens were delivered. Until then it keeps offering the purchase. */
  finish(purchase: Purchase): Promise<void>;
  listUnfinished(): Promise<Purchase[]>;
}

export interface StoreBilling extends Billing {
  /** A purchase was completed outside `buy`. */
  onPurchase(listener: () => void): Cancel;
}
