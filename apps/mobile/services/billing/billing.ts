import type { ProductId, PurchaseReport } from '@shot-analysis/core';

export interface StoreProduct {
  productId: ProductId;
  /** In whole units of `currency`, such as 2.99. */
  price: number;
  /** ISO 4217. */
  currency: string;
}

/** What the store hands over for a purchase. Only the server decides what it is worth. */
export type StorePurchase = Pick<PurchaseReport, 'productId' | 'storeTransactionId' | 'receipt'>;

export type PurchaseResult =
  ({ status: 'purchased' } & StorePurchase) | { status: 'cancelled' } | { status: 'failed'; message: string };

export interface Billing {
  /** A product that is left out is not offered. */
  getProducts(): Promise<StoreProduct[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Every purchase not yet finished, and the latest of the current plan. Also called at start, so it must not prompt. */
  restore(): Promise<StorePurchase[]>;
  /** The server has this purchase, so the store can stop offering it to `restore`. */
  finish(purchase: StorePurchase): Promise<void>;
  /** Cancels or resumes the plan. The store, not the app, then tells the server. */
  setRenewal(renews: boolean): Promise<void>;
}

export function isSamePurchase(a: StorePurchase, b: StorePurchase): boolean {
  return a.storeTransactionId === b.storeTransactionId;
}

export function without<Item extends StorePurchase>(purchases: Item[], unwanted: StorePurchase): Item[] {
  return purchases.filter((purchase) => !isSamePurchase(purchase, unwanted));
}
