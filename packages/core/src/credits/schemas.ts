import { z } from 'zod';
import { analysisStatusSchema } from '../analyses/schemas.ts';
import { instantSchema, opaqueId, typedText } from '../wire/fields.ts';
import { PAID_PLANS, paidPlanSchema, productIdSchema, productKindSchema } from './catalogue.ts';

const planStatusSchema = z.enum(['active', 'grace', 'expired']);
export type PlanStatus = z.infer<typeof planStatusSchema>;

/** A gift has `none`: there is no store behind it. */
const renewalSchema = z.enum(['automatic', 'cancelled', 'none']);
export type Renewal = z.infer<typeof renewalSchema>;

const capSchema = z.enum(['week', 'month']);
export type Cap = z.infer<typeof capSchema>;

export const creditsSchema = z.object({
  /** An expired plan keeps its name. With `none` the status is `expired`. */
  plan: z.enum(['none', ...PAID_PLANS]),
  status: planStatusSchema,
  periodEnd: instantSchema.nullable(),
  renewal: renewalSchema,
  /** The plan that takes over at `periodEnd` after a downgrade. */
  nextPlan: paidPlanSchema.nullable(),
  graceEndsAt: instantSchema.nullable(),
  /** What the plan can pay for now: never more than `monthLeft`. */
  weekLeft: z.int(),
  monthLeft: z.int(),
  weekUsed: z.int(),
  monthUsed: z.int(),
  weekResetsAt: instantSchema,
  monthResetsAt: instantSchema,
  /** The cap that stops the player first. Null without a plan. */
  bindingCap: capSchema.nullable(),
  /** When a used-up plan gives analyses again. Null while it has some, or if it ends before then. */
  capLiftsAt: instantSchema.nullable(),
  tokenBalance: z.int(),
  /** Only those with something left, the team joined first coming first. */
  grants: z.array(z.object({ teamId: z.guid(), teamName: z.string(), balance: z.int() })),
});
export type Credits = z.infer<typeof creditsSchema>;

export const purchaseReportSchema = z.object({
  productId: productIdSchema,
  storeTransactionId: opaqueId('The transaction id', 500),
  /** The team that a team pack is for. */
  teamId: z.guid('Choose the team that this pack is for.').nullish(),
  /** The store's proof, which only the server's receipt verifier reads. */
  receipt: typedText('The receipt', 30_000).nullish(),
});
export type PurchaseReport = z.infer<typeof purchaseReportSchema>;

/** The `receipt` with which the local store sells a plan whose month, or whose grace too, is already over. */
export const LOCAL_RECEIPTS = { lapsed: 'local:lapsed', expired: 'local:expired' } as const;

export const purchaseSchema = z.object({
  id: z.guid(),
  userId: z.guid(),
  productId: productIdSchema,
  kind: productKindSchema,
  quantity: z.int(),
  storeTransactionId: z.string(),
  teamId: z.guid().nullable(),
  createdAt: instantSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const renewalChangeSchema = z.object({ renews: z.boolean('Say whether the plan should renew.') });

/** `grant` is what a coach has handed to one player; `team` is a team's shared balance. */
const ledgerAccountSchema = z.enum(['plan', 'token', 'grant', 'team']);
export type LedgerAccount = z.infer<typeof ledgerAccountSchema>;

/** `gift` is the operator's, `return` is a leaver's grant, and `close` is what went with a deleted team or account. */
const ledgerReasonSchema = z.enum(['purchase', 'gift', 'spend', 'refund', 'assign', 'return', 'close']);
export type LedgerReason = z.infer<typeof ledgerReasonSchema>;

export const creditEntrySchema = z.object({
  id: z.int(),
  at: instantSchema,
  account: ledgerAccountSchema,
  reason: ledgerReasonSchema,
  /** Analyses gained or lost; 0 for time on a plan. */
  amount: z.int(),
  plan: paidPlanSchema.nullable(),
  paidUntil: instantSchema.nullable(),
  teamId: z.guid().nullable(),
  /** Null once the team is deleted. */
  teamName: z.string().nullable(),
  analysisId: z.guid().nullable(),
  /** Null once the analysis is deleted. */
  analysis: z.object({ status: analysisStatusSchema, overallScore: z.int().nullable() }).nullable(),
});
export type CreditEntry = z.infer<typeof creditEntrySchema>;
