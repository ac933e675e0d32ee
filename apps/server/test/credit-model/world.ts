import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { hashPassword } from '../../src/accounts/passwords.ts';
import { users, type UserRow } from '../../src/accounts/tables.ts';
import { readBalances } from '../../src/credits/balances.ts';
import { ApiError } from '../../src/http/api-error.ts';
import { onlyRow } from '../../src/platform/database.ts';
import type { Services } from '../../src/platform/services.ts';
import { createTeam } from '../../src/teams/joining.ts';
import { teams } from '../../src/teams/tables.ts';
import { TEST_PASSWORD } from '../api-client.ts';
import { ModelTeam, ModelUser, type Charge } from './model.ts';

/** The ends of the clock, offsets of part of an hour, and daylight saving in both hemispheres and at midnight. */
export const ZONES = [
  'UTC',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'America/Asuncion',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
];

export interface ModelAnalysis {
  id: string;
  user: ModelUser;
  charge: Charge;
  running: boolean;
}

const passwordHash = hashPassword(TEST_PASSWORD);

/** A few users and teams with a clock of their own, held both in the model and in the database. */
export class World {
  readonly services: Services;
  users: ModelUser[] = [];
  teams: ModelTeam[] = [];
  analyses: ModelAnalysis[] = [];
  receipts: { buyer: ModelUser; purchase: any }[] = [];
  readonly rows = new Map<ModelUser, UserRow>();
  readonly met: string[] = [];

  constructor(
    services: Services,
    private seed: number,
    public now: number,
  ) {
    this.services = { ...services, clock: { now: () => new Date(this.now) } };
  }

  /** A whole number below `limit`, from a Lehmer generator. */
  roll(limit: number): number {
    this.seed = (this.seed * 48_271) % 2_147_483_647;
    return Math.floor((this.seed / 2_147_483_647) * limit);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.roll(items.length)]!;
  }

  /** Notes that the run reached a corner of the rules. */
  meet(corner: string, reached = true) {
    if (reached) this.met.push(corner);
  }

  /** Replaces the users and teams that have been deleted. */
  async populate() {
    while (this.users.length < 4) {
      const values = { email: `${crypto.randomUUID()}@example.com`, passwordHash: await passwordHash };
      const row = onlyRow(
        await this.services.db
          .insert(users)
          .values({ ...values, timezone: this.pick(ZONES), createdAt: new Date(this.now) })
          .returning(),
      );
      const user = new ModelUser(row.id, row.timezone);
      this.users.push(user);
      this.rows.set(user, row);
    }
    while (this.teams.length < 2) {
      // Grants are spent in the order of joining, so no two stays may begin at the same moment.
      this.now++;
      const coach = this.pick(this.users);
      const team = new ModelTeam((await createTeam(this.services, coach.id, { name: 'Team' })).id, coach);
      coach.stays.push({ team, grant: 0 });
      this.teams.push(team);
    }
  }

  dropTeam(team: ModelTeam) {
    for (const user of this.users) user.leave(team);
    team.deleted = true;
    this.teams = this.teams.filter((other) => other !== team);
  }

  async realCredits(user: ModelUser) {
    return (await readBalances(this.services.db, user, new Date(this.now))).credits;
  }

  async realTeam({ id }: ModelTeam) {
    return onlyRow(await this.services.db.select().from(teams).where(eq(teams.id, id)));
  }

  async compareUser(user: ModelUser) {
    expect(await this.realCredits(user)).toMatchObject(user.credits(this.now));
  }

  async compareAll() {
    for (const user of this.users) await this.compareUser(user);
    for (const team of this.teams) expect((await this.realTeam(team)).analysisBalance).toBe(team.balance);
  }
}

/** The status with which the API would answer. */
export function statusOf(operation: Promise<unknown>): Promise<number> {
  return operation.then(
    () => 200,
    (error) => (error instanceof ApiError ? error.status : Promise.reject(error)),
  );
}
