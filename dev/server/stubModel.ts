import {
  ModelError,
  type JsonModelRequest,
  type ModelClient,
  type ModelRequest,
  type ModelStreamEvent,
} from '../../server/src/services/model/modelClient';

const STUB_LABEL = '(stub model)';
const QUOTED_LINE_COUNT = 3;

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

  /** Quotes the first lines of the last message. */
  async *streamText({ prompt }: ModelRequest): AsyncIterable<ModelStreamEvent> {
    const lines = prompt.messages.at(-1)?.text.split('\n') ?? [];
    for (const line of [STUB_LABEL, ...lines.slice(0, QUOTED_LINE_COUNT)]) {
      yield { type: 'text', text: `${line}\n` };
    }
    yield { type: 'finish', reason: 'stop' };
  }
}
