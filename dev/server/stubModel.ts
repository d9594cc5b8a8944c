import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { setTimeout } from 'node:timers/promises';
import {
  ModelError,
  type JsonModelRequest,
  type ModelClient,
  type ModelRequest,
  type ModelStreamEvent,
} from '../../server/src/services/model/modelClient';

const STUB_LABEL = '(stub model)';
const QUOTED_RECORD_COUNT = 3;
const WORD_DELAY_MS = 20;
const RECORD_LINE = /^(\[\d+\]) (.*)$/gm;
const ISO_DATE = /\d{4}-\d{2}-\d{2}/g;
const HISTORY_FACT = / on \d{4}-\d{2}-\d{2}$/;

const repliesBySchemaName: Record<string, unknown> = {
  task_draft: {
    title: `Check the area in this photo ${STUB_LABEL}`,
    category: 'other',
    unit: null,
    room: null,
    reporter: null,
    dueDate: null,
  },
};

/** Omits a task's history, and writes dates as the prompt asks. */
function formatFacts(facts: string): string {
  return facts
    .split(', ')
    .filter(fact => !HISTORY_FACT.test(fact))
    .join(', ')
    .replace(ISO_DATE, date => format(parseISO(date), 'MMM d, yyyy'));
}

/** The title and facts of a record, and its sentence that has the most words of the question. */
function quoteRecord(description: string, question: string): string {
  const [facts = '', title = 'Untitled', ...bodyLines] = description
    .replace(/\.$/, '')
    .split(' | ');
  const prefixes = (
    question.toLowerCase().match(/\b\w{3,5}(?=\w)/g) ?? []
  ).filter(prefix => !title.toLowerCase().includes(prefix));
  const countMatches = (text: string) =>
    prefixes.filter(prefix => text.toLowerCase().includes(prefix)).length;
  const [sentence] = bodyLines
    .join(' ')
    .split(/(?<=[.!?…]) /)
    .sort((first, second) => countMatches(second) - countMatches(first));
  return `${title} (${formatFacts(facts)})${sentence ? `: “${sentence}”` : ''}`;
}

function quoteRecords(message: string): string {
  const [firstSection = '', ...laterSections] = message.split('\n\n');
  const question = laterSections.at(-1) ?? '';
  const quotes = [...firstSection.matchAll(RECORD_LINE)]
    .slice(0, QUOTED_RECORD_COUNT)
    .map(
      ([, marker, description = '']) =>
        `${quoteRecord(description, question)} ${marker}`,
    );
  return quotes.length > 0
    ? [`From the records ${STUB_LABEL}:`, ...quotes].join('\n\n')
    : `The records don’t say ${STUB_LABEL}.`;
}

/** Replaces the model server in development when `MODEL_URL` is not set. Each reply says so. */
export class StubModel implements ModelClient {
  async completeJson<Output>({
    schemaName,
    schema,
  }: JsonModelRequest<Output>): Promise<Output> {
    if (!(schemaName in repliesBySchemaName)) {
      throw new ModelError(`No stub reply for schemaName=${schemaName}`);
    }
    return schema.parse(repliesBySchemaName[schemaName]);
  }

  /** Streams word by word, at about the pace of a model. */
  async *streamText({
    prompt,
    signal,
  }: ModelRequest): AsyncIterable<ModelStreamEvent> {
    const reply = quoteRecords(prompt.messages.at(-1)?.text ?? '');
    for (const word of reply.split(/(?<= )/)) {
      await setTimeout(WORD_DELAY_MS, undefined, { signal });
      yield { type: 'text', text: word };
    }
    yield { type: 'finish', reason: 'stop' };
  }
}
