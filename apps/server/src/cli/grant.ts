import { localDateAt, PAID_PLANS, PLANS, type PaidPlan } from '@shot-analysis/core';
import { Command, InvalidArgumentError, Option } from 'commander';
import { and, eq } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables.ts';
import { userNamedByOperator } from '../accounts/users.ts';
import { giveCredits } from '../credits/gifts.ts';
import type { Queryable } from '../platform/database.ts';
import { OperatorError } from '../platform/operator-error.ts';
import type { Services } from '../platform/services.ts';
import { memberships, teams } from '../teams/tables.ts';
import { withServices } from './with-services.ts';

interface GrantOptions {
  tokens?: number;
  plan?: PaidPlan;
  months?: number;
  teamCredits?: number;
  team?: string;
}

/** The ledger has no undo, so a slip of the finger must not pass for a count. */
const countUpTo = (max: number) => (typed: string) => {
  const count = /^\d+$/.test(typed.trim()) ? Number(typed) : 0;
  if (count < 1 || count > max) throw new InvalidArgumentError(`Give a whole number from 1 to ${max}.`);
  return count;
};

export const grantCommand = new Command('grant')
  .description('give an account tokens or a plan, or give credits to a team that it coaches')
  .argument('<email>')
  .option('--tokens <count>', 'tokens to add', countUpTo(10_000))
  .addOption(new Option('--plan <plan>', 'a plan, which ends without renewing').choices(PAID_PLANS))
  .option('--months <count>', 'months of --plan (default: 1)', countUpTo(36))
  .option('--team-credits <count>', "analyses to add to the team's balance", countUpTo(10_000))
  .option('--team <name or id>', 'which team, if the account coaches several')
  .action((email: string, options: GrantOptions) => {
    if (options.months && !options.plan) throw new OperatorError('--months needs --plan.');
    if (options.team && !options.teamCredits) throw new OperatorError('--team needs --team-credits.');
    if (!options.tokens && !options.plan && !options.teamCredits) {
      throw new OperatorError('Say what to give: --tokens, --plan or --team-credits.');
    }
    return withServices((services) => grant(services, email, options));
  });

async function grant(services: Services, email: string, options: GrantOptions): Promise<void> {
  const { tokens, plan, months = 1, teamCredits: count } = options;
  const user = await userNamedByOperator(services.db, email);
  const team = count ? { ...(await coachedTeam(services.db, user, options.team)), count } : undefined;
  const given = await giveCredits(services, user.id, { tokens, plan: plan && { plan, months }, team });

  if (tokens) console.log(`Tokens for ${user.email}: +${tokens}, now ${given.tokenBalance}.`);
  if (plan && given.paidUntil) {
    console.log(`${PLANS[plan].name} plan for ${user.email}: until ${localDateAt(given.paidUntil, user.timezone)}.`);
  }
  if (team) console.log(`Team credits for ${JSON.stringify(team.name)}: +${count}, now ${given.teamBalance}.`);
}

async function coachedTeam(db: Queryable, coach: UserRow, typed: string | undefined) {
  const coached = await db
    .select({ teamId: teams.id, name: teams.name })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .where(and(eq(memberships.userId, coach.id), eq(memberships.role, 'coach')))
    .orderBy(teams.name);
  if (coached.length === 0) throw new OperatorError(`${coach.email} coaches no team.`);

  const wanted = typed?.trim().toLowerCase();
  const [match, ...others] = coached.filter(
    ({ teamId, name }) => !wanted || [teamId, name.toLowerCase()].includes(wanted),
  );
  if (match && others.length === 0) return match;
  // Names are users' text: quoted, they cannot carry escape codes to the terminal.
  const choices = coached.map(({ teamId, name }) => `  ${teamId}  ${JSON.stringify(name)}`);
  throw new OperatorError([`Name one of the teams that ${coach.email} coaches with --team:`, ...choices].join('\n'));
}
