import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { CACHE_BUDGET_BYTES, serializeWithinBudget } from './cache-budget';

const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

function storeAndRestore(client: QueryClient) {
  const clientState = dehydrate(client, { shouldDehydrateQuery: () => true });
  const stored = serializeWithinBudget({ buster: '1', timestamp: 1, clientState });
  const restored = newClient();
  hydrate(restored, JSON.parse(stored).clientState);
  return { restored, bytes: Buffer.byteLength(stored) };
}

test('over the budget, the oldest large answers go, and small ones stay however old', () => {
  const client = newClient();
  client.setQueryData(['credits'], { tokenBalance: 3 }, { updatedAt: 1 });
  for (let shot = 1; shot <= 100; shot++)
    client.setQueryData(['shot', shot], '篮'.repeat(20_000), { updatedAt: 1 + shot });

  const { restored, bytes } = storeAndRestore(client);
  expect(bytes).toBeLessThan(CACHE_BUDGET_BYTES + 100);
  expect(restored.getQueryData(['credits'])).toEqual({ tokenBalance: 3 });
  expect(restored.getQueryData(['shot', 100])).toHaveLength(20_000);
  expect(restored.getQueryData(['shot', 1])).toBeUndefined();
});

test('a long list keeps its first pages', () => {
  const client = newClient();
  const numbers = Array.from({ length: 40 }, (_, page) => page);
  client.setQueryData(['history'], { pages: numbers, pageParams: numbers });
  const first = numbers.slice(0, 10);
  expect(storeAndRestore(client).restored.getQueryData(['history'])).toEqual({ pages: first, pageParams: first });
});

test('an answer whose renewal failed comes back as the last good answer', async () => {
  const client = newClient();
  client.setQueryData(['streak'], 4);
  await client.prefetchQuery({ queryKey: ['streak'], queryFn: () => Promise.reject(new Error('500')) });
  expect(storeAndRestore(client).restored.getQueryState(['streak'])).toMatchObject({ status: 'success', data: 4 });
});
