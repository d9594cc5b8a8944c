import { hasPermission } from '@siteroll/core/access/permissions';
import type { SiteContext } from '../../http/routeHandler';
import {
  createSecretFilter,
  createUniformSecretFilter,
  type SecretFilter,
} from '../../services/secrets/secretFilter';
import { readSecretNotes } from './secretNotes';

interface SecretFilters {
  /** For everything that the user's request sends to a model. */
  promptFilter: SecretFilter;
  /** Masks a code even where a record writes it as an amount or a unit, whoever asks. */
  recordFilter: SecretFilter;
}

export async function loadSecretFilters(
  context: SiteContext,
): Promise<SecretFilters> {
  const { site } = context;
  const protectedNotes = await readSecretNotes(context, site.id);
  const recordFilter = createSecretFilter(protectedNotes);
  const promptFilter = hasPermission(site, {
    module: 'secretNotes',
    action: 'read',
  })
    ? recordFilter
    : createUniformSecretFilter(protectedNotes);
  return { promptFilter, recordFilter };
}
