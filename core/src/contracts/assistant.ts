import { z } from 'zod';
import type { ErrorBody } from '../api/errorBody';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { limits } from '../limits';
import { idSchema, timestampSchema } from './fields';
import { recordSummarySchema } from './search';

const newQuestionSchema = z.object({
  id: idSchema
    .optional()
    .describe('Repeating an id replaces that question and its answer.'),
  question: z
    .string()
    .trim()
    .min(1, 'Type a question.')
    .max(
      limits.questionCharacters,
      `Keep the question to ${limits.questionCharacters} characters.`,
    ),
});

const assistantMessageSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  userId: idSchema,
  questionId: idSchema.describe('Shared by a question and its answer.'),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  citations: z.array(recordSummarySchema),
  isPartial: z
    .boolean()
    .describe('True for an answer that was stopped or truncated.'),
  at: timestampSchema,
});

export type NewQuestion = z.infer<typeof newQuestionSchema>;
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;

/** A stream is any number of `text` events, then one `answer` or `error` event. */
export type AnswerEvent =
  | { type: 'text'; text: string }
  | { type: 'answer'; message: AssistantMessage }
  | { type: 'error'; status: number; error: ErrorBody };

export const assistantRoutes = {
  ask: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/assistant',
    summary: "Answer a question from the site's records",
    access: { module: 'assistant', action: 'write' },
    body: newQuestionSchema,
    response: assistantMessageSchema,
  }),
  streamAnswer: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/assistant/stream',
    summary:
      'Answer a question as server-sent events: text, then answer or error',
    access: { module: 'assistant', action: 'write' },
    body: newQuestionSchema,
    response: 'stream',
  }),
  listMessages: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/assistant/messages',
    summary: "List the user's own messages, newest first",
    access: { module: 'assistant', action: 'read' },
    query: pageQuerySchema,
    response: createPageSchema(assistantMessageSchema),
  }),
  deleteMessages: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/assistant/messages',
    summary: "Delete the owner's own messages",
    access: { module: 'assistant', action: 'delete' },
  }),
};
