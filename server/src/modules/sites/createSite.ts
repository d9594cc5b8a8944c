import { moduleKeys } from '@siteroll/core/access/modules';
import type { Site, siteRoutes } from '@siteroll/core/contracts/sites';
import { TRIAL_DAYS } from '@siteroll/core/sites/subscriptionStatus';
import { addHours } from 'date-fns/addHours';
import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../db/database';
import { memberships, sites } from '../../db/schema/sites';
import { HttpError } from '../../http/errors';
import type { RouteContext } from '../../http/routeHandler';
import { getUser } from '../account/queries';
import { getSite } from './queries';
import { writeSecretNotes } from './secretNotes';

/** A repeated request with the same client-made `id` returns the site that the first one created. */
export async function createSite(
  context: RouteContext<typeof siteRoutes.create>,
): Promise<Site> {
  const { userId, now } = context;
  const { id = randomUUID(), secretNotes, ...fields } = context.body;
  const user = await getUser(context);
  if (user.accountType !== 'owner') {
    throw new HttpError(
      403,
      'owner_only',
      'A team account can’t create sites. You can change your account type in Settings.',
    );
  }

  await runInTransaction(context.services.db, async db => {
    const { rowCount } = await db
      .insert(sites)
      .values({
        ...fields,
        id,
        ownerId: userId,
        trialEndsAt: addHours(now, TRIAL_DAYS * 24).toISOString(),
        createdAt: now,
      })
      .onConflictDoNothing();
    if (rowCount === 0) {
      return;
    }
    await db.insert(memberships).values({
      siteId: id,
      userId,
      role: 'owner',
      modules: moduleKeys,
      invitedEmail: user.email,
      invitedAt: now,
    });
    await writeSecretNotes({ ...context, db }, id, secretNotes);
  });
  return getSite(context, id);
}
