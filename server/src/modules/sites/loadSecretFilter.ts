import { hasPermission } from '@siteroll/core/access/permissions';
import type { SiteContext } from '../../http/routeHandler';
import {
  createSecretFilter,
  createUniformSecretFilter,
  type SecretFilter,
} from '../../services/secrets/secretFilter';
import { readSecretNotes } from './secretNotes';

/** The filter for everything that the user's request sends to a model. */
export async function loadSecretFilter(
  context: SiteContext,
): Promise<SecretFilter> {
  const { site } = context;
  const protectedNotes = await readSecretNotes(context, site.id);
  return hasPermission(site, { module: 'secretNotes', action: 'read' })
    ? createSecretFilter(protectedNotes)
    : createUniformSecretFilter(protectedNotes);
}
