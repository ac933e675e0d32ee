import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useBilling } from '@/contexts/billing';
import { registerAccountData } from '@/services/account-data';
import { api } from '@/services/api';
import { signedOutError } from '@/services/api/errors';
import { createPurchaseQueue, type PurchaseQueue } from '@/services/billing/purchase-queue';
import { queryClient } from '@/services/query-client';
import { userStorage } from '@/services/user-storage';
import { notify } from '@/store/notice';
import { usePurchases } from '@/store/purchases';
import { useSession, useUser } from '@/store/session';
import { countOf } from '@/utils/words';
import { CREDITS_KEY } from './use-credits';
import { reload, TEAMS_KEY } from './use-teams';

const RETRY_MS = 10_000;

/** Offline a reload waits for the server, so nothing that the player waits for may wait on this. */
export function reloadBalances(): void {
  void reload(CREDITS_KEY);
  void queryClient.invalidateQueries({ queryKey: TEAMS_KEY, exact: true });
}

export function usePurchaseQueue(): PurchaseQueue {
  const { authSubject } = useUser();
  const billing = useBilling();

  return useMemo(() => {
    const isCurrent = () => useSession.getState().user?.authSubject === authSubject;
    return createPurchaseQueue({
      storage: userStorage({ authSubject }),
      // One user's purchase is never credited to whoever signs in next.
      send: (report) => (isCurrent() ? api.post('/purchases', report) : Promise.reject(signedOutError())),
      finish: (purchase) => billing.finish(purchase),
      onChange: (pending) => isCurrent() && usePurchases.setState({ pending }),
    });
  }, [authSubject, billing]);
}

/** Brings pending purchases and the store's renewals to the server: at each start, return and reconnection. */
export function usePurchaseDelivery(): void {
  const queue = usePurchaseQueue();
  const billing = useBilling();
  const isWaiting = usePurchases(({ pending }) => pending.some((purchase) => !purchase.refusal));

  useEffect(() => {
    void queue.pending().then((pending) => usePurchases.setState({ pending }));
    const unregister = registerAccountData({
      async unsynced() {
        const { length } = await queue.pending();
        return length === 0 ? null : countOf(length, 'purchase');
      },
    });
    return () => {
      unregister();
      usePurchases.setState({ pending: [] });
    };
  }, [queue]);

  useQuery({
    queryKey: ['purchase-delivery'],
    async queryFn() {
      if (usePurchases.getState().task) return null;
      const before = await queue.pending();
      const deliveries = await queue.deliverAll(await billing.restore().catch(() => []));
      const delivered = deliveries.map(({ status }) => status === 'delivered');
      if (delivered.includes(true)) reloadBalances();
      if (delivered.slice(0, before.length).includes(true)) notify('Your purchase has been added.');
      return null;
    },
    refetchInterval: isWaiting && RETRY_MS,
    meta: { persist: false },
  });
}
