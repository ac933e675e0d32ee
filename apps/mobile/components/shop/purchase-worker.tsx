import { usePurchaseDelivery } from '@/hooks/use-purchase-queue';

export function PurchaseWorker() {
  usePurchaseDelivery();
  return null;
}
