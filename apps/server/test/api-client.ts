import type { TokenPair } from '@shot-analysis/core';
import { decodeJwt } from 'jose';

export const TEST_PASSWORD = 'correct horse battery';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, else a Buffer. */
  body: any;
}

export type ApiClient = ReturnType<typeof apiClient>;

export function apiClient(url: string, accessToken?: () => string | Promise<string>) {
  async function call(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      body: isBytes ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': isBytes ? 'application/octet-stream' : 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${await accessToken()}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(`${bytes}`) : bytes,
    } as Reply;
  }
  const verb = (method: string) => (path: string, body?: unknown, headers?: Record<string, string>) =>
    call(method, path, body, headers);
  return {
    call,
    get: (path: string, headers?: Record<string, string>) => call('GET', path, undefined, headers),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

/** The body of a reply that a test's set-up depends on. */
export async function succeeded(request: Promise<Reply>) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

interface Renewal {
  now(): Date;
  renew(userId: string): Promise<TokenPair>;
}

/** Signs up and onboards a new user through the API. */
export async function signUpThrough(url: string, profile: Record<string, unknown> = {}, renewal?: Renewal) {
  const credentials = { email: `${crypto.randomUUID()}@example.com`, password: TEST_PASSWORD };
  let tokens: TokenPair = await succeeded(
    apiClient(url).post('/auth/signup', { ...credentials, timezone: profile.timezone }),
  );
  const id = decodeJwt(tokens.accessToken).sub!;

  async function currentTokens() {
    const secondsLeft = renewal ? decodeJwt(tokens.accessToken).exp! - renewal.now().getTime() / 1000 : Infinity;
    if (renewal && secondsLeft < 30) tokens = await renewal.renew(id);
    return tokens;
  }
  const accessToken = async () => (await currentTokens()).accessToken;
  const client = apiClient(url, accessToken);
  await succeeded(client.patch('/me', { displayName: 'Player One', hand: 'right', level: 'adult', ...profile }));
  return { ...client, ...credentials, id, accessToken, tokens: currentTokens };
}
