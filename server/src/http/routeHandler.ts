import type { Permission } from '@siteroll/core/access/permissions';
import type {
  RouteBody,
  RouteContract,
  RouteParams,
  RouteQuery,
  RouteResponse,
} from '@siteroll/core/api/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import type { Database } from '../db/database';
import type { ServerModule } from '../modules/serverModule';
import type { AuthorizedSite } from '../modules/sites/authorizedSite';
import type { ServerServices } from '../services/serverServices';
import type { UploadedFile } from './parseUpload';
import type { RateLimitRule } from './rateLimit';

export interface BaseContext {
  services: ServerServices;
  modules: readonly ServerModule[];
  /** The request's transaction in a write to a site; otherwise the pool. */
  db: Database;
  /** The time of the request, as an ISO string. */
  now: string;
}

export interface AccountContext extends BaseContext {
  userId: string;
}

export interface SiteContext extends AccountContext {
  site: AuthorizedSite;
}

type AccessContext<Route extends RouteContract> =
  Route['access'] extends Permission
    ? SiteContext
    : Route['access'] extends 'account'
      ? AccountContext & { sessionId: string }
      : BaseContext;

type RouteFile<Route extends RouteContract> = Route['upload'] extends {
  isOptional: true;
}
  ? UploadedFile | undefined
  : Route['upload'] extends object
    ? UploadedFile
    : undefined;

export type RouteContext<Route extends RouteContract> = AccessContext<Route> & {
  params: RouteParams<Route>;
  query: RouteQuery<Route>;
  body: RouteBody<Route>;
  file: RouteFile<Route>;
  request: FastifyRequest;
  reply: FastifyReply;
  /** Removes stored files once the handler has succeeded and its transaction has committed. */
  deleteFilesAfterCommit(fileKeys: string[]): void;
};

type RouteResult<Route extends RouteContract> =
  Route['response'] extends 'stream'
    ? Readable | Buffer
    : Route['response'] extends object
      ? RouteResponse<Route>
      : void;

interface RouteOptions<Params> {
  /** Counted per user, or per IP address on a public route. */
  rateLimit?: RateLimitRule;
  /** For a slow write that must not hold a connection. The idempotency key applies only if the handler calls `runSiteWrite`. */
  skipTransaction?: boolean;
  /** `warn` omits the two log lines of each successful request. */
  logLevel?: 'warn';
  /** For a site route with no `:siteId` in its path. */
  findSiteId?(db: Database, params: Params): Promise<string | undefined>;
}

export interface RouteHandler extends RouteOptions<Record<string, string>> {
  route: RouteContract;
  handleRequest(context: unknown): Promise<unknown>;
}

export function handleRoute<Route extends RouteContract>(
  route: Route,
  handleRequest: (context: RouteContext<Route>) => Promise<RouteResult<Route>>,
  options: RouteOptions<RouteParams<Route>> = {},
): RouteHandler {
  return { route, handleRequest, ...options };
}
