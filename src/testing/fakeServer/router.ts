import type { InternalAxiosRequestConfig } from 'axios';
import { accountRoutes } from './accountRoutes';
import { catalogRoutes } from './catalogRoutes';
import { FAKE_API_URL, HttpError, type Database } from './database';
import { itemRoutes } from './itemRoutes';
import { listRoutes } from './listRoutes';
import { memberRoutes } from './memberRoutes';
import type { Operation, Route, RouteRequest, Routes } from './route';

// The type makes a route that openapi.yaml has and this table lacks a compile error.
const ROUTES: Routes = {
  ...accountRoutes,
  ...listRoutes,
  ...itemRoutes,
  ...memberRoutes,
  ...catalogRoutes,
};

const ROUTE_PATTERNS = (Object.keys(ROUTES) as Operation[]).map(operation => ({
  operation,
  expression: new RegExp(
    `^${ROUTES[operation].pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  ),
}));

export interface FakeRequest {
  operation: Operation;
  path: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
  token: string;
  /** Set when the route has handled the request, even if its response is then lost. */
  responseStatus?: number;
}

export interface FakeResponse {
  status: number;
  headers: Record<string, string>;
  data: unknown;
}

export function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const [path, search] = config.url!.replace(FAKE_API_URL, '').split('?');
  const requestLine = `${config.method!.toUpperCase()} ${path}`;
  for (const { operation, expression } of ROUTE_PATTERNS) {
    const match = expression.exec(requestLine);
    if (match) {
      return {
        operation,
        path: { ...match.groups },
        query: Object.fromEntries(new URLSearchParams(search)),
        body:
          typeof config.data === 'string'
            ? JSON.parse(config.data)
            : config.data,
        token: String(config.headers.Authorization).replace('Bearer ', ''),
      };
    }
  }
  throw new Error(`no route matches ${requestLine}`);
}

export function createJsonResponse(
  status: number,
  body: unknown,
): FakeResponse {
  const headers = { 'content-type': 'application/json' };
  return { status, headers, data: JSON.stringify(body) };
}

export function handleRequest(
  db: Database,
  request: FakeRequest,
): FakeResponse {
  const route = ROUTES[request.operation] as Route<Operation>;
  try {
    const user = db.users.get(db.userIdsByToken.get(request.token) ?? '');
    if (user === undefined && !route.isPublic) {
      throw new HttpError(401, 'unauthorized');
    }
    const body: unknown = route.handle({
      ...request,
      db,
      user,
    } as unknown as RouteRequest<Operation>);
    if (body === undefined) {
      return { status: 204, headers: {}, data: '' };
    }
    return body instanceof Blob
      ? { status: 200, headers: {}, data: body }
      : createJsonResponse(route.status ?? 200, body);
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    return createJsonResponse(error.status, error.body);
  }
}
