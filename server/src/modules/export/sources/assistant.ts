import { eq } from 'drizzle-orm';
import { assistantMessages } from '../../../db/schema/assistant';
import { createVisibleTextGetter } from '../../assistant/visibleText';
import { createCsvEntry } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import { iterateTable } from '../iteratePages';

export const assistantSource: ExportSource = {
  module: 'assistant',
  tables: [assistantMessages],
  async *generateEntries(context) {
    const pages = iterateTable(context, assistantMessages, {
      sortKeys: [assistantMessages.sequence],
      condition: eq(assistantMessages.userId, context.userId),
    });
    yield createCsvEntry(context, 'my-assistant-chat.csv', pages, {
      Time: message => context.formatTime(message.at),
      From: message => (message.role === 'user' ? 'You' : 'Assistant'),
      Message: await createVisibleTextGetter(context),
    });
  },
};
