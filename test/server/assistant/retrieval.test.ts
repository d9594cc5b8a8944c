import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { insertRecords } from '../../../dev/server/insertRecords';
import {
  buildRoutineRecords,
  routineUnits,
} from '../../../dev/server/routineRecords';
import { rateLimits } from '../../../server/src/db/schema/requests';
import {
  CHARACTERS_PER_TOKEN,
  RECORD_TOKEN_BUDGET,
} from '../../../server/src/modules/assistant/retrieval/buildContext';
import holdoutCases from '../../fixtures/assistant/holdoutCases.json';
import leaseClauses from '../../fixtures/assistant/leaseClauses.json';
import tuningCases from '../../fixtures/assistant/tuningCases.json';
import { createSiteClient } from '../../helpers/siteClient';
import { startStubModelServer } from '../../helpers/stubModelServer';
import { startTestServer } from '../../helpers/testServer';

const RECORD_COUNT = 5_000;
const TIMEOUT_MS = 480_000;

let model, server, client;

beforeAll(async () => {
  model = await startStubModelServer('Answer');
  server = await startTestServer({ model: model.client });
  server.clock.setTime(new Date('2027-01-12T15:00:00Z'));
  const owner = await server.createUser();
  const site = await server.createSite(owner, { units: routineUnits });
  client = createSiteClient(owner, site);
  const records = [
    ...routineUnits.map(unit => ({
      type: 'document',
      title: `Lease, Unit ${unit}`,
      unit,
      text: leaseClauses.join('\n'),
    })),
    ...[...tuningCases, ...holdoutCases].flatMap(
      testCase => testCase.record ?? [],
    ),
  ];
  await insertRecords(server.services.db, site, [
    ...records,
    ...buildRoutineRecords(RECORD_COUNT - records.length),
  ]);
}, TIMEOUT_MS);

afterAll(async () => {
  await model.close();
  await server.stop();
});

async function getRecordLines(question) {
  // The question sets exceed the rate limit.
  await server.services.db.delete(rateLimits);
  await client.callRoute(assistantRoutes.deleteMessages);
  await client.callRoute(assistantRoutes.ask, { body: { question } });
  const { messages } = JSON.parse(model.requests.at(-1).rawBody);
  return messages.at(-1).content.match(/^\[\d+\] .*/gm) ?? [];
}

test.each([
  ['tuning', 95, tuningCases],
  ['holdout', 75, holdoutCases],
])(
  '%s questions: the context holds the answer to at least %d%%',
  async (name, minPercent, cases) => {
    const missedQuestions = [];
    for (const { question, expectedText } of cases) {
      const lines = await getRecordLines(question);
      if (!lines.some(line => line.includes(expectedText))) {
        missedQuestions.push(question);
      }
    }
    const hitCount = cases.length - missedQuestions.length;
    process.stdout.write(
      `${name}: ${hitCount}/${cases.length} ${JSON.stringify(missedQuestions)}\n`,
    );
    expect(hitCount / cases.length).toBeGreaterThanOrEqual(minPercent / 100);
  },
  TIMEOUT_MS,
);

test('the records stay within the token budget', async () => {
  const lines = await getRecordLines(
    'What does the lease say about the kitchen?',
  );
  expect(lines.join('').length).toBeLessThanOrEqual(
    RECORD_TOKEN_BUDGET * CHARACTERS_PER_TOKEN,
  );
});
