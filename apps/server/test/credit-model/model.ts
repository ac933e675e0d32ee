// The credit rules said a second time, as plainly as possible. It must import nothing from the product.

export type Plan = 'player' | 'pro';
type Period = 'week' | 'month';

export const DAY = 86_400_000;
const CAPS = { player: { week: 2, month: 6 }, pro: { week: 5, month: 15 } };

const formats = new Map<string, Intl.DateTimeFormat>();

/** Weeks and months, numbered from 1970, on the wall calendar of a zone. */
function periodNumber(period: Period, time: number, timeZone: string): number {
  if (!formats.has(timeZone)) formats.set(timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone }));
  const day = new Date(formats.get(timeZone)!.format(time));
  // 1 January 1970 was a Thursday.
  return period === 'week' ? Math.floor((+day / DAY + 3) / 7) : day.getUTCFullYear() * 12 + day.getUTCMonth();
}

function monthLater(time: number): number {
  const end = new Date(time);
  const startOfMonthAfter = Date.UTC(end.getUTCFullYear(), end.getUTCMonth() + 2, 1);
  return Math.min(end.setUTCMonth(end.getUTCMonth() + 1), startOfMonthAfter);
}

export class ModelTeam {
  balance = 0;
  deleted = false;
  constructor(
    readonly id: string,
    readonly coach: ModelUser,
  ) {}
}

/** One stay on a team. Joining again starts another. */
export interface Stay {
  team: ModelTeam;
  grant: number;
}

export type Charge =
  { source: 'plan'; week: number; month: number } | { source: 'team'; stay: Stay } | { source: 'token' };

export interface Choice {
  creditSource?: Charge['source'];
  teamId?: string;
}

export class ModelUser {
  tokens = 0;
  stays: Stay[] = [];
  private paid: { plan: Plan; end: number }[] = [];
  private renewal: 'automatic' | 'cancelled' | 'none' = 'none';
  private planCharges = new Set<Charge & { source: 'plan' }>();
  /** A period in which the zone changed goes on while it is still running in any zone that it has seen. */
  private travelled: Partial<Record<Period, { number: number; zones: string[] }>> = {};

  constructor(
    readonly id: string,
    public timezone: string,
  ) {}

  private period(period: Period, now: number): number {
    const trip = this.travelled[period];
    const goesOn = trip?.zones.some((zone) => periodNumber(period, now, zone) <= trip.number);
    return goesOn ? trip!.number : periodNumber(period, now, this.timezone);
  }

  isBetweenZones(now: number): boolean {
    return this.period('week', now) !== periodNumber('week', now, this.timezone);
  }

  moveTo(zone: string, now: number) {
    for (const period of this.paid.length > 0 ? (['week', 'month'] as const) : []) {
      const number = this.period(period, now);
      const earlier = this.travelled[period]?.number === number ? this.travelled[period].zones : [];
      this.travelled[period] = { number, zones: [...earlier, this.timezone, zone] };
    }
    this.timezone = zone;
  }

  private lastEnd(plans: Plan[] = ['player', 'pro']): number {
    return Math.max(...this.paid.filter(({ plan }) => plans.includes(plan)).map(({ end }) => end));
  }

  standing(now: number): { plan: Plan | 'none'; status: string } {
    if (this.paid.length === 0) return { plan: 'none', status: 'expired' };
    if (now < this.lastEnd(['pro'])) return { plan: 'pro', status: 'active' };
    if (now < this.lastEnd()) return { plan: 'player', status: 'active' };
    const inGrace = this.renewal === 'automatic' && now < this.lastEnd() + 16 * DAY;
    return { plan: this.lastEnd(['pro']) === this.lastEnd() ? 'pro' : 'player', status: inGrace ? 'grace' : 'expired' };
  }

  addMonth(plan: Plan, how: 'bought' | 'given', now: number) {
    const before = this.standing(now);
    let start = Math.max(now, plan === 'pro' ? this.lastEnd(['pro']) : this.lastEnd());
    const isUpgrade = plan === 'pro' && before.plan === 'player';
    if (how === 'bought' && before.status === 'grace' && !isUpgrade) start = this.lastEnd();
    this.paid.push({ plan, end: monthLater(start) });
    if (how === 'bought') this.renewal = 'automatic';
    else if (before.status === 'expired') this.renewal = 'none';
  }

  /** A receipt for a month that ended at `end`, which is not in the future. */
  addPastMonth(plan: Plan, end: number) {
    if (end <= this.lastEnd()) return;
    this.paid.push({ plan, end });
    this.renewal = 'automatic';
  }

  /** False when there is nothing that renews. */
  setRenewal(renews: boolean, now: number): boolean {
    if (this.renewal === 'none' || this.standing(now).status === 'expired') return false;
    this.renewal = renews ? 'automatic' : 'cancelled';
    return true;
  }

  credits(now: number) {
    const { plan, status } = this.standing(now);
    const caps = plan === 'none' || status === 'expired' ? { week: 0, month: 0 } : CAPS[plan];
    const used = (period: Period) => {
      const running = this.period(period, now);
      return [...this.planCharges].filter((charge) => charge[period] === running).length;
    };
    const [weekUsed, monthUsed] = [used('week'), used('month')];
    const monthLeft = Math.max(0, caps.month - monthUsed);
    const weekLeft = Math.min(monthLeft, Math.max(0, caps.week - weekUsed));
    const grants = this.stays
      .filter(({ grant }) => grant > 0)
      .map(({ team, grant }) => ({ teamId: team.id, balance: grant }));
    return { plan, status, weekUsed, monthUsed, weekLeft, monthLeft, tokenBalance: this.tokens, grants };
  }

  /** The charge, or the status of the refusal. */
  spend({ creditSource, teamId }: Choice, now: number): Charge | 402 | 409 {
    const hasPlan = this.credits(now).weekLeft > 0;
    const granted = this.stays.filter(({ grant }) => grant > 0);
    if (!hasPlan && granted.length === 0 && this.tokens === 0) return 402;

    const source = creditSource ?? (hasPlan ? 'plan' : granted.length > 0 ? 'team' : 'token');
    const stay = granted.find(({ team }) => !teamId || team.id === teamId);
    if (source === 'plan' && hasPlan) {
      const charge = { source, week: this.period('week', now), month: this.period('month', now) };
      this.planCharges.add(charge);
      return charge;
    }
    if (source === 'team' && stay) {
      stay.grant--;
      return { source, stay };
    }
    if (source === 'token' && this.tokens > 0) {
      this.tokens--;
      return { source };
    }
    return 409;
  }

  /** Says where the credit went. */
  refund(charge: Charge, now: number): string {
    if (charge.source === 'plan') {
      this.planCharges.delete(charge);
      return charge.week === this.period('week', now) ? 'plan' : 'an earlier week';
    }
    if (charge.source === 'token') {
      this.tokens++;
      return 'token';
    }
    if (charge.stay.team.deleted) {
      this.tokens++;
      return 'a deleted team';
    }
    if (this.stays.includes(charge.stay)) {
      charge.stay.grant++;
      return 'grant';
    }
    charge.stay.team.balance++;
    return this.stayOn(charge.stay.team) ? 'a team left and rejoined' : 'a team left';
  }

  stayOn(team: ModelTeam): Stay | undefined {
    return this.stays.find((stay) => stay.team === team);
  }

  leave(team: ModelTeam) {
    team.balance += this.stayOn(team)?.grant ?? 0;
    this.stays = this.stays.filter((stay) => stay.team !== team);
  }
}
