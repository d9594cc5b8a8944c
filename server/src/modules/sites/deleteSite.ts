import { eq } from 'drizzle-orm';
import { sites } from '../../db/schema/sites';
import type { BaseContext } from '../../http/routeHandler';
import type { Job } from '../../services/jobs/jobQueue';

/** Longer than any request, so the second run finds the files of uploads that were in progress. */
const SECOND_RUN_DELAY_SECONDS = 3600;

export const deleteSiteFilesJob: Job<{ siteId: string }> = {
  name: 'delete-site-files',
  // With exponential backoff, the retries outlast a storage outage of several days.
  options: { expireInSeconds: 3600, retryLimit: 20 },
  async runJob({ db, services }, { siteId }) {
    // Clients choose site ids. If this one is in use again, the orphan job deletes the old files.
    if ((await db.$count(sites, eq(sites.id, siteId))) > 0) {
      return;
    }
    for await (const file of services.storage.listFiles(siteId)) {
      await services.storage.deleteFile(file.key);
    }
  },
};

/** Call it in a transaction, so that the jobs exist exactly when the rows are gone. */
export async function deleteSite(
  { db, services }: BaseContext,
  siteId: string,
): Promise<void> {
  await db.delete(sites).where(eq(sites.id, siteId));
  await services.jobs.enqueueJob(db, deleteSiteFilesJob, { siteId });
  await services.jobs.enqueueJob(
    db,
    deleteSiteFilesJob,
    { siteId },
    { startAfter: SECOND_RUN_DELAY_SECONDS },
  );
}
