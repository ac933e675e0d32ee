import type { TokenPair } from '@shot-analysis/core';
import { create, isCancel, type AxiosRequestConfig } from 'axios';
import { ApiError, errorFromReply, isUnreachable, signedOutError, unreachableError } from './errors';
import { expiresSoon, subjectOf, type TokenStore } from './tokens';

const TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  tokens: TokenStore;
  /** The server refused the refresh token. */
  onSessionRefused?: () => void;
  /** Told after each request whether the server answered it. */
  onReachability?: (reachable: boolean) => void;
  /** Replaces the transport, so that a test can lose requests and replies. */
  adapter?: AxiosRequestConfig['adapter'];
}

export interface ApiRequest extends AxiosRequestConfig {
  /** Sent without a token, for the calls that a guest may make. */
  guest?: boolean;
}

export type ApiClient = ReturnType<typeof createApiClient>;

const hasStatus = (error: unknown, status: number) => error instanceof ApiError && error.status === status;

/** This folder's client, errors and tokens import nothing of React Native, so they also run under Node. */
export function createApiClient({ baseUrl, tokens, onSessionRefused, onReachability, adapter }: ApiClientOptions) {
  const http = create({ baseURL: baseUrl, timeout: TIMEOUT_MS, validateStatus: null, adapter });
  let refreshing: Promise<TokenPair> | null = null;

  async function exchange<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const { status, data, headers } = await http.request<Reply>(config).catch((error: unknown) => {
      throw isCancel(error) ? new ApiError({ code: 'cancelled', message: 'Cancelled.' }) : unreachableError();
    });
    if (status >= 300) throw errorFromReply(status, data);
    // A Wi-Fi portal answers 200 with its own page, which must not pass for a saved write.
    if (String(headers['content-type']).includes('text/html')) throw unreachableError();
    return data;
  }

  async function send<Reply>(config: AxiosRequestConfig, held?: TokenPair): Promise<Reply> {
    const headers = held ? { ...config.headers, Authorization: `Bearer ${held.accessToken}` } : config.headers;
    try {
      const reply = await exchange<Reply>({ ...config, headers });
      onReachability?.(true);
      return reply;
    } catch (error) {
      if (isUnreachable(error)) onReachability?.(false);
      throw error;
    }
  }

  async function heldTokens(): Promise<TokenPair> {
    const held = await tokens.load();
    if (!held) throw signedOutError();
    return held;
  }

  /** Work begun for one user never goes on, or reports back, under another. */
  async function heldBySameUser(earlier: TokenPair): Promise<TokenPair> {
    const held = await heldTokens();
    if (subjectOf(held) !== subjectOf(earlier)) throw signedOutError();
    return held;
  }

  async function rotate(stale: TokenPair): Promise<TokenPair> {
    const before = await heldBySameUser(stale);
    if (before.refreshToken !== stale.refreshToken) return before;

    const data = { refreshToken: stale.refreshToken };
    const fresh = await send<TokenPair>({ method: 'POST', url: '/auth/refresh', data }).catch((error: unknown) => {
      if (hasStatus(error, 401)) return null;
      throw error;
    });

    // A password change or another browser tab may have brought newer tokens meanwhile.
    const after = await heldBySameUser(stale);
    if (after.refreshToken !== stale.refreshToken) return after;
    await tokens.save(fresh);
    if (fresh) return fresh;
    onSessionRefused?.();
    throw signedOutError();
  }

  /** Requests that fail together wait for one refresh. */
  async function refresh(stale: TokenPair): Promise<TokenPair> {
    refreshing ??= rotate(stale).finally(() => (refreshing = null));
    await refreshing;
    return heldBySameUser(stale);
  }

  async function request<Reply>({ guest, ...config }: ApiRequest): Promise<Reply> {
    if (guest) return send(config);
    const held = await heldTokens();
    const reply = await send<Reply>(config, held).catch(async (error: unknown) => {
      if (!hasStatus(error, 401)) throw error;
      return send<Reply>(config, await refresh(held));
    });
    await heldBySameUser(held);
    return reply;
  }

  const write =
    (method: string) =>
    <Reply = void>(url: string, data: unknown = {}, config?: ApiRequest) =>
      request<Reply>({ ...config, method, url, data });

  return {
    request,
    get: <Reply>(url: string, params?: object, config?: ApiRequest) => request<Reply>({ ...config, url, params }),
    post: write('POST'),
    put: write('PUT'),
    patch: write('PATCH'),
    delete: <Reply = void>(url: string, data?: unknown) => request<Reply>({ method: 'DELETE', url, data }),

    /** The full address of a path or link that the server gave. */
    url: (link: string) => http.getUri({ url: link }),

    /** For a socket or an upload that goes round this client. Pass `refused` when the server turned the last one down. */
    async accessToken({ refused = false } = {}): Promise<string> {
      const held = await heldTokens();
      return (refused || expiresSoon(held, Date.now()) ? await refresh(held) : held).accessToken;
    },
  };
}
