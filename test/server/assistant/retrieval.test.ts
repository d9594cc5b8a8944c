import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { readdirSync, readFileSync } from 'node:fs';
import { insertRecords } from '../../../dev/server/insertRecords';
import { rateLimits } from '../../../server/src/db/schema/requests';
import { expandRoutines } from '../../helpers/expandRoutines';
import { createSiteClient } from '../../helpers/siteClient';
import { startStubModelServer } from '../../helpers/stubModelServer';
import { startTestServer } from '../../helpers/testServer';

const SITE_DIRECTORY = `test/fixtures/assistant/${process.env.RETRIEVAL_SITES ?? 'holdout'}`;
const TIMEOUT_MS = 900_000;

let model, server;

beforeAll(async () => {
  model = await startStubModelServer('Answer');
  server = await startTestServer({ model: model.client });
  server.clock.setTime(new Date('2027-01-12T15:00:00Z'));
});

afterAll(async () => {
  await model.close();
  await server.stop();
});

async function seedSite(fixture) {
  const owner = await server.createUser();
  const site = await server.createSite(owner, { units: fixture.units });
  const records = [...fixture.records, ...expandRoutines(fixture)];
  expect(records).toHaveLength(5_000);
  await insertRecords(server.services.db, site, records);
  return createSiteClient(owner, site);
}

async function getRecordLines(client, question) {
  // A site's questions can exceed the rate limit.
  await server.services.db.delete(rateLimits);
  await client.callRoute(assistantRoutes.deleteMessages);
  await client.callRoute(assistantRoutes.ask, { body: { question } });
  const { messages } = JSON.parse(model.requests.at(-1).rawBody);
  return messages.at(-1).content.match(/^\[\d+\] .*/gm) ?? [];
}

/** Prints the site's score and missed questions. */
async function scoreSite(fileName) {
  const fixture = JSON.parse(
    readFileSync(`${SITE_DIRECTORY}/${fileName}`, 'utf8'),
  );
  const client = await seedSite(fixture);
  const missedQuestions = [];
  for (const { question, expectedText } of fixture.questions) {
    const lines = await getRecordLines(client, question);
    if (!lines.some(line => line.includes(expectedText))) {
      missedQuestions.push(question);
    }
  }
  const questionCount = fixture.questions.length;
  const hitCount = questionCount - missedQuestions.length;
  process.stdout.write(
    `${fileName}: ${hitCount}/${questionCount} ${JSON.stringify(missedQuestions)}\n`,
  );
  return { hitCount, questionCount };
}

test(
  'the context holds the answer to at least 95% of questions',
  async () => {
    let hitCount = 0;
    let questionCount = 0;
    for (const fileName of readdirSync(SITE_DIRECTORY)) {
      const score = await scoreSite(fileName);
      hitCount += score.hitCount;
      questionCount += score.questionCount;
    }
    expect(hitCount / questionCount).toBeGreaterThanOrEqual(0.95);
  },
  TIMEOUT_MS,
);
