import { taskStates } from '@siteroll/core/tasks/states';
import {
  matchesTaskFilter,
  sumTaskCounts,
} from '@siteroll/core/tasks/taskFilter';
import fc from 'fast-check';
import { taskCollection } from '../../src/services/tasks/collections';
import { createI18n } from '../../src/i18n/createI18n';
import { applyEffects } from '../../src/services/outbox/applyEffects';
import { listCountDeltas } from '../../src/services/tasks/countDeltas';
import { describeTaskEvent } from '../../src/services/tasks/describeTaskEvent';

test('the count deltas of queued changes equal a recount of the tasks', () => {
  const fields = fc.record({
    state: fc.constantFrom(...taskStates),
    assigneeId: fc.constantFrom(null, 'theo'),
    unit: fc.constantFrom(null, '4B'),
  });
  const histories = fc.array(fc.tuple(fields, fields, fc.boolean()), {
    minLength: 20,
  });
  fc.assert(
    fc.property(histories, fields, (taskHistories, filter) => {
      const effects = taskHistories.flatMap(
        ([initialFields, patch, isDeleted], index) => {
          const task = { id: String(index), ...initialFields };
          const deletions = isDeleted
            ? [taskCollection.delete({ ...task, ...patch })]
            : [];
          return [
            taskCollection.insert(task),
            taskCollection.update(task, patch),
            ...deletions,
          ];
        },
      );
      const expectedTasks = applyEffects([], effects).filter(task =>
        matchesTaskFilter(task, filter),
      );
      expect(sumTaskCounts(listCountDeltas(effects, filter.unit), filter)).toBe(
        expectedTasks.length,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  ['state', 'open', 'in_progress', 'Theo moved it from Open to In Progress'],
  ['assigneeId', 'Rosa', null, 'Theo unassigned Rosa'],
  ['assigneeId', 'Theo', null, 'Theo is no longer assigned to this task'],
  ['assigneeId', 'Theo', 'Rosa', 'Theo assigned it to Rosa'],
  ['assigneeId', 'Rosa', 'Theo', 'Theo took this task'],
  ['dueDate', null, '2027-03-01', 'Theo set the due date to Mar 1'],
  [
    'category',
    'other',
    'pest',
    'Theo changed the category from Other to Pests',
  ],
  ['room', 'Hall', null, 'Theo cleared the room, which was Hall'],
  ['photosAdded', null, '2', 'Theo added 2 photos'],
])(
  'describes a %s event from %s to %s',
  (type, previousValue, value, expectedText) => {
    const t = createI18n().getFixedT(null, 'tasks');
    expect(
      describeTaskEvent(
        t,
        { type, previousValue, value, actorName: 'Theo' },
        '2027-01-07',
      ),
    ).toBe(expectedText);
  },
);
