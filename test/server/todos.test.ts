import { homeRoutes } from '@siteroll/core/contracts/home';
import { todoRoutes } from '@siteroll/core/contracts/todos';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';

const fixture = setUpSiteFixture('2027-03-01T15:00:00Z');

function createTodo(client, text, fields = {}) {
  return client.callRoute(todoRoutes.create, { body: { text, ...fields } });
}

function setTodoDone(record, done) {
  return fixture.memberClient.callRoute(todoRoutes.update, {
    record,
    body: { done },
  });
}

async function listTexts(client, query) {
  const todos = await client.listAllItems(todoRoutes.list, query);
  return todos.map(todo => todo.text);
}

test("the owner does not see a member's to-dos", async () => {
  await createTodo(fixture.memberClient, 'Buy gloves');
  await createTodo(fixture.ownerClient, 'Call the roofer');
  expect(await listTexts(fixture.ownerClient)).toEqual(['Call the roofer']);
});

test.each([
  ['update', { done: true }],
  ['delete', undefined],
])("the owner cannot %s a member's to-do", async (routeName, body) => {
  const record = await createTodo(fixture.memberClient, 'Buy gloves');
  const response = await fixture.ownerClient.sendRequest(
    todoRoutes[routeName],
    { record, body },
  );
  expect(response.status).toBe(404);
});

test('to-dos created offline keep their order when they arrive out of order', async () => {
  for (const minute of [2, 3, 1]) {
    await createTodo(fixture.memberClient, `Job ${minute}`, {
      createdAt: `2027-03-01T10:0${minute}:00Z`,
    });
  }
  expect(await listTexts(fixture.memberClient)).toEqual([
    'Job 3',
    'Job 2',
    'Job 1',
  ]);
});

test('the done list is ordered by latest completion', async () => {
  const todos = await Promise.all(
    ['First', 'Second', 'Third', 'Open'].map(text =>
      createTodo(fixture.memberClient, text),
    ),
  );
  for (const [index, todo] of todos.slice(0, 3).entries()) {
    fixture.server.clock.setTime(new Date(`2027-03-02T10:0${index}:00Z`));
    await setTodoDone(todo, true);
  }
  expect(await listTexts(fixture.memberClient, { done: 'true' })).toEqual([
    'Third',
    'Second',
    'First',
  ]);
});

test('unchecking a to-do clears its completion time', async () => {
  const todo = await createTodo(fixture.memberClient, 'Buy gloves');
  await setTodoDone(todo, true);
  expect(await setTodoDone(todo, false)).toEqual(todo);
});

test("the tile counts the user's own open to-dos", async () => {
  await createTodo(fixture.ownerClient, 'Call the roofer');
  await createTodo(fixture.memberClient, 'Buy gloves');
  await setTodoDone(await createTodo(fixture.memberClient, 'Wash mops'), true);
  const summaries = await fixture.memberClient.callRoute(
    homeRoutes.getTileSummaries,
  );
  expect(summaries.todos).toEqual({ count: 1 });
});
