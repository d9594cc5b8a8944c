import { dropDatabase } from '../../dev/server/databases';
import { connectDatabase } from '../../server/src/db/database';
import { createLogger } from '../../server/src/http/logging';
import { createJobQueue } from '../../server/src/services/jobs/jobQueue';
import { createTestDatabase } from '../helpers/testServer';
import { waitForBlockedQuery } from '../helpers/waitForBlockedQuery';
import { waitUntil } from '../helpers/waitUntil';

let databaseUrl, db, queue, job;

beforeEach(async () => {
  databaseUrl = await createTestDatabase();
  db = connectDatabase(databaseUrl);
  queue = createJobQueue(db, createLogger('silent'));
  job = { name: 'test-job', runJob: jest.fn(async () => {}) };
  await queue.startWorkers([job], () => ({}));
});

afterEach(async () => {
  await queue.stopWorkers();
  await db.$client.end();
  await dropDatabase(databaseUrl);
});

async function listJobStates() {
  const { rows } = await db.$client.query(
    'select state from pgboss.job where name = $1 order by created_on',
    [job.name],
  );
  return rows.map(row => row.state);
}

function waitForCompletedJob() {
  return waitUntil(async () => (await listJobStates()).includes('completed'));
}

test('stopping waits for a job that is being fetched', async () => {
  const client = await db.$client.connect();
  await client.query('begin');
  await queue.enqueueJob({ $client: client }, job, {});
  const { rows } = await client.query(
    'select partition_name from pgboss.queue where name = $1',
    [job.name],
  );
  await client.query(`lock table pgboss.${rows[0].partition_name}`);
  await waitForBlockedQuery(db.$client);
  const stopping = queue.stopWorkers();
  await client.query('commit');
  client.release();
  await stopping;

  expect(await listJobStates()).toEqual(['completed']);
});

test('a worker continues after it fails to record a failure', async () => {
  const outage = new Error('Connection terminated');
  const query = jest.spyOn(db.$client, 'query');
  job.runJob.mockImplementationOnce(async () => {
    query.mockRejectedValueOnce(outage);
    throw outage;
  });
  await queue.enqueueJob(db, job, {});
  await queue.enqueueJob(db, job, {});
  await waitForCompletedJob();

  expect(await listJobStates()).toEqual(['active', 'completed']);
});

test('a job that exceeds its time limit is retried', async () => {
  job.runJob.mockImplementationOnce(() => new Promise(() => {}));
  await queue.enqueueJob(
    db,
    job,
    {},
    { expireInSeconds: 1, retryDelay: 0, retryBackoff: false },
  );
  await waitForCompletedJob();

  expect(job.runJob).toHaveBeenCalledTimes(2);
});
