import type { PurchaseReport } from '@shot-analysis/core';
import { ApiError } from '../api/errors';
import type { KeyValueStore } from '../key-value-store';
import { isSamePurchase, without, type StorePurchase } from './billing';
import { storedValue } from '../stored-value';

/** Paid for, and not yet on the server. */
export interface PendingPurchase extends PurchaseReport {
  /** The server's reason, if it turned the report down. */
  refusal?: string;
}

export type Delivery = { status: 'delivered' | 'waiting' } | { status: 'refused'; message: string };

interface PurchaseQueueOptions {
  storage: KeyValueStore;
  send(report: PurchaseReport): Promise<unknown>;
  finish(purchase: StorePurchase): Promise<void>;
  onChange(pending: PendingPurchase[]): void;
}

export type PurchaseQueue = ReturnType<typeof createPurchaseQueue>;

/** Keeps each purchase on the device until the server has it. Sending one twice is safe: its id counts once. */
export function createPurchaseQueue({ storage, send, finish, onChange }: PurchaseQueueOptions) {
  const stored = storedValue<PendingPurchase[]>(storage, 'pending-purchases', []);

  // On a full disk the report is still sent, and the store still holds the purchase for `restore`.
  const change = (edit: (pending: PendingPurchase[]) => PendingPurchase[]) =>
    stored.update(edit).then(onChange, () => {});

  const keep = (purchase: PendingPurchase) => change((pending) => [...without(pending, purchase), purchase]);

  async function drop(purchase: StorePurchase): Promise<void> {
    await change((pending) => without(pending, purchase));
    // Left unfinished, it comes back with the next restore and is finished then.
    await finish(purchase).catch(() => {});
  }

  async function report({ refusal: _, ...purchase }: PendingPurchase, { kept }: { kept: boolean }): Promise<Delivery> {
    try {
      await send(purchase);
    } catch (error) {
      if (!(error instanceof ApiError) || error.temporary) return { status: 'waiting' };
      if (error.code === 'purchase_taken') await drop(purchase);
      // The store still holds a restored purchase, but only here can a team pack be given its team.
      else if (kept || error.field === 'teamId') await keep({ ...purchase, refusal: error.message });
      return { status: 'refused', message: error.message };
    }
    await drop(purchase);
    return { status: 'delivered' };
  }

  async function deliver({ refusal: _, ...purchase }: PendingPurchase): Promise<Delivery> {
    await keep(purchase);
    return report(purchase, { kept: true });
  }

  /**
   * Sends what is pending, oldest first, and then what the store has restored. It stops at the first that must wait,
   * since the order of two plans matters.
   */
  async function deliverAll(restored: StorePurchase[] = []): Promise<Delivery[]> {
    const pending = await stored.read();
    // The kept copy of a purchase knows its team, and the store's copy does not.
    const unknown = restored.filter((purchase) => !pending.some((kept) => isSamePurchase(kept, purchase)));
    const deliveries: Delivery[] = [];
    for (const purchase of [...pending, ...unknown]) {
      const delivery = await report(purchase, { kept: pending.includes(purchase) });
      deliveries.push(delivery);
      if (delivery.status === 'waiting') break;
    }
    return deliveries;
  }

  return { pending: stored.read, deliver, deliverAll, drop };
}
