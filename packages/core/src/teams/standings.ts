import { z } from 'zod';
import { instantSchema } from '../wire/fields.ts';
import { teamRoleSchema } from './team.ts';

export const STANDINGS_WINDOW_DAYS = 30;

const standingSchema = z.object({
  lastScore: z.int().nullable(),
  bestScore: z.int().nullable(),
  /** The latest score minus the first. Null, not 0, with fewer than two analyses. */
  improvement: z.int().nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

export const teamMemberSchema = standingSchema.extend({
  userId: z.guid(),
  displayName: z.string(),
  role: teamRoleSchema,
  /** Null unless the reader is a coach or this member. */
  grantBalance: z.int().nullable(),
  joinedAt: instantSchema,
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export type Ranking = 'best' | 'improvement';

export interface LeaderboardRow {
  rank: number;
  userId: string;
  displayName: string;
  value: number;
}

/** `scores` are one member's overall scores in the window, oldest first. */
export function standingOf(scores: readonly number[]): Standing {
  const first = scores[0];
  const last = scores[scores.length - 1];
  if (first === undefined || last === undefined) return { lastScore: null, bestScore: null, improvement: null };
  return { lastScore: last, bestScore: Math.max(...scores), improvement: scores.length > 1 ? last - first : null };
}

/** Ties share a rank and keep their order, and the next rank skips past them: 1, 2, 2, 4. */
export function rankMembers(
  members: readonly (Standing & Pick<TeamMember, 'userId' | 'displayName'>)[],
  by: Ranking,
): LeaderboardRow[] {
  const rows = members
    .flatMap(({ userId, displayName, bestScore, improvement }) => {
      const value = by === 'best' ? bestScore : improvement;
      return value === null ? [] : [{ userId, displayName, value }];
    })
    .sort((a, b) => b.value - a.value);
  return rows.map((row) => ({ rank: rows.findIndex(({ value }) => value === row.value) + 1, ...row }));
}
