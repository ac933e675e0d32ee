import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android reads back no row over 2 MB, and a browser holds 5 MB in all, which the offline queues need too. */
export const CACHE_BUDGET_BYTES = 1_500_000;
/** Answers this small (credits, streak, teams) are kept ahead of any large one, however old they are. */
const SMALL_BYTES = 20_000;
const PAGES_KEPT = 10;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function firstPages(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pages' in data && 'pageParams' in data)) return data;
  const { pages, pageParams } = data as { pages: unknown[]; pageParams: unknown[] };
  return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
}

/** Keeps the last good answer, without a later failure to renew it. */
function lastGoodAnswer({ state, promise, ...query }: StoredQuery): StoredQuery {
  const data = firstPages(state.data);
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

/** Never less than the size in UTF-8. */
const byteLength = (text: string) => text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);

/** The cache as JSON, less the oldest large answers that do not fit the budget. */
export function serializeWithinBudget({ clientState, buster, timestamp }: PersistedClient): string {
  const answers = clientState.queries.map((query) => {
    const json = JSON.stringify(lastGoodAnswer(query));
    return { json, bytes: byteLength(json) + 1, updatedAt: query.state.dataUpdatedAt };
  });
  answers.sort((a, b) => Number(a.bytes > SMALL_BYTES) - Number(b.bytes > SMALL_BYTES) || b.updatedAt - a.updatedAt);

  const kept: string[] = [];
  let room = CACHE_BUDGET_BYTES;
  for (const { json, bytes } of answers) {
    if (bytes > room) continue;
    room -= bytes;
    kept.push(json);
  }
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${kept.join()}]}}`;
}
