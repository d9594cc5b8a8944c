import type { z } from 'zod';
import type { Permission } from '../access/permissions';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** `account` needs a signed-in user; a `Permission` also needs a membership of the site. */
export type RouteAccess = 'public' | 'account' | Permission;

/** One declaration validates the request, types the client and documents the API. */
export interface RouteContract {
  method: HttpMethod;
  /** Every `:parameter` is a UUID. */
  path: string;
  summary: string;
  access: RouteAccess;
  query?: z.ZodType;
  /** The JSON body or, with `upload`, the multipart text fields. */
  body?: z.ZodType;
  /** With `isOptional`, the route also accepts `body` as JSON without a file. */
  upload?: { field: string; maxBytes: number; isOptional?: boolean };
  /** `stream` is any response that is not JSON. Without `response`, the status is 204. */
  response?: z.ZodType | 'stream';
}

export function defineRoute<const Route extends RouteContract>(
  route: Route,
): Route {
  return route;
}

type ParameterNames<Path extends string> =
  Path extends `${string}:${infer Name}/${infer Rest}`
    ? Name | ParameterNames<Rest>
    : Path extends `${string}:${infer Name}`
      ? Name
      : never;

type SchemaInput<Schema> = Schema extends z.ZodType
  ? z.input<Schema>
  : undefined;
type SchemaOutput<Schema> = Schema extends z.ZodType
  ? z.output<Schema>
  : undefined;

export type RouteParams<Route extends RouteContract> = Record<
  ParameterNames<Route['path']>,
  string
>;
export type RouteQueryInput<Route extends RouteContract> = SchemaInput<
  Route['query']
>;
export type RouteQuery<Route extends RouteContract> = SchemaOutput<
  Route['query']
>;
export type RouteBodyInput<Route extends RouteContract> = SchemaInput<
  Route['body']
>;
export type RouteBody<Route extends RouteContract> = SchemaOutput<
  Route['body']
>;
export type RouteResponse<Route extends RouteContract> = SchemaOutput<
  Route['response']
>;

export function buildPath(
  path: string,
  params: Readonly<Record<string, string>> = {},
): string {
  return path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`Missing path parameter "${name}" for ${path}`);
    }
    return encodeURIComponent(value);
  });
}
