import type {
  AssistantMessage,
  assistantRoutes,
  NewQuestion,
} from '@siteroll/core/contracts/assistant';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { getOnlyRow, runInTransaction } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { assistantMessages } from '../../db/schema/assistant';
import type { RouteContext, SiteContext } from '../../http/routeHandler';
import { isSameRecord, listRecordSummaries } from '../search/recordSummaries';
import { createVisibleTextGetter } from './visibleText';

const PROMPT_MESSAGE_COUNT = 4;

type MessageRow = typeof assistantMessages.$inferSelect;

export type Answer = Pick<
  typeof assistantMessages.$inferInsert,
  'text' | 'citations' | 'sources' | 'isPartial'
>;

const keyset = createKeyset<MessageRow>('desc', [
  [assistantMessages.sequence, row => row.sequence],
]);

function matchOwnMessages({ site, userId }: SiteContext) {
  return and(
    eq(assistantMessages.siteId, site.id),
    eq(assistantMessages.userId, userId),
  );
}

function fetchMessagePage(
  context: SiteContext,
  query: { cursor?: string; limit: number },
) {
  return keyset.fetchPage(
    context.db.select().from(assistantMessages).$dynamic(),
    matchOwnMessages(context),
    query,
  );
}

/** Citations show each record as it is now, and only while the user may open it. */
async function buildMessages(
  context: SiteContext,
  rows: MessageRow[],
): Promise<AssistantMessage[]> {
  const summaries = await listRecordSummaries(
    context,
    rows.flatMap(row => row.citations),
  );
  const getVisibleText = await createVisibleTextGetter(context);
  return rows.map(row => ({
    ...row,
    text: getVisibleText(row),
    citations: row.citations.flatMap(
      link => summaries.find(summary => isSameRecord(summary, link)) ?? [],
    ),
  }));
}

export async function listMessages(
  context: RouteContext<typeof assistantRoutes.listMessages>,
) {
  const page = await fetchMessagePage(context, context.query);
  return { ...page, items: await buildMessages(context, page.items) };
}

export async function deleteMessages(context: SiteContext): Promise<void> {
  await context.db.delete(assistantMessages).where(matchOwnMessages(context));
}

/** The latest messages, oldest first. Empty if they drew on a record that the user can no longer open. */
export async function listPromptHistory(
  context: SiteContext,
): Promise<MessageRow[]> {
  const { items } = await fetchMessagePage(context, {
    limit: PROMPT_MESSAGE_COUNT,
  });
  const sources = items.flatMap(row => row.sources);
  const visibleSources = await listRecordSummaries(context, sources);
  return visibleSources.length === sources.length ? items.reverse() : [];
}

/** Stores a question together with its answer, and returns the answer. */
export async function saveExchange(
  context: SiteContext,
  { id: questionId = randomUUID(), question }: NewQuestion,
  answer: Answer,
): Promise<AssistantMessage> {
  const { services, site, userId, now } = context;
  const sharedFields = { siteId: site.id, userId, questionId, at: now };
  const answerRows = await runInTransaction(services.db, async db => {
    await db
      .delete(assistantMessages)
      .where(
        and(
          matchOwnMessages(context),
          eq(assistantMessages.questionId, questionId),
        ),
      );
    const rows = await db
      .insert(assistantMessages)
      .values([
        { ...sharedFields, role: 'user', text: question },
        { ...sharedFields, role: 'assistant', ...answer },
      ])
      .returning();
    return rows.filter(row => row.role === 'assistant');
  });
  return getOnlyRow(await buildMessages(context, answerRows));
}
