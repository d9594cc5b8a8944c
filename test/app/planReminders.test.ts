import { randomUUID } from 'node:crypto';
import { createI18n } from '../../src/i18n/createI18n';
import { parseDeepLink } from '../../src/navigation/parseDeepLink';
import { planReminders } from '../../src/services/reminders/planReminders';

const i18n = createI18n();

function createItem(dueDate) {
  return {
    type: 'task',
    id: randomUUID(),
    siteId: randomUUID(),
    siteName: 'Maple Court',
    title: 'Leak',
    unit: '4B',
    dueDate,
  };
}

test('a reminder links to its record', () => {
  const item = createItem('2027-03-12');
  const [reminder] = planReminders([item], { hour: 8, leadDays: 0 }, i18n);
  expect(parseDeepLink(reminder.link).params).toEqual({
    siteId: item.siteId,
    type: 'task',
    id: item.id,
  });
});

test('a reminder for the day before triggers at the chosen local hour', () => {
  expect(
    planReminders([createItem('2027-03-01')], { hour: 17, leadDays: 1 }, i18n),
  ).toMatchObject([
    {
      body: 'Due tomorrow · Maple Court · Unit 4B',
      triggerAt: new Date(2027, 1, 28, 17),
    },
  ]);
});

test('a busy day ends in one reminder that opens the attention list', () => {
  const items = [
    ...Array.from({ length: 60 }, () => createItem('2027-03-01')),
    createItem('2027-03-02'),
  ];
  const reminders = planReminders(items, { hour: 8, leadDays: 0 }, i18n);
  expect(reminders.map(reminder => reminder.title)).toEqual([
    'Leak',
    'Leak',
    'Leak',
    'Leak',
    '56 more things',
    'Leak',
  ]);
  expect(parseDeepLink(reminders[4].link)).toEqual({ name: 'Attention' });
});
