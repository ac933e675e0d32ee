import type { ConfirmAnalysis, CreditSource } from '../analyses/schemas.ts';
import type { Credits } from './schemas.ts';

/** One way to pay for an analysis. Send its `creditSource` and `teamId` with the confirmation. */
export interface UsableSource {
  creditSource: CreditSource;
  teamId?: string;
  teamName?: string;
  left: number;
}

type Balances = Pick<Credits, 'weekLeft' | 'grants' | 'tokenBalance'>;

/** What can pay now, in the order in which it is spent: the plan, team grants, then tokens. Empty when blocked. */
export function usableSources({ weekLeft, grants, tokenBalance }: Balances): UsableSource[] {
  const sources: UsableSource[] = [
    { creditSource: 'plan', left: weekLeft },
    ...grants.map(({ balance, ...team }) => ({ creditSource: 'team' as const, ...team, left: balance })),
    { creditSource: 'token', left: tokenBalance },
  ];
  return sources.filter((source) => source.left > 0);
}

/** The source that the player named, or the first when they named none. Never another in place of a named one. */
export function chooseSource(sources: UsableSource[], choice: ConfirmAnalysis = {}): UsableSource | undefined {
  const named = choice.creditSource ?? (choice.teamId && 'team');
  if (!named) return sources[0];
  const teamId = named === 'team' ? choice.teamId?.toLowerCase() : undefined;
  return sources.find((source) => source.creditSource === named && (!teamId || source.teamId === teamId));
}

export function analysesLeft(credits: Balances): number {
  return usableSources(credits).reduce((sum, source) => sum + source.left, 0);
}
