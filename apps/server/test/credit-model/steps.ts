import type { ProductId } from '@shot-analysis/core';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { deleteAccount } from '../../src/accounts/delete-account.ts';
import { changeProfile } from '../../src/accounts/profile.ts';
import { queueAnalysis } from '../../src/analyses/confirm.ts';
import { deleteAnalysis } from '../../src/analyses/delete-analyses.ts';
import { failAnalysis } from '../../src/analyses/settle.ts';
import { analyses } from '../../src/analyses/tables.ts';
import { setRenewal } from '../../src/credits/entitlements.ts';
import { giveCredits } from '../../src/credits/gifts.ts';
import { reportPurchase } from '../../src/credits/purchases.ts';
import { transact } from '../../src/platform/database.ts';
import { assignAnalyses } from '../../src/teams/assign.ts';
import { joinTeam } from '../../src/teams/joining.ts';
import { deleteTeam, leaveTeam, removeMember } from '../../src/teams/leaving.ts';
import { TEST_PASSWORD } from '../api-client.ts';
import { insertUpload } from '../credits.ts';
import { DAY, type Choice, type ModelUser, type Plan } from './model.ts';
import { statusOf, ZONES, type World } from './world.ts';

/** Does one thing to both the product and the model, and holds the product to the model's answer. */
type Step = (world: World, user: ModelUser) => Promise<unknown>;

const PLANS: Plan[] = ['player', 'player', 'pro'];

async function buy(world: World, buyer: ModelUser, productId: string, extra = {}) {
  const report = { productId: productId as ProductId, storeTransactionId: crypto.randomUUID(), ...extra };
  world.receipts.push({ buyer, purchase: await reportPurchase(world.services, buyer.id, report) });
}

const buyTokens: Step = async (world, user) => {
  const count = world.pick([1, 1, 1, 3, 3, 10]);
  await buy(world, user, `tokens_${count}`);
  user.tokens += count;
};

const buyPlan: Step = async (world, user) => {
  const plan = world.pick(PLANS);
  const before = await world.realCredits(user);
  world.meet(`buy ${plan} on ${before.status} ${before.plan}`);
  world.meet('upgrade after a downgrade', plan === 'pro' && before.nextPlan !== null);
  await buy(world, user, `${plan}_monthly`);
  user.addMonth(plan, 'bought', world.now);
};

const reportOldReceipt: Step = async (world, user) => {
  const [plan, daysAgo] = [world.pick(PLANS), world.pick([0, 16])];
  await buy(world, user, `${plan}_monthly`, { receipt: daysAgo ? 'local:expired' : 'local:lapsed' });
  user.addPastMonth(plan, world.now - daysAgo * DAY);
};

const replay: Step = async (world, user) => {
  const earlier = world.pick(world.receipts.slice(-20));
  if (!earlier) return;
  const reporting = reportPurchase(world.services, user.id, earlier.purchase);
  if (earlier.buyer === user) expect(await reporting).toEqual(earlier.purchase);
  else expect(await statusOf(reporting)).toBe(409);
  world.meet("a deleted account's receipt", !world.users.includes(earlier.buyer));
};

const changeRenewal: Step = async (world, user) => {
  const renews = world.roll(3) === 0;
  const change = transact(world.services.db, (tx) => setRenewal(tx, user.id, renews, new Date(world.now)));
  expect(await statusOf(change)).toBe(user.setRenewal(renews, world.now) || !renews ? 200 : 409);
};

const gift: Step = async (world, user) => {
  const [plan, team] = [world.pick(PLANS), world.pick(world.teams)];
  const gifts = { tokens: 1, plan: { plan, months: 1 }, team: { teamId: team.id, count: 2 } };
  await giveCredits(world.services, user.id, gifts);
  user.tokens++;
  user.addMonth(plan, 'given', world.now);
  team.balance += 2;
};

const confirm: Step = async (world, user) => {
  const named: Choice[] = [
    { creditSource: 'plan' },
    { creditSource: 'token' },
    { creditSource: 'team' },
    { creditSource: 'team', teamId: world.pick(world.teams).id },
  ];
  const choice = world.roll(3) === 0 ? world.pick(named) : {};
  const id = await insertUpload(world.services, user.id);
  const { weekUsed, monthUsed, monthLeft, status } = user.credits(world.now);
  world.meet('month cap with an unused week', status !== 'expired' && monthLeft === 0 && weekUsed === 0);
  world.meet('a week that began last month', weekUsed > monthUsed);
  world.meet('a spend between zones', status !== 'expired' && user.isBetweenZones(world.now));

  const charge = user.spend(choice, world.now);
  const answer = await statusOf(queueAnalysis(world.services, user.id, id, { ...choice, durationSec: 8 }));
  expect(answer).toBe(typeof charge === 'number' ? charge : 200);
  world.meet(typeof charge === 'number' ? `refused with ${charge}` : `spend ${charge.source}`);
  if (typeof charge === 'number') return;
  world.meet('a spend in grace', charge.source === 'plan' && status === 'grace');
  world.analyses.push({ id, user, charge, running: true });
};

/** Acts on one of the user's latest analyses, whatever state it is in. */
function onAnalysis(act: (world: World, analysis: World['analyses'][number]) => Promise<void>): Step {
  return async (world, user) => {
    const analysis = world.pick(world.analyses.filter((candidate) => candidate.user === user).slice(-8));
    if (analysis) await act(world, analysis);
  };
}

const confirmAgain = onAnalysis((world, { id, user }) =>
  queueAnalysis(world.services, user.id, id, { durationSec: 8 }),
);

const fail = onAnalysis(async (world, analysis) => {
  const { id, user, charge, running } = analysis;
  await failAnalysis(world.services, { id, userId: user.id }, { errorCode: 'timed_out', message: 'Too slow.' });
  world.meet(running ? `refund to ${user.refund(charge, world.now)}` : 'a late failure');
  analysis.running = false;
});

const finish = onAnalysis(async (world, analysis) => {
  if (analysis.running)
    await world.services.db.update(analyses).set({ status: 'done' }).where(eq(analyses.id, analysis.id));
  analysis.running = false;
});

const remove = onAnalysis(async (world, analysis) => {
  expect(await statusOf(deleteAnalysis(world.services, analysis.user.id, analysis.id))).toBe(
    analysis.running ? 409 : 200,
  );
  if (!analysis.running) world.analyses = world.analyses.filter((other) => other !== analysis);
});

const changeZone: Step = async (world, user) => {
  const timezone = world.pick(ZONES);
  await changeProfile(world.services, user.id, { timezone });
  user.moveTo(timezone, world.now);
};

const wait: Step = async (world) => {
  world.now += world.roll(world.pick([DAY / 24, DAY, DAY, 4 * DAY, 4 * DAY, 12 * DAY]));
};

/** Goes to the last moment before something changes, where the model must still agree, and perhaps on to the first after. */
const waitForEdge: Step = async (world, user) => {
  const { weekResetsAt, monthResetsAt, periodEnd, graceEndsAt } = await world.realCredits(user);
  const edges = [weekResetsAt, monthResetsAt, periodEnd, graceEndsAt].map((edge) => Date.parse(edge ?? ''));
  const edge = world.pick(edges.filter((time) => time > world.now && time < world.now + 9 * DAY));
  world.now = edge - 1;
  await world.compareUser(user);
  if (world.roll(2)) world.now = edge;
  if (world.roll(2)) await changeZone(world, user);
};

const buyTeamPack: Step = async (world, user) => {
  const [team, count] = [world.pick(world.teams), world.pick([10, 10, 10, 10, 25, 50])];
  const expected = team.coach === user ? 200 : user.stayOn(team) ? 403 : 404;
  expect(await statusOf(buy(world, user, `team_${count}`, { teamId: team.id }))).toBe(expected);
  if (expected === 200) team.balance += count;
};

const join: Step = async (world, user) => {
  const team = world.pick(world.teams);
  await joinTeam(world.services, user.id, (await world.realTeam(team)).joinCode, user.id);
  if (!user.stayOn(team)) user.stays.push({ team, grant: 0 });
};

const assign: Step = async (world, user) => {
  const [team, count] = [world.pick(world.teams), 1 + world.roll(4)];
  const chosen = world.users.filter((other) => other === user || (other.stayOn(team) && world.roll(2)));
  const fits = chosen.every((other) => other.stayOn(team)) && chosen.length * count <= team.balance;
  const assignment = { userIds: chosen.map(({ id }) => id), count };
  const answer = await statusOf(assignAnalyses(world.services, { teamId: team.id, userId: team.coach.id }, assignment));
  expect(answer).toBe(fits ? 200 : 409);
  if (!fits) return;
  team.balance -= chosen.length * count;
  for (const other of chosen) other.stayOn(team)!.grant += count;
};

const depart: Step = async (world, user) => {
  const team = world.pick(user.stays.filter((stay) => stay.team.coach !== user))?.team;
  if (!team) return;
  if (world.roll(2)) await leaveTeam(world.services, { teamId: team.id, userId: user.id });
  else await removeMember(world.services, { teamId: team.id, userId: team.coach.id }, user.id);
  user.leave(team);
};

const disband: Step = async (world) => {
  const team = world.pick(world.teams);
  await deleteTeam(world.services, { teamId: team.id, userId: team.coach.id });
  world.dropTeam(team);
};

const closeAccount: Step = async (world, user) => {
  await deleteAccount(world.services, world.rows.get(user)!, TEST_PASSWORD);
  for (const { charge } of world.analyses.filter((analysis) => analysis.user === user && analysis.running)) {
    user.refund(charge, world.now);
  }
  for (const team of world.teams) {
    if (team.coach === user) world.dropTeam(team);
    else user.leave(team);
  }
  world.users = world.users.filter((other) => other !== user);
};

const WEIGHTS: [number, Record<string, Step>][] = [
  [150, { confirm }],
  [30, { fail }],
  [20, { wait, assign, join }],
  [12, { waitForEdge, replay, changeZone, depart, remove, finish }],
  [8, { buyPlan, buyTokens, buyTeamPack, confirmAgain }],
  [4, { changeRenewal }],
  [2, { reportOldReceipt, disband }],
  [1, { gift, closeAccount }],
];

/** Each step, with its name, as many times as its weight. */
export const STEPS = WEIGHTS.flatMap(([weight, steps]) =>
  Object.entries(steps).flatMap((step) => Array.from({ length: weight }, () => step)),
);
