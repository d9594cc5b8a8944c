import type { ModuleKey } from '@siteroll/core/access/modules';
import type { RouteContract } from '@siteroll/core/api/route';
import type { SignedInUser, SiteRow } from '../../../dev/server/factories';
import type { startTestServer } from '../../helpers/testServer';

export interface SeedContext {
  server: Awaited<ReturnType<typeof startTestServer>>;
  site: SiteRow;
  owner: SignedInUser;
  /** The user for whom the request must succeed. Seed private records, such as to-dos, as this user. */
  actor: SignedInUser;
  /** The path parameters of a route that has only `:siteId`. */
  params: { siteId: string };
}

/** The expected access to one route. It is written by hand and never derived from `route.access`. */
export interface AccessRow {
  route: RouteContract;
  /** A list allows the owner and the members who have one of those modules. */
  audience: 'public' | 'signedIn' | 'everyMember' | 'owner' | ModuleKey[];
  /** Defaults to true for GET and false for other methods. */
  isAllowedWhenLapsed?: boolean;
  /** Seeds records and returns a valid request. `siteId` is added to its `params`. */
  buildRequest?(context: SeedContext): object | Promise<object>;
}
