import type { ProductId } from '@shot-analysis/core';
import { create } from 'zustand';
import type { PendingPurchase } from '@/services/billing/purchase-queue';

export type ShopTask = ProductId | 'restore' | 'renewal' | 'resend';

interface Purchases {
  /** What the player has started. Shop does one thing at a time. */
  task: ShopTask | null;
  pending: PendingPurchase[];
}

export const usePurchases = create<Purchases>(() => ({ task: null, pending: [] }));
