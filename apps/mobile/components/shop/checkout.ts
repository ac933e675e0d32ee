import { CATALOGUE, type ProductId } from '@shot-analysis/core';
import type { StoreProduct } from '@/services/billing/billing';
import { usePurchases } from '@/store/purchases';

/** What each section of Shop needs in order to sell. */
export interface Checkout {
  products: StoreProduct[];
  /** False while offline, and where the server takes no purchases. */
  open: boolean;
  buy(productId: ProductId, teamId?: string): void;
}

const isPlan = (productId: ProductId) => CATALOGUE[productId].kind === 'subscription';

/** A product that is paid for and on its way cannot be bought again by mistake, nor a second plan beside it. */
export function useBuyButton({ open, buy }: Checkout, productId: ProductId, teamId?: string) {
  const { task, pending } = usePurchases();
  const isOnItsWay = pending.some(
    (purchase) =>
      !purchase.refusal && (purchase.productId === productId || (isPlan(purchase.productId) && isPlan(productId))),
  );
  return {
    busy: task === productId,
    disabled: !open || task !== null || isOnItsWay,
    onPress: () => buy(productId, teamId),
  };
}
