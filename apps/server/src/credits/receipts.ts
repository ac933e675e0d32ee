import { GRACE_DAYS, LOCAL_RECEIPTS, type ProductId, type PurchaseReport } from '@shot-analysis/core';
import { ApiError } from '../http/api-error.ts';
import { DAY, shifted } from '../platform/clock.ts';
import type { Config } from '../platform/config.ts';

/** What the store confirms. The server credits this, never the report as it was sent. */
export interface VerifiedReceipt {
  productId: ProductId;
  storeTransactionId: string;
  /** Where the store states when a plan's period ends. Without it, the receipt adds the catalogue's months. */
  paidUntil?: Date;
}

export interface ReceiptVerifier {
  /** Throws an `ApiError`: 4xx for a receipt that does not count, 503 when the store cannot be asked. */
  verify(report: PurchaseReport, buyer: { userId: string; now: Date }): Promise<VerifiedReceipt>;
}

export function purchasesUnavailable(): ApiError {
  return new ApiError(403, 'purchases_unavailable', 'Purchases are unavailable on this server.');
}

/** Believes anything, as the app's local store approves anything. */
const localVerifier: ReceiptVerifier = {
  async verify({ productId, storeTransactionId, receipt }, { now }) {
    const verified = { productId, storeTransactionId };
    if (receipt === LOCAL_RECEIPTS.lapsed) return { ...verified, paidUntil: now };
    if (receipt === LOCAL_RECEIPTS.expired) return { ...verified, paidUntil: shifted(now, -GRACE_DAYS * DAY) };
    return verified;
  },
};

const refusingVerifier: ReceiptVerifier = { verify: () => Promise.reject(purchasesUnavailable()) };

export function receiptVerifierFor({ testPurchases }: Config): ReceiptVerifier {
  return testPurchases ? localVerifier : refusingVerifier;
}
