import { setImmediate as flushTasks } from 'node:timers/promises';
import { PriorityScheduler } from '../../../server/src/services/ocr/priorityScheduler';

function createScheduler(concurrency) {
  const scheduler = new PriorityScheduler(concurrency);
  const startedNames = [];
  const resolvers = new Map();

  function scheduleTask(name, priority, signal?) {
    const runTask = taskSignal =>
      new Promise((resolve, reject) => {
        startedNames.push(name);
        resolvers.set(name, resolve);
        taskSignal.addEventListener('abort', () =>
          reject(new Error('aborted')),
        );
      });
    return scheduler.scheduleTask(runTask, { priority, signal });
  }

  async function finishTask(name) {
    await flushTasks();
    resolvers.get(name)(name);
    await flushTasks();
  }

  return { scheduler, startedNames, scheduleTask, finishTask };
}

test('runs no more tasks than the concurrency', () => {
  const { startedNames, scheduleTask } = createScheduler(2);
  ['first', 'second', 'third'].forEach(name =>
    scheduleTask(name, 'interactive'),
  );
  expect(startedNames).toEqual(['first', 'second']);
});

test('runs one background task at a time', () => {
  const { startedNames, scheduleTask } = createScheduler(3);
  ['first', 'second'].forEach(name => scheduleTask(name, 'background'));
  expect(startedNames).toEqual(['first']);
});

test('preempts a background task and runs it again afterwards', async () => {
  const { startedNames, scheduleTask, finishTask } = createScheduler(1);
  const indexResult = scheduleTask('index', 'background');
  void scheduleTask('draft', 'interactive');
  await finishTask('draft');
  await finishTask('index');
  expect(startedNames).toEqual(['index', 'draft', 'index']);
  await expect(indexResult).resolves.toBe('index');
});

test('never starts a task that was aborted in the queue', async () => {
  const { startedNames, scheduleTask, finishTask } = createScheduler(1);
  const controller = new AbortController();
  void scheduleTask('first', 'interactive');
  const abortedResult = scheduleTask(
    'second',
    'interactive',
    controller.signal,
  );
  controller.abort('disconnected');
  await expect(abortedResult).rejects.toBe('disconnected');
  await finishTask('first');
  expect(startedNames).toEqual(['first']);
});

test('close rejects running and queued tasks', async () => {
  const { scheduler, scheduleTask } = createScheduler(1);
  const results = Promise.allSettled(
    ['first', 'second'].map(name => scheduleTask(name, 'interactive')),
  );
  await scheduler.close();
  expect((await results).map(result => result.status)).toEqual([
    'rejected',
    'rejected',
  ]);
});
