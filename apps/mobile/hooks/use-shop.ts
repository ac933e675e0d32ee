import type { ProductId } from '@shot-analysis/core';
import { useQuery } from '@tanstack/react-query';
import { useBilling } from '@/contexts/billing';
import { messageOf, unreachableError } from '@/services/api/errors';
import type { Delivery, PendingPurchase } from '@/services/billing/purchase-queue';
import { notify } from '@/store/notice';
import { usePurchases, type ShopTask } from '@/store/purchases';
import { nameProduct } from '@/utils/credit-words';
import { haptics } from '@/utils/haptics';
import { reloadBalances, usePurchaseQueue } from './use-purchase-queue';

/** A store that answers at once would be ready again before the second half of a double tap. */
const DOUBLE_TAP_MS = 700;

const WAITING = "Your purchase is saved on this device and will be added soon. Don't buy it again.";

export function useProducts() {
  const billing = useBilling();
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), networkMode: 'always' });
}

/** Runs one task at a time and shows a failure. Gives undefined when another task is running or this one failed. */
async function alone<Result>(task: ShopTask, work: () => Promise<Result>): Promise<Result | undefined> {
  if (usePurchases.getState().task) return undefined;
  usePurchases.setState({ task });
  const secondTapPassed = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  try {
    return await work();
  } catch (error) {
    notify({ message: messageOf(error), tone: 'error' });
    return undefined;
  } finally {
    reloadBalances();
    await secondTapPassed;
    usePurchases.setState({ task: null });
  }
}

function announce(delivery: Delivery, success: string): boolean {
  if (delivery.status === 'refused') notify({ message: delivery.message, tone: 'error' });
  else notify(delivery.status === 'waiting' ? WAITING : success);
  if (delivery.status === 'delivered') haptics.success();
  return delivery.status === 'delivered';
}

export function useShopActions() {
  const billing = useBilling();
  const queue = usePurchaseQueue();
  const deliver = async (purchase: PendingPurchase) =>
    announce(await queue.deliver(purchase), `Bought: ${nameProduct(purchase.productId)}.`);

  return {
    /** True once the server has the purchase. */
    buy: (productId: ProductId, teamId?: string) =>
      alone(productId, async () => {
        const result = await billing.purchase(productId);
        if (result.status === 'purchased') {
          const { status: _, ...purchase } = result;
          return deliver({ ...purchase, teamId });
        }
        if (result.status === 'cancelled') notify('Purchase cancelled. Nothing was charged.');
        else notify({ message: `${result.message} Nothing was charged.`, tone: 'error' });
        return false;
      }),

    resend: (purchase: PendingPurchase) => alone('resend', () => deliver(purchase)),

    discard: (purchase: PendingPurchase) => queue.drop(purchase),

    restore: () =>
      alone('restore', async () => {
        const deliveries = await queue.deliverAll(await billing.restore());
        const trouble = deliveries.find(({ status }) => status !== 'delivered');
        if (trouble?.status === 'waiting') throw unreachableError();
        announce(trouble ?? { status: 'delivered' }, 'Your purchases are up to date.');
      }),

    setRenewal: (renews: boolean) => alone('renewal', () => billing.setRenewal(renews)),
  };
}
