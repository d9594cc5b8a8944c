import { homeRoutes } from '@siteroll/core/contracts/home';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { taskStates } from '@siteroll/core/tasks/states';
import {
  matchesTaskFilter,
  sumTaskCounts,
} from '@siteroll/core/tasks/taskFilter';
import {
  compareByCompletion,
  compareByDueDate,
} from '@siteroll/core/tasks/taskOrder';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { memberships, sites } from '../../server/src/db/schema/sites';
import { taskCounts } from '../../server/src/db/schema/tasks';
import { createPhotoClient } from '../helpers/photoClient';
import { startTestServer } from '../helpers/testServer';

let server, owner, member, site, params;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  server.clock.setTime(new Date('2027-01-07T15:00:00Z'));
  owner = await server.createUser();
  site = await server.createSite(owner);
  member = await server.createMember(site, { modules: ['tasks'] });
  params = { siteId: site.id };
});

function createTask(fields = {}) {
  return owner.callRoute(taskRoutes.create, {
    params,
    body: { title: 'Leak under sink', ...fields },
  });
}

function callTaskRoute(user, route, task, body?) {
  return user.callRoute(route, {
    params: { ...params, taskId: task.id },
    body,
  });
}

function updateTask(task, body, user = owner) {
  return callTaskRoute(user, taskRoutes.update, task, body);
}

function getTask(task) {
  return callTaskRoute(owner, taskRoutes.get, task);
}

async function listEvents(task) {
  return (await callTaskRoute(owner, taskRoutes.listEvents, task)).items;
}

async function listAllTasks(query = {}) {
  const items = [];
  let cursor;
  do {
    const page = await owner.callRoute(taskRoutes.list, {
      params,
      query: { ...query, cursor, limit: 4 },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function uploadPhotoId(fields = {}) {
  return (await createPhotoClient(owner, site).uploadPhoto(fields)).id;
}

function deleteMembership(user) {
  return server
    .createContext()
    .db.delete(memberships)
    .where(eq(memberships.userId, user.id));
}

describe('creating', () => {
  test('a title alone gives an open, unassigned, undated task', async () => {
    expect(await createTask()).toMatchObject({
      state: 'open',
      category: 'other',
      assigneeId: null,
      dueDate: null,
      completedAt: null,
      photoIds: [],
      createdBy: owner.id,
    });
  });

  test('input is normalized', async () => {
    const task = await createTask({
      unit: 'apt 4-b',
      room: '  ',
      reporter: ' Dana ',
    });
    expect(task).toMatchObject({ unit: '4B', room: null, reporter: 'Dana' });
  });

  test('a blank title is rejected with a field error', async () => {
    await expect(createTask({ title: ' ' })).rejects.toThrow(
      '"title":"Say what needs doing."',
    );
  });
});

describe('states', () => {
  test('every move is allowed, and completedAt is set only while complete', async () => {
    for (const initialState of taskStates) {
      for (const state of taskStates) {
        const task = await updateTask(
          await createTask({ state: initialState }),
          { state },
          member,
        );
        expect([task.state, task.completedAt !== null]).toEqual([
          state,
          state === 'complete',
        ]);
      }
    }
  });

  test('completing again keeps the first completedAt', async () => {
    const task = await createTask({ state: 'complete' });
    server.clock.setTime(new Date('2027-01-09T15:00:00Z'));
    expect((await updateTask(task, { state: 'complete' })).completedAt).toBe(
      task.completedAt,
    );
  });

  test('a completion queued offline keeps its own time', async () => {
    const completedAt = '2027-01-06T10:00:00.000Z';
    expect(
      await updateTask(await createTask(), { state: 'complete', completedAt }),
    ).toMatchObject({ completedAt });
  });

  test('a completedAt in the future becomes the time of the request', async () => {
    const task = await updateTask(await createTask(), {
      state: 'complete',
      completedAt: '2030-01-01T00:00:00Z',
    });
    expect(task.completedAt).toBe(task.updatedAt);
  });
});

describe('concurrent edits', () => {
  test('edits to different fields both survive', async () => {
    const task = await createTask();
    await Promise.all([
      updateTask(task, { dueDate: '2027-03-01' }),
      updateTask(task, { room: 'Bathroom' }, member),
    ]);
    expect(await getTask(task)).toMatchObject({
      dueDate: '2027-03-01',
      room: 'Bathroom',
    });
  });

  test('adding one photo and removing another both survive', async () => {
    const [removedId, addedId] = [await uploadPhotoId(), await uploadPhotoId()];
    const task = await createTask({ photoIds: [removedId] });
    await Promise.all([
      updateTask(task, { addPhotoIds: [addedId] }),
      updateTask(task, { removePhotoIds: [removedId] }, member),
    ]);
    expect((await getTask(task)).photoIds).toEqual([addedId]);
  });
});

describe('assignees', () => {
  test('deleting a membership unassigns its tasks', async () => {
    const task = await createTask({ assigneeId: member.id });
    await deleteMembership(member);
    expect((await getTask(task)).assigneeId).toBeNull();
  });

  test('a task queued for a former member is stored unassigned', async () => {
    await deleteMembership(member);
    expect((await createTask({ assigneeId: member.id })).assigneeId).toBeNull();
  });

  test('an edit queued for a former member keeps its other fields', async () => {
    await deleteMembership(member);
    const task = await updateTask(await createTask(), {
      assigneeId: member.id,
      room: 'Hall',
    });
    expect(task).toMatchObject({ assigneeId: null, room: 'Hall' });
  });

  test('a user who was never a member is rejected', async () => {
    const otherUser = await server.createUser();
    await expect(createTask({ assigneeId: otherUser.id })).rejects.toThrow(
      'returned 400',
    );
  });
});

describe('photos', () => {
  test('an after photo is appended to photoIds', async () => {
    const [beforeId, afterId] = [await uploadPhotoId(), await uploadPhotoId()];
    const task = await updateTask(await createTask({ photoIds: [beforeId] }), {
      addAfterPhotoIds: [afterId],
    });
    expect(task).toMatchObject({
      photoIds: [beforeId, afterId],
      afterPhotoIds: [afterId],
    });
  });

  test('removing an after photo removes it from both lists', async () => {
    const photoIds = [await uploadPhotoId()];
    const task = await updateTask(await createTask(), {
      addAfterPhotoIds: photoIds,
    });
    expect(await updateTask(task, { removePhotoIds: photoIds })).toMatchObject({
      photoIds: [],
      afterPhotoIds: [],
    });
  });

  test('a task names the latest markup copy of each photo', async () => {
    const photoId = await uploadPhotoId();
    const task = await createTask({ photoIds: [photoId] });
    const firstCopyId = await uploadPhotoId({ originalId: photoId });
    const secondCopyId = await uploadPhotoId({ originalId: firstCopyId });
    expect((await getTask(task)).markupIdsByPhotoId).toEqual({
      [photoId]: secondCopyId,
    });
  });

  test('tasks are listed by photo', async () => {
    const photoId = await uploadPhotoId();
    const task = await createTask({ photoIds: [photoId] });
    await createTask();
    expect(await listAllTasks({ photoId })).toEqual([task]);
  });

  test('deleting a task leaves its photo in the log', async () => {
    const photoId = await uploadPhotoId();
    await callTaskRoute(
      owner,
      taskRoutes.delete,
      await createTask({ photoIds: [photoId] }),
    );
    expect(
      (await owner.callRoute(photoRoutes.list, { params })).items,
    ).toMatchObject([{ id: photoId }]);
  });
});

describe('history', () => {
  test('lists who changed what, newest first', async () => {
    const task = await createTask();
    await updateTask(task, { assigneeId: member.id });
    await callTaskRoute(member, taskRoutes.createComment, task, {
      text: 'Part ordered',
    });
    await updateTask(task, { state: 'on_hold' }, member);
    await updateTask(task, { addAfterPhotoIds: [await uploadPhotoId()] });
    expect(await listEvents(task)).toMatchObject([
      { type: 'afterPhotosAdded', actorName: 'Jordan Lee', value: '1' },
      {
        type: 'state',
        actorName: 'Theo Marsh',
        previousValue: 'open',
        value: 'on_hold',
      },
      { type: 'comment', actorName: 'Theo Marsh', value: 'Part ordered' },
      {
        type: 'assigneeId',
        actorName: 'Jordan Lee',
        previousValue: null,
        value: 'Theo Marsh',
      },
      { type: 'created', actorName: 'Jordan Lee', createdAt: task.createdAt },
    ]);
  });

  test.each(['addPhotoIds', 'addAfterPhotoIds'])(
    'records the deletion of a photo that was linked with %s',
    async field => {
      const task = await createTask();
      const photoId = await uploadPhotoId();
      await updateTask(task, { [field]: [photoId] });
      await owner.callRoute(photoRoutes.delete, {
        params: { ...params, photoId },
      });

      const events = await listEvents(task);
      expect(
        events.filter(({ type }) => type === 'photosRemoved'),
      ).toMatchObject([{ actorName: 'Jordan Lee', value: '1' }]);
    },
  );

  test('a patch that changes no value adds no event', async () => {
    const task = await createTask();
    await updateTask(task, { title: task.title });
    expect(await listEvents(task)).toHaveLength(1);
  });

  test('keeps the name of a former member', async () => {
    const task = await updateTask(
      await createTask(),
      { state: 'complete' },
      member,
    );
    await deleteMembership(member);
    expect((await listEvents(task))[0].actorName).toBe('Theo Marsh');
  });
});

describe('after random concurrent changes', () => {
  const filters = [...taskStates, 'unfinished'].flatMap(state => [
    { state },
    { state, assigneeId: null },
    { state, unit: '4B' },
    { state, unit: null },
  ]);
  const encodeFilter = filter =>
    Object.fromEntries(
      Object.entries(filter).map(([name, value]) => [name, value ?? '']),
    );
  let allTasks;

  beforeEach(async () => {
    const fields = fc.record({
      state: fc.constantFrom(...taskStates),
      assigneeId: fc.constantFrom(null, owner.id, member.id),
      unit: fc.constantFrom(null, '4B', '2A'),
      dueDate: fc.constantFrom(null, '2027-01-04', '2027-02-01'),
    });
    const tasks = await Promise.all(
      fc.sample(fields, { seed: 1, numRuns: 30 }).map(createTask),
    );
    const patches = fc.sample(fields, { seed: 2, numRuns: 30 });
    await Promise.all(
      patches.map((patch, index) => updateTask(tasks[index % 20], patch)),
    );
    await callTaskRoute(owner, taskRoutes.delete, tasks[0]);
    await deleteMembership(member);
    allTasks = await listAllTasks();
    expect(allTasks).toHaveLength(29);
  });

  test('each paged list equals the app’s filter and order', async () => {
    for (const filter of filters) {
      const expectedTasks = allTasks
        .filter(task => matchesTaskFilter(task, filter))
        .sort(
          filter.state === 'complete' ? compareByCompletion : compareByDueDate,
        );
      expect(await listAllTasks(encodeFilter(filter))).toEqual(expectedTasks);
    }
  });

  test('each count equals the number of matching tasks', async () => {
    for (const filter of filters) {
      const { items } = await owner.callRoute(taskRoutes.listCounts, {
        params,
        query: encodeFilter(filter),
      });
      expect(sumTaskCounts(items, filter)).toBe(
        allTasks.filter(task => matchesTaskFilter(task, filter)).length,
      );
    }
  });
});

test('deleting a site with assigned tasks deletes its counts', async () => {
  const { db } = server.createContext();
  await createTask({ assigneeId: member.id });
  await db.delete(sites).where(eq(sites.id, site.id));
  expect(await db.$count(taskCounts, eq(taskCounts.siteId, site.id))).toBe(0);
});

describe('Home', () => {
  let photoId;

  beforeEach(async () => {
    photoId = await uploadPhotoId();
    await createTask({ title: 'Unassigned' });
    await createTask({
      title: 'For member',
      assigneeId: member.id,
      dueDate: '2027-01-04',
      photoIds: [photoId],
    });
    await createTask({
      title: 'For owner',
      assigneeId: owner.id,
      dueDate: '2027-01-02',
      state: 'on_hold',
    });
    await createTask({
      title: 'Complete',
      dueDate: '2027-01-01',
      state: 'complete',
    });
  });

  test('the tile counts unfinished tasks', async () => {
    expect(
      (await member.callRoute(homeRoutes.getTileSummaries, { params })).tasks,
    ).toEqual({ count: 3 });
  });

  test('an owner’s attention items are all unfinished tasks, most overdue first', async () => {
    expect(
      await owner.callRoute(homeRoutes.listAttentionItems, {
        query: { limit: 2 },
      }),
    ).toMatchObject({
      items: [
        { title: 'For owner', daysLate: 5 },
        { title: 'For member', daysLate: 3, photoId },
      ],
      totalCount: 3,
    });
  });

  test('a member’s attention items are their own and the unassigned tasks', async () => {
    expect(await member.callRoute(homeRoutes.listAttentionItems)).toMatchObject(
      {
        items: [{ title: 'For member' }, { title: 'Unassigned' }],
        totalCount: 2,
      },
    );
  });
});
