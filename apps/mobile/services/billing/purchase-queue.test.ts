import type { PurchaseReport } from '@shot-analysis/core';
import { ApiError, unreachableError } from '../api/errors';
import type { StorePurchase } from './billing';
import { createPurchaseQueue } from './purchase-queue';

const pro: StorePurchase = { productId: 'pro_monthly', storeTransactionId: 'pro' };
const tokens: StorePurchase = { productId: 'tokens_3', storeTransactionId: 'tokens' };
const pack: StorePurchase = { productId: 'team_10', storeTransactionId: 'pack' };

const refusal = (status: number, code: string, field?: string) => new ApiError({ code, message: 'No.', field }, status);

function device() {
  const disk = new Map<string, string>();
  const storage = {
    getItem: async (key: string) => disk.get(key) ?? null,
    setItem: jest.fn(async (key: string, value: string) => void disk.set(key, value)),
    removeItem: async (key: string) => void disk.delete(key),
  };
  const send = jest.fn(async (_: PurchaseReport) => {});
  const finish = jest.fn(async (_: StorePurchase) => {});
  return { storage, send, finish, start: () => createPurchaseQueue({ storage, send, finish, onChange: () => {} }) };
}

test('a purchase is on the disk before it is sent', async () => {
  const { send, start } = device();
  const keptWhenSent = new Promise((resolve) => send.mockImplementation(async () => resolve(await start().pending())));
  await start().deliver(tokens);
  expect(await keptWhenSent).toEqual([tokens]);
});

test.each([unreachableError(), refusal(401, 'signed_out'), refusal(503, 'unavailable')])(
  'purchases outlast $code and a restart, in order and with their team',
  async (failure) => {
    const { send, finish, start } = device();
    send.mockRejectedValue(failure);
    const queue = start();
    await Promise.all([queue.deliver(pro), queue.deliver({ ...pack, teamId: 'hawks' })]);
    expect(await queue.deliverAll()).toEqual([{ status: 'waiting' }]);
    expect(finish).not.toHaveBeenCalled();

    send.mockReset();
    await start().deliverAll([pack, tokens]);
    expect(send.mock.calls.flat()).toEqual([pro, { ...pack, teamId: 'hawks' }, tokens]);
    expect(finish).toHaveBeenCalledTimes(3);
    expect(await start().pending()).toEqual([]);
  },
);

test('a refused purchase is kept, and holds up no other', async () => {
  const { send, start } = device();
  send.mockRejectedValueOnce(refusal(403, 'coach_only')).mockRejectedValueOnce(refusal(403, 'coach_only'));
  await start().deliver(pack);
  expect(await start().deliverAll([tokens])).toMatchObject([{ status: 'refused' }, { status: 'delivered' }]);
  expect(await start().pending()).toEqual([{ ...pack, refusal: 'No.' }]);
});

test('a restored team pack waits for its team, and one that another account has is let go', async () => {
  const { send, start } = device();
  send.mockRejectedValueOnce(refusal(400, 'invalid_request', 'teamId'));
  send.mockRejectedValueOnce(refusal(409, 'purchase_taken'));
  await start().deliverAll([pack, pro]);
  expect(await start().pending()).toEqual([{ ...pack, refusal: 'No.' }]);
});

test('a full disk does not stop the report', async () => {
  const { storage, start } = device();
  storage.setItem.mockRejectedValue(new Error('No space left on device'));
  expect(await start().deliver(tokens)).toEqual({ status: 'delivered' });
});
