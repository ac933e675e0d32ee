import { setTimeout as sleep } from 'node:timers/promises';
import { isRunning } from '@shot-analysis/core';
import { io } from 'socket.io-client';
import { apiClient, signUpThrough, succeeded, type ApiClient, type Reply } from '../api-client.ts';
import { seededDice } from '../bad-network.ts';
import { eventually } from '../processes.ts';

export type Player = Awaited<ReturnType<typeof createPlayer>>;

export const TEAM_PACK_CREDITS = 10;
const PATIENCE_MS = 180_000;
const PART_BYTES = 20_000;

/** One user, coach of a team of their own, who repeats each request until it is answered and notes what was promised. */
export async function createPlayer(urls: string[], seed: number, clips: Buffer[]) {
  const { pick, below } = seededDice(seed);
  const user = await signUpThrough(urls[0]!);
  const team = await succeeded(user.post('/teams', { name: 'Under 14' }));
  let tokens = await user.tokens();
  const promised = {
    entries: new Set<string>(),
    messages: [] as string[],
    analyses: new Set<string>(),
    /** `done` or the error code of each analysis that was seen to end, deleted or not. */
    outcomes: new Map<string, string>(),
    creditsBought: 0,
    assigned: 0,
  };
  /** Why requests had to be sent again, which shows that the faults were felt. */
  const setbacks: string[] = [];

  /** The first reply that is not the server's own failure, from either API. */
  const answered = (send: (client: ApiClient) => Promise<Reply>) =>
    eventually(
      'an answer',
      async () => {
        const client = apiClient(pick(urls), () => tokens.accessToken);
        const reply = await send(client).catch(() => undefined);
        if (!reply || reply.status >= 500) return void setbacks.push(reply?.body.code ?? 'unanswered');
        if (reply.status === 401) tokens = await succeeded(client.post('/auth/refresh', tokens));
        return reply.status !== 401 && reply;
      },
      PATIENCE_MS,
    ) as Promise<Reply>;
  const acknowledged = (send: (client: ApiClient) => Promise<Reply>) => succeeded(answered(send));

  async function buy(productId: string, credits: number, teamId?: string) {
    const purchase = { productId, teamId, storeTransactionId: crypto.randomUUID() };
    await acknowledged((client) => client.post('/purchases', purchase));
    promised.creditsBought += credits;
  }

  async function logTraining() {
    const id = crypto.randomUUID();
    const entry = { type: 'form_work', minutes: 30, date: '2026-01-05', editedAt: new Date().toISOString() };
    await acknowledged((client) => client.put(`/training-entries/${id}`, entry));
    promised.entries.add(id);
    if (below(4) > 0) return;
    await acknowledged((client) => client.delete(`/training-entries/${id}`));
    promised.entries.delete(id);
  }

  async function chat() {
    const text = crypto.randomUUID();
    const send = async () => {
      await answered((client) => client.get('/me'));
      const auth = { token: tokens.accessToken };
      const socket = io(pick(urls), { auth, transports: ['websocket'], forceNew: true, reconnection: false });
      // A server without its database cuts a new socket off, which raises no `connect_error`.
      const closed = new Promise((resolve) => socket.io.once('close', resolve).once('error', resolve)).then(() => null);
      const sent = socket.timeout(10_000).emitWithAck('message.send', { teamId: team.id, text, clientId: text });
      return (await Promise.race([sent, closed]).finally(() => socket.close()))?.ok;
    };
    await eventually('a message to be stored', send, PATIENCE_MS);
    promised.messages.push(text);
  }

  async function assign() {
    await buy('team_10', TEAM_PACK_CREDITS, team.id);
    const assignment = { userIds: [user.id], count: 1, clientId: crypto.randomUUID() };
    await acknowledged((client) => client.post(`/teams/${team.id}/assign`, assignment));
    promised.assigned += 1;
  }

  let latestId: string | undefined;

  /** One at a time, as a player would: the last must have ended, and is sometimes deleted. */
  async function analyse() {
    if (latestId) {
      const id = latestId;
      const { status, errorCode } = await acknowledged((client) => client.get(`/analyses/${id}`));
      if (isRunning(status)) return;
      promised.outcomes.set(id, errorCode ?? status);
      latestId = undefined;
      if (below(3) === 0) {
        await answered((client) => client.delete(`/analyses/${id}`));
        promised.analyses.delete(id);
      }
    }
    const clip = pick(clips);
    const begun = await answered((client) => client.post('/analyses', { sizeBytes: clip.length, durationSec: 4 }));
    if (begun.body.code === 'too_many_failures') return;
    const { id, uploadUrl } = begun.body;
    for (let offset = 0; offset < clip.length;) {
      const part = clip.subarray(offset, offset + PART_BYTES);
      const range = { 'content-range': `bytes ${offset}-${offset + part.length - 1}/${clip.length}` };
      const reply = await answered((client) => client.put(uploadUrl, part, range));
      if (!(reply.body.offset > offset)) throw new Error(`An upload lost ground: ${JSON.stringify(reply.body)}`);
      offset = reply.body.offset;
    }
    await buy('tokens_1', 1);
    await acknowledged((client) => client.post(`/analyses/${id}/confirm`));
    promised.analyses.add(id);
    latestId = id;
  }

  return {
    teamId: team.id as string,
    promised,
    setbacks,
    answered,
    /** Returns how many things it did. */
    async play(stop: AbortSignal) {
      let actions = 0;
      for (; !stop.aborted; actions++) {
        await pick([logTraining, logTraining, chat, chat, assign, analyse, analyse])();
        await sleep(200 + below(600));
      }
      return actions;
    },
  };
}
