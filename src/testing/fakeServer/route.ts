import type { User } from '../../types/generated';
import type * as sdk from '../../types/generated/sdk.gen';
import type { Database } from './database';

/** An `operationId` of server/openapi.yaml. */
export type Operation = keyof typeof sdk;

type SdkOptions<Name extends Operation> = NonNullable<
  Parameters<(typeof sdk)[Name]>[0]
>;

type ResponseBody<Name extends Operation> = Extract<
  Awaited<ReturnType<(typeof sdk)[Name]>>,
  { error: undefined }
>['data'];

export interface RouteRequest<Name extends Operation> {
  db: Database;
  /** Undefined, despite its type, in a route with `isPublic`. */
  user: User;
  token: string;
  path: NonNullable<SdkOptions<Name>['path']>;
  query: NonNullable<SdkOptions<Name>['query']>;
  body: NonNullable<SdkOptions<Name>['body']>;
}

export interface Route<Name extends Operation> {
  /** Such as `GET /lists/{listId}`. */
  pattern: string;
  /** 200 by default, and 204 when `handle` returns nothing. */
  status?: number;
  isPublic?: boolean;
  handle(request: RouteRequest<Name>): ResponseBody<Name>;
}

export type Routes = { [Name in Operation]: Route<Name> };
