import { tokensSchema } from '@tenon/domain';
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError, failureCodeOf, toApiError } from './errors';

const timeoutMs = 60_000;

/** The console holds no refresh token: its browser sends one in a cookie. */
const heldTokensSchema = tokensSchema.partial({ refreshToken: true });
export type HeldTokens = z.infer<typeof heldTokensSchema>;

export type SessionEnd = 'unauthorized' | 'user_disabled' | 'user_deleted';

export interface ApiClientOptions {
  baseUrl: string;
  refreshPath?: string;
  readTokens(): Promise<HeldTokens | null>;
  writeTokens(tokens: HeldTokens): Promise<void>;
  onSessionEnd(reason: SessionEnd): void;
}

/** Rejects with an `ApiError`. With a schema, a reply that does not fit it is an error too. */
export type Call = <Reply = unknown>(
  request: AxiosRequestConfig,
  schema?: z.ZodType<Reply>,
) => Promise<Reply>;

export interface ApiClient {
  http: AxiosInstance;
  /** Calls as the signed-in user. A 401 causes one refresh, and then ends the session. */
  call: Call;
  callAnonymously: Call;
  /** For what cannot go through `call`: pictures and the live socket. */
  accessToken(): Promise<string>;
  /** For when the user changes: no call made so far will use the next one's tokens, replace them or sign them out. */
  abandonCalls(): void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({ baseURL: options.baseUrl, timeout: timeoutMs });
  let session: { abandoning: AbortController; renewal?: Promise<string> } = {
    abandoning: new AbortController(),
  };

  const callAnonymously: Call = async (request, schema) => {
    const { data } = await http.request(request).catch((error: unknown) => Promise.reject(toApiError(error)));
    const parsed = schema?.safeParse(data);
    if (parsed?.error) throw new ApiError('bad_reply', 'The reply is not one that the API gives.');
    return parsed ? parsed.data : data;
  };

  async function accessToken(): Promise<string> {
    return (await options.readTokens())?.accessToken ?? '';
  }

  async function renew(refusedToken: string, signal: AbortSignal): Promise<string> {
    const held = await options.readTokens();
    if (held && held.accessToken !== refusedToken) return held.accessToken;
    const url = options.refreshPath ?? '/auth/refresh';
    const data = { refreshToken: held?.refreshToken ?? '' };
    const renewed = await callAnonymously({ method: 'POST', url, data, signal }, heldTokensSchema);
    if (!signal.aborted) await options.writeTokens(renewed);
    return renewed.accessToken;
  }

  const call: Call = async (request, schema) => {
    const own = session;
    const { signal } = own.abandoning;
    function callWith(token: string) {
      if (signal.aborted) throw new ApiError('unauthorized', 'This sign-in has ended.');
      const headers = { ...request.headers, Authorization: `Bearer ${token}` };
      return callAnonymously({ ...request, headers }, schema);
    }
    try {
      const token = await accessToken();
      return await callWith(token).catch(async (error: unknown) => {
        if (!(error instanceof ApiError) || error.status !== 401 || error.code === 'invalid_credentials')
          throw error;
        own.renewal ??= renew(token, signal).finally(() => (own.renewal = undefined));
        return callWith(await own.renewal);
      });
    } catch (error) {
      const code = failureCodeOf(error);
      const ended = code === 'unauthorized' || code === 'user_disabled' || code === 'user_deleted';
      if (ended && !signal.aborted) options.onSessionEnd(code);
      throw error;
    }
  };

  function abandonCalls(): void {
    session.abandoning.abort();
    session = { abandoning: new AbortController() };
  }

  return { http, call, callAnonymously, accessToken, abandonCalls };
}
