import { z } from 'zod';

export const PAID_PLANS = ['player', 'pro'] as const;
export const paidPlanSchema = z.enum(PAID_PLANS);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

/** Both caps hold at once, and what is not used does not roll over. */
export const PLANS = {
  player: { name: 'Player', productId: 'player_monthly', perWeek: 2, perMonth: 6 },
  pro: { name: 'Pro', productId: 'pro_monthly', perWeek: 5, perMonth: 15 },
} as const satisfies Record<PaidPlan, { name: string; productId: ProductId; perWeek: number; perMonth: number }>;

export const PRODUCT_IDS = [
  'player_monthly',
  'pro_monthly',
  'tokens_1',
  'tokens_3',
  'tokens_10',
  'team_10',
  'team_25',
  'team_50',
] as const;
export const productIdSchema = z.enum(PRODUCT_IDS, 'That product is not on sale.');
export type ProductId = z.infer<typeof productIdSchema>;

export const productKindSchema = z.enum(['subscription', 'tokens', 'team_pack']);
export type ProductKind = z.infer<typeof productKindSchema>;

/** `quantity` is months of a subscription, or analyses in a pack. */
export type Product =
  { kind: 'subscription'; quantity: number; plan: PaidPlan } | { kind: 'tokens' | 'team_pack'; quantity: number };

/** What each product gives. What it costs is the store's to say. */
export const CATALOGUE: Record<ProductId, Product> = {
  player_monthly: { kind: 'subscription', quantity: 1, plan: 'player' },
  pro_monthly: { kind: 'subscription', quantity: 1, plan: 'pro' },
  tokens_1: { kind: 'tokens', quantity: 1 },
  tokens_3: { kind: 'tokens', quantity: 3 },
  tokens_10: { kind: 'tokens', quantity: 10 },
  team_10: { kind: 'team_pack', quantity: 10 },
  team_25: { kind: 'team_pack', quantity: 25 },
  team_50: { kind: 'team_pack', quantity: 50 },
};
