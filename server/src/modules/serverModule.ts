import type { ModuleKey } from '@siteroll/core/access/modules';
import type { AttentionItem, TileSummary } from '@siteroll/core/contracts/home';
import type { RecordType } from '@siteroll/core/contracts/recordLink';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { SiteTable } from '../db/siteTable';
import type {
  AccountContext,
  RouteHandler,
  SiteContext,
} from '../http/routeHandler';
import type { Job } from '../services/jobs/jobQueue';
import type { DeletionContext } from './photos/deletePhotos';
import type { AuthorizedSite } from './sites/authorizedSite';

interface PhotoRecordSource {
  type: RecordType;
  table: SiteTable<'id' | 'title'>;
  linkTable: SiteTable<'recordId' | 'photoId'>;
}

export interface AttentionResult {
  /** The first `limit` items by due date, undated items last. */
  items: Omit<AttentionItem, 'siteName' | 'daysLate'>[];
  totalCount: number;
}

/** A module's routes and jobs, and what it contributes to features that span modules. */
export interface ServerModule {
  routes: RouteHandler[];
  jobs?: Job[];
  /** Whoever may read this module receives its tile summary, attention items and linked photos. */
  key?: ModuleKey;
  getTileSummary?(context: SiteContext): Promise<TileSummary>;
  /** `sites` is never empty. */
  listAttentionItems?(
    context: AccountContext,
    sites: AuthorizedSite[],
    limit: number,
  ): Promise<AttentionResult>;
  /** Tables whose rows link a record to a photo. They also follow a photo's replacement by a redacted copy. */
  photoLinkTables?: SiteTable<'photoId'>[];
  /** The records that the photo viewer lists under a photo. */
  photoRecordSource?: PhotoRecordSource | PhotoRecordSource[];
  /** Deletes the module's files that embed a photo, before that photo is deleted or replaced by a redacted copy. */
  deleteDerivedFiles?(context: DeletionContext, photoId: string): Promise<void>;
  /** Runs before a photo is deleted, while records still link to it. */
  recordPhotoDeletion?(context: SiteContext, photoId: string): Promise<void>;
  /** Tables whose rows follow the rename of a unit. */
  unitTables?: SiteTable<'unit'>[];
  /** Indexed columns that hold storage keys. A stored file that is in none of them is deleted as an orphan. */
  fileKeyColumns?: AnyPgColumn[];
  /** Columns that name the one user to whom a row is private. Such rows are deleted with that user's account. */
  privateUserColumns?: AnyPgColumn[];
}
