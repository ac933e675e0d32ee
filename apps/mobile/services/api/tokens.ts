import { tokenPairSchema, type TokenPair } from '@shot-analysis/core';
import { jwtDecode } from 'jwt-decode';

export interface TokenStore {
  load(): Promise<TokenPair | null>;
  save(tokens: TokenPair | null): Promise<void>;
}

export function subjectOf(tokens: TokenPair | null): string | undefined {
  return tokens ? jwtDecode(tokens.accessToken).sub : undefined;
}

const EXPIRY_MARGIN_MS = 30_000;

export function expiresSoon(tokens: TokenPair, now: number): boolean {
  return (jwtDecode(tokens.accessToken).exp ?? Infinity) * 1000 - EXPIRY_MARGIN_MS < now;
}

/** A damaged record counts as signed out. */
export function parseStoredTokens(stored: string | null): TokenPair | null {
  try {
    const tokens = tokenPairSchema.parse(JSON.parse(stored ?? ''));
    return subjectOf(tokens) ? tokens : null;
  } catch {
    return null;
  }
}
