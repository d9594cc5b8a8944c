import { and, eq, gt, isNotNull, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import {
  extractionPriority,
  fileTexts,
  type ExtractionPriority,
} from '../../../db/schema/search';

/** The length at which `upsert_search_entry` truncates a body. */
export const MAX_TEXT_LENGTH = 200_000;
const MAX_ATTEMPT_COUNT = 10;

const taskColumns = {
  siteId: fileTexts.siteId,
  recordType: fileTexts.recordType,
  recordId: fileTexts.recordId,
  nextPageNumber: fileTexts.nextPageNumber,
};

export type ExtractionTask = Pick<
  typeof fileTexts.$inferSelect,
  keyof typeof taskColumns
>;

export interface ExtractedText {
  text: string;
  /** Set when a PDF has pages left. */
  nextPageNumber?: number;
}

/** Matches nothing once another instance has saved the same pages. */
function matchTask(task: ExtractionTask) {
  return and(
    eq(fileTexts.siteId, task.siteId),
    eq(fileTexts.recordType, task.recordType),
    eq(fileTexts.recordId, task.recordId),
    eq(fileTexts.nextPageNumber, task.nextPageNumber),
    isNotNull(fileTexts.dueAt),
  );
}

/**
 * Claims the oldest due task of the first site whose id follows `afterSiteId`.
 * The claim postpones the task, so a failure or a crash leads to a retry with exponential backoff.
 */
export async function claimTask(
  db: Database,
  priority: ExtractionPriority,
  afterSiteId?: string,
): Promise<ExtractionTask | undefined> {
  const { siteId, recordType, recordId, dueAt, attemptCount } = fileTexts;
  const nextKey = db
    .select({ siteId, recordType, recordId })
    .from(fileTexts)
    .where(
      and(
        eq(extractionPriority, priority),
        afterSiteId ? gt(siteId, afterSiteId) : undefined,
        lte(dueAt, sql`now()`),
        lt(attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .orderBy(siteId, dueAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [task] = await db
    .update(fileTexts)
    .set({
      dueAt: sql`now() + interval '2 minutes' * power(2, ${attemptCount})`,
      attemptCount: sql`${attemptCount} + 1`,
    })
    .where(sql`(${siteId}, ${recordType}, ${recordId}) = ${nextKey}`)
    .returning(taskColumns);
  return task;
}

export async function releaseTask(
  db: Database,
  task: ExtractionTask,
): Promise<void> {
  await db
    .update(fileTexts)
    .set({
      dueAt: sql`now()`,
      attemptCount: sql`${fileTexts.attemptCount} - 1`,
    })
    .where(matchTask(task));
}

/** A PDF with pages left moves to the end of the queue, so a long scan does not delay other files. */
export async function saveExtractedText(
  db: Database,
  task: ExtractionTask,
  { text, nextPageNumber }: ExtractedText,
): Promise<void> {
  const addedText = text.slice(0, MAX_TEXT_LENGTH).replaceAll('\0', '').trim();
  await db
    .update(fileTexts)
    .set({
      text: sql`left(
        concat_ws(chr(10), nullif(${fileTexts.text}, ''), nullif(mask_account_numbers(${addedText}), '')),
        ${MAX_TEXT_LENGTH})`,
      nextPageNumber,
      attemptCount: 0,
      dueAt: nextPageNumber
        ? sql`case when length(${fileTexts.text}) < ${MAX_TEXT_LENGTH} then now() end`
        : null,
    })
    .where(matchTask(task));
}
