import type { Device } from '@shot-analysis/core';
import { eq, or } from 'drizzle-orm';
import { signedOut } from '../http/api-error.ts';
import { transact } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { devices, sessions } from './tables.ts';

/** A phone's token belongs to whoever signed in on it last. */
export function registerDevice({ db, clock }: Services, sessionId: string, device: Device): Promise<void> {
  return transact(db, async (tx) => {
    const [session] = await tx.select().from(sessions).where(eq(sessions.id, sessionId)).for('no key update');
    if (!session) throw signedOut();
    await tx.delete(devices).where(or(eq(devices.sessionId, sessionId), eq(devices.token, device.token)));
    await tx
      .insert(devices)
      .values({ ...device, sessionId, registeredAt: clock.now() })
      .onConflictDoNothing();
  });
}
