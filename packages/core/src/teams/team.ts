import { z } from 'zod';
import { clientIdSchema, instantSchema, typedLine } from '../wire/fields.ts';

export const MAX_TEAM_MEMBERS = 200;
export const MAX_TEAMS_PER_USER = 100;
const MAX_ASSIGN_COUNT = 1000;

export const teamRoleSchema = z.enum(['coach', 'player']);
export type TeamRole = z.infer<typeof teamRoleSchema>;

export const TEAM_ROLE_LABELS: Record<TeamRole, string> = { coach: 'Coach', player: 'Player' };

export const newTeamSchema = z.object({ name: typedLine('The team name', 60), clientId: clientIdSchema.nullish() });
export type NewTeam = z.infer<typeof newTeamSchema>;

/** A team as one member sees it. The fields that only coaches may see are null for a player. */
export const teamSchema = z.object({
  id: z.guid(),
  name: z.string(),
  /** The coach who has been on the team longest: its creator, until they leave. */
  ownerId: z.guid(),
  role: teamRoleSchema,
  /** The analyses that this member has been assigned and not yet used. */
  grantBalance: z.int(),
  memberCount: z.int(),
  coachCount: z.int(),
  joinCode: z.string().nullable(),
  analysisBalance: z.int().nullable(),
  /** The sum of every member's unused grant. */
  unusedGrants: z.int().nullable(),
  joinedAt: instantSchema,
});
export type Team = z.infer<typeof teamSchema>;

export function isLastCoach({ role, coachCount }: Pick<Team, 'role' | 'coachCount'>): boolean {
  return role === 'coach' && coachCount === 1;
}

export const teamParamsSchema = z.object({ id: z.guid().toLowerCase() });
export const memberParamsSchema = teamParamsSchema.extend({ userId: z.guid().toLowerCase() });

const COUNT_MESSAGE = `Give a whole number from 1 to ${MAX_ASSIGN_COUNT}.`;

export const assignmentSchema = z.object({
  userIds: z
    .array(z.guid().toLowerCase(), 'Pick at least one player.')
    .min(1, 'Pick at least one player.')
    .max(MAX_TEAM_MEMBERS)
    .transform((ids) => [...new Set(ids)].sort()),
  /** For each of them. */
  count: z.int(COUNT_MESSAGE).min(1, COUNT_MESSAGE).max(MAX_ASSIGN_COUNT, COUNT_MESSAGE),
  clientId: clientIdSchema.nullish(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** The count as it is typed: `1.5` or `1,5` gets the message, never a silent 1 or 15. */
export const assignmentFormSchema = z.object({
  userIds: assignmentSchema.shape.userIds,
  count: z
    .string()
    .trim()
    .normalize('NFKC')
    .regex(/^\d+$/, COUNT_MESSAGE)
    .transform(Number)
    .pipe(assignmentSchema.shape.count),
});
