import {
  LIMITS,
  refusalSchema,
  SERVER_TIME_HEADER,
  type CallInput,
  type Endpoint,
  type Reply,
} from '@arena/shared';
import {
  create,
  isAxiosError,
  isCancel,
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { CallFailure } from './failure';

export interface TokenStore {
  read(): string | null | Promise<string | null>;
}

export interface RoundTrip {
  sentAt: number;
  receivedAt: number;
  serverTime: number;
}

export interface ClientOptions {
  baseUrl: string;
  tokens: TokenStore;
  /** The server refused the token that is still in the store. Being offline never calls this. */
  onSignedOut?: () => void;
  onRoundTrip?: (trip: RoundTrip) => void;
  /** Answers in place of the network, for the stand-in. */
  adapter?: AxiosAdapter;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type Arguments<E extends Endpoint> = keyof CallInput<E> extends never
  ? [input?: undefined, options?: CallOptions]
  : [input: CallInput<E>, options?: CallOptions];

export interface ArenaClient {
  /** Rejects with a `CallFailure`. */
  call<E extends Endpoint>(endpoint: E, ...rest: Arguments<E>): Promise<Reply<E>>;
  /** For uploads and downloads, which have no JSON contract. */
  send<T>(request: AxiosRequestConfig): Promise<T>;
}

const TIMEOUT_MS = 12_000;
const BUSY_RETRIES = 2;

function toFailure(error: unknown): CallFailure {
  if (isCancel(error)) return new CallFailure('aborted', { code: 'aborted', message: 'Stopped.' });
  if (!isAxiosError(error)) throw error;
  if (!error.response) {
    return error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT'
      ? new CallFailure('slow', { code: 'slow', message: 'This is taking too long. Try again.' })
      : new CallFailure('offline', { code: 'offline', message: "You're offline" });
  }
  const { status, data, headers } = error.response;
  const body = refusalSchema.safeParse(data).data?.error;
  // Without our error shape the answer came from a proxy or a Wi-Fi portal, and says nothing of the outcome.
  const kind = !body || status >= 500 ? 'server' : status === 401 ? 'signed_out' : 'refused';
  const shown = body ?? { code: 'unreachable', message: 'The arena could not be reached. Try again.' };
  return new CallFailure(kind, shown, status, Number(headers['retry-after'] ?? 0) * 1000 || 0);
}

export function createArenaClient(options: ClientOptions): ArenaClient {
  const http = create({ baseURL: options.baseUrl, adapter: options.adapter });

  async function sendOnce<T>(request: AxiosRequestConfig): Promise<T> {
    const token = await options.tokens.read();
    const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const sentAt = Date.now();
    const readClock = (response: AxiosResponse | undefined): boolean => {
      const serverTime = Number(response?.headers[SERVER_TIME_HEADER]);
      if (serverTime) options.onRoundTrip?.({ sentAt, receivedAt: Date.now(), serverTime });
      return Boolean(serverTime);
    };
    let response: AxiosResponse<T>;
    try {
      response = await http.request<T>({ ...request, headers });
    } catch (error) {
      if (isAxiosError(error)) readClock(error.response);
      const failure = toFailure(error);
      if (failure.kind === 'signed_out' && token && token === (await options.tokens.read()))
        options.onSignedOut?.();
      throw failure;
    }
    // A Wi-Fi portal answers 200 with its own page.
    if (!readClock(response))
      throw new CallFailure('offline', { code: 'offline', message: "You're offline" });
    return response.data;
  }

  async function send<T>(request: AxiosRequestConfig, retries = BUSY_RETRIES): Promise<T> {
    try {
      return await sendOnce<T>(request);
    } catch (failure) {
      // A busy server refuses before doing anything. The jitter keeps a crowd from returning together.
      if (!(failure instanceof CallFailure) || failure.code !== 'busy' || retries === 0) throw failure;
      await new Promise((resume) => setTimeout(resume, failure.retryAfterMs * (1 + Math.random())));
      return send(request, retries - 1);
    }
  }

  return {
    send,
    call(endpoint, ...[input, callOptions]) {
      const {
        params = {},
        query,
        body,
      } = (input ?? {}) as { params?: Record<string, string>; query?: { seen?: string }; body?: unknown };
      return send({
        method: endpoint.method,
        url: endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
        params: query,
        data: body ?? (endpoint.method === 'POST' || endpoint.method === 'PUT' ? {} : undefined),
        signal: callOptions?.signal,
        timeout: callOptions?.timeoutMs ?? TIMEOUT_MS + (query?.seen ? LIMITS.holdMs : 0),
      });
    },
  };
}
