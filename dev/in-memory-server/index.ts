import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '@/lib/api/api-error';
import type { ServerConnection } from '@/lib/services';

import { createAccountStore } from './account-store';
import { createRecordStore } from './record-store';
import { RefusalError, type ServerResponse } from './responses';
import { routeRequest, type ServerState } from './router';

/** After `lostResponse` the server has applied the request; after the others it has not seen it. */
type Failure = 'offline' | 'lostResponse' | 'captivePortal';
type Refusal = { status: number; code: ErrorCode; retryAfterSeconds?: number };

export type InMemoryServer = ServerState & {
  /** The value of `Services.server`. */
  connection: ServerConnection;
  /** Every request so far, such as "POST /auth/refresh". */
  requestLog: string[];
  setDelay(delayMs: number): void;
  /** Fails the requests whose path starts with `pathPrefix`, until `clearFault`. */
  failRequests(failure: Failure, pathPrefix?: string): void;
  /** Refuses the requests whose path starts with `pathPrefix`, until `clearFault`. */
  refuseRequests(refusal: Refusal, pathPrefix?: string): void;
  clearFault(): void;
  /** The code in the last mail to `email`. */
  getCode(email: string): string;
};

const CAPTIVE_PORTAL_RESPONSE = { status: 200, data: '<!doctype html><title>Guest Wi-Fi</title>' };

/** The API as an axios adapter, for component tests. */
export function createInMemoryServer(): InMemoryServer {
  const accounts = createAccountStore();
  const state: ServerState = { accounts, records: createRecordStore(accounts), reportMails: [] };
  const requestLog: string[] = [];
  let delayMs = 0;
  let fault: { effect: Failure | Refusal; pathPrefix: string } | null = null;

  function handleRequest(config: InternalAxiosRequestConfig): ServerResponse {
    try {
      return routeRequest(state, config);
    } catch (error) {
      if (error instanceof RefusalError) return error.response;
      throw error;
    }
  }

  function handleRequestWithFault(config: InternalAxiosRequestConfig): ServerResponse {
    if (!fault || !config.url?.startsWith(fault.pathPrefix)) return handleRequest(config);
    const { effect } = fault;
    if (typeof effect === 'object') {
      return new RefusalError(effect.status, effect.code, effect.retryAfterSeconds).response;
    }
    if (effect === 'captivePortal') return CAPTIVE_PORTAL_RESPONSE;
    if (effect === 'lostResponse') handleRequest(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  async function httpAdapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    requestLog.push(`${config.method?.toUpperCase()} ${config.url}`);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    const { status, data, headers = {} } = handleRequestWithFault(config);
    const text = typeof data === 'object' ? JSON.stringify(data) : (data ?? '');
    return { status, statusText: '', data: text, headers, config };
  }

  return {
    ...state,
    connection: { url: 'http://saltus.test', httpAdapter, openWebSocket: openIdleWebSocket },
    requestLog,
    setDelay: (newDelayMs) => (delayMs = newDelayMs),
    failRequests: (effect, pathPrefix = '/') => (fault = { effect, pathPrefix }),
    refuseRequests: (effect, pathPrefix = '/') => (fault = { effect, pathPrefix }),
    clearFault: () => (fault = null),
    getCode(email) {
      const code = accounts.findAccount(email)?.code;
      if (!code) throw new Error(`No unused code for email=${email}`);
      return code;
    },
  };
}

/** A socket that never opens. Sync works without live updates. */
function openIdleWebSocket(): WebSocket {
  const ignoreCall = () => undefined;
  const socket: Partial<WebSocket> = {
    readyState: 0,
    send: ignoreCall,
    close: ignoreCall,
    addEventListener: ignoreCall,
    removeEventListener: ignoreCall,
  };
  return socket as WebSocket;
}
