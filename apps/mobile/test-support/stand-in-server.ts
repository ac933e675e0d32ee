import type { TokenPair } from '@shot-analysis/core';
import type { AxiosAdapter, AxiosResponse } from 'axios';

export function tokensFor(subject: string, generation = 0, expiresAtSec = 4_000_000_000): TokenPair {
  const claims = Buffer.from(JSON.stringify({ sub: subject, exp: expiresAtSec, generation })).toString('base64url');
  return { accessToken: `header.${claims}.signature`, refreshToken: `${subject}-${generation}` };
}

export interface Call {
  url: string;
  token?: string;
}
export type Answer = { status: number; data?: unknown; contentType?: string };

export const UNAUTHORIZED: Answer = { status: 401, data: { code: 'signed_out', message: 'Sign in to continue.' } };

/** A transport that answers from `respond`, for orderings that a real server cannot be made to give. Throwing is no reply. */
export function standInServer(respond: (call: Call) => Answer | Promise<Answer>): AxiosAdapter {
  return async (config) => {
    const token = config.headers.get('Authorization')?.toString().replace('Bearer ', '');
    const { status, data, contentType = 'application/json' } = await respond({ url: config.url ?? '', token });
    return { status, statusText: '', data, headers: { 'content-type': contentType }, config } as AxiosResponse;
  };
}
