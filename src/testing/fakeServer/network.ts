import { AxiosError, type AxiosAdapter } from 'axios';
import type { ErrorBody } from '../../types/generated';
import type { Database } from './database';
import type { Operation } from './route';
import {
  createJsonResponse,
  handleRequest,
  parseRequest,
  type FakeRequest,
  type FakeResponse,
} from './router';

export type NetworkState = 'online' | 'unreachable' | 'captivePortal';

/** Without `code`, the response is a proxy's HTML page. */
export type Failure = Partial<ErrorBody> & {
  status: number;
  retryAfterSeconds?: number;
};

/** Null stands for a lost response. */
type Interceptor = (
  respond: () => FakeResponse,
) => Promise<FakeResponse | null>;

/** The path between axios and the in-memory API, with its faults. Each fault affects one request. */
export interface FakeNetwork {
  adapter: AxiosAdapter;
  /** Bypasses the faults and `requests`, for another device. */
  directAdapter: AxiosAdapter;
  /** The requests that reached the server, in order. */
  requests: FakeRequest[];
  setNetwork(state: NetworkState): void;
  /** Responds with `failure` and changes nothing. */
  failNext(operation: Operation, failure: Failure): void;
  /** Handles the request, but the caller gets a network error. */
  loseNextResponse(operation: Operation): void;
  /** Handles the request at once, and holds the response until the result is called. */
  delayNextResponse(operation: Operation): () => void;
  clearFaults(): void;
}

function createHtmlResponse(status: number): FakeResponse {
  const headers = { 'content-type': 'text/html' };
  return { status, headers, data: '<html><body>Log in</body></html>' };
}

function createFailureResponse(failure: Failure): FakeResponse {
  const { status, retryAfterSeconds, ...body } = failure;
  const response = body.code
    ? createJsonResponse(status, { message: body.code, ...body })
    : createHtmlResponse(status);
  if (retryAfterSeconds !== undefined) {
    response.headers['retry-after'] = String(retryAfterSeconds);
  }
  return response;
}

function createAdapter(
  send: (request: FakeRequest) => Promise<FakeResponse | null>,
): AxiosAdapter {
  return async config => {
    const fakeResponse = await send(parseRequest(config));
    if (fakeResponse === null) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { ...fakeResponse, statusText: '', config };
    if (config.validateStatus?.(response.status) === false) {
      const message = `status ${response.status}`;
      throw new AxiosError(message, undefined, config, null, response);
    }
    return response;
  };
}

export function createFakeNetwork(db: Database): FakeNetwork {
  const requests: FakeRequest[] = [];
  let faults: { operation: Operation; intercept: Interceptor }[] = [];
  let state: NetworkState = 'online';

  async function sendRequest(
    request: FakeRequest,
  ): Promise<FakeResponse | null> {
    if (state !== 'online') {
      return state === 'captivePortal' ? createHtmlResponse(200) : null;
    }
    requests.push(request);
    const fault = faults.find(other => other.operation === request.operation);
    faults = faults.filter(other => other !== fault);
    function respond(): FakeResponse {
      const response = handleRequest(db, request);
      request.responseStatus = response.status;
      return response;
    }
    return fault ? fault.intercept(respond) : respond();
  }

  return {
    requests,
    adapter: createAdapter(sendRequest),
    directAdapter: createAdapter(async request => handleRequest(db, request)),
    setNetwork(newState) {
      state = newState;
    },
    failNext(operation, failure) {
      const intercept: Interceptor = async () => createFailureResponse(failure);
      faults.push({ operation, intercept });
    },
    loseNextResponse(operation) {
      const intercept: Interceptor = async respond => {
        respond();
        return null;
      };
      faults.push({ operation, intercept });
    },
    delayNextResponse(operation) {
      let release!: () => void;
      const released = new Promise<void>(resolve => (release = resolve));
      const intercept: Interceptor = async respond => {
        const response = respond();
        await released;
        return response;
      };
      faults.push({ operation, intercept });
      return release;
    },
    clearFaults() {
      faults = [];
    },
  };
}
