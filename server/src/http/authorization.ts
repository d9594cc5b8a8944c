import { idSchema } from '@siteroll/core/contracts/fields';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { sessions } from '../db/schema/accounts';
import { memberships, sites } from '../db/schema/sites';
import {
  authorizedSiteColumns,
  buildAuthorizedSite,
  requirePermission,
  type AuthorizedSite,
} from '../modules/sites/authorizedSite';
import {
  createCachingVerifier,
  type AccessClaims,
} from '../modules/auth/accessToken';
import type { ServerServices } from '../services/serverServices';
import { createNotFoundError, createUnauthorizedError } from './errors';
import type { RouteHandler } from './routeHandler';

export interface Authorization extends AccessClaims {
  site?: AuthorizedSite;
}

/** Every request passes this check of session, membership, module, role and subscription before its body is read. */
export function createAuthorizer(services: ServerServices) {
  const { db, clock } = services;
  const verifyToken = createCachingVerifier(services);
  const matchesSession = eq(sessions.id, sql.placeholder('sessionId'));
  const sessionQuery = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(matchesSession)
    .prepare('find_session');
  const siteQuery = db
    .select(authorizedSiteColumns)
    .from(sessions)
    .innerJoin(memberships, eq(memberships.userId, sessions.userId))
    .innerJoin(sites, eq(sites.id, memberships.siteId))
    .where(
      and(matchesSession, eq(memberships.siteId, sql.placeholder('siteId'))),
    )
    .prepare('find_authorized_site');

  async function requireSession(sessionId: string): Promise<void> {
    const [session] = await sessionQuery.execute({ sessionId });
    if (!session) {
      throw createUnauthorizedError();
    }
  }

  async function findSite(
    handler: RouteHandler,
    params: Record<string, string>,
    sessionId: string,
  ) {
    if (
      !Object.values(params).every(value => idSchema.safeParse(value).success)
    ) {
      return undefined;
    }
    const siteId = params.siteId ?? (await handler.findSiteId?.(db, params));
    const [row] = siteId ? await siteQuery.execute({ sessionId, siteId }) : [];
    return row && buildAuthorizedSite(row, clock.getTime().toISOString());
  }

  return async function authorizeRequest(
    handler: RouteHandler,
    request: FastifyRequest,
  ): Promise<Authorization | undefined> {
    const { access } = handler.route;
    if (access === 'public') {
      return undefined;
    }
    const claims = await verifyToken(
      request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
    );
    if (access === 'account') {
      await requireSession(claims.sessionId);
      return claims;
    }
    const site = await findSite(
      handler,
      request.params as Record<string, string>,
      claims.sessionId,
    );
    if (!site) {
      await requireSession(claims.sessionId);
      throw createNotFoundError();
    }
    requirePermission(site, access);
    return { ...claims, site };
  };
}
