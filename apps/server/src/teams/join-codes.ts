import { randomInt } from 'node:crypto';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@shot-analysis/core';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../platform/database.ts';
import { teams } from './tables.ts';

export async function unusedJoinCode(tx: Transaction): Promise<string> {
  const pick = () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)];
  for (;;) {
    const code = Array.from({ length: JOIN_CODE_LENGTH }, pick).join('');
    if ((await tx.$count(teams, eq(teams.joinCode, code))) === 0) return code;
  }
}

export async function replaceJoinCode(tx: Transaction, teamId: string): Promise<void> {
  await tx
    .update(teams)
    .set({ joinCode: await unusedJoinCode(tx) })
    .where(eq(teams.id, teamId));
}
