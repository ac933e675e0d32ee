import { eq } from 'drizzle-orm';
import { eraseAnalysesOf } from '../analyses/delete-analyses.ts';
import { closeAccountCredits } from '../credits/close-account.ts';
import { transact } from '../platform/database.ts';
import type { Services } from '../platform/services.ts';
import { removeLooseFiles } from '../platform/stored-files.ts';
import { leaveAllTeams } from '../teams/leaving.ts';
import { confirmPassword } from './change-password.ts';
import { endAllSessions } from './sessions.ts';
import { users, type UserRow } from './tables.ts';
import { lockUser } from './users.ts';

export async function deleteAccount(services: Services, user: UserRow, password: string): Promise<void> {
  await confirmPassword(services, user, password, 'password');
  await transact(services.db, async (tx) => {
    await lockUser(tx, user.id);
    await closeAccountCredits(tx, user.id, services.clock.now());
    await eraseAnalysesOf(tx, user.id);
    await leaveAllTeams(tx, user.id, services.clock.now());
    await endAllSessions(tx, user.id);
    // Every other record of theirs goes with this row.
    await tx.delete(users).where(eq(users.id, user.id));
  });
  await removeLooseFiles(services);
}
