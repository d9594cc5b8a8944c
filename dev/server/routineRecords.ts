import type { RecordType } from '@siteroll/core/contracts/recordLink';
import { addCalendarDays } from '@siteroll/core/dates/calendarDate';
import { createHash } from 'node:crypto';
import type { SeedRecord } from './insertRecords';

export const routineUnits = [...'123456'].flatMap(floor =>
  [...'ABCD'].map(door => floor + door),
);

const FIRST_DATE = '2023-01-01';
const DAY_COUNT = 4 * 365;

const rooms =
  'kitchen,bathroom,bedroom,living room,hallway,basement,lobby,laundry room,stairwell,garage'.split(
    ',',
  );
const objects =
  'sink,faucet,toilet,shower,window,door,lock,light,outlet,radiator,thermostat,refrigerator,oven,dishwasher,cabinet,ceiling,wall,floor,carpet,blind,smoke detector,fan,boiler valve,water pipe,drain,handrail,dryer,filter,gutter,intercom'.split(
    ',',
  );
const faults =
  'leaking,loose,cracked,stained,noisy,stuck,worn,dirty,not working,damaged,rusty,scratched'.split(
    ',',
  );
const actions = 'Repair,Replace,Check,Clean,Adjust,Inspect,Paint,Tighten'.split(
  ',',
);
const remarks = [
  'Tenant called in the morning and asked for a visit this week.',
  'Parts are on order from the supplier.',
  'Turn off the water and the power before starting.',
  'The contractor sent a quote and the owner approved the cost.',
  'Found during the move-out inspection.',
  'Knock first, the tenant has a dog.',
  'Same problem as last winter.',
  'Key is in the office.',
];

/** The share of each type among the records of a site with four years of history. */
const typeShares: [RecordType, number][] = [
  ['photo', 50],
  ['task', 32],
  ['service', 8],
  ['issue', 6],
  ['walkthrough', 2],
  ['inventoryItem', 1],
  ['document', 1],
];
const recordTypes = typeShares.flatMap(([type, share]) =>
  Array<RecordType>(share).fill(type),
);

function buildRecord(
  type: RecordType,
  index: number,
  date: string,
): SeedRecord {
  const randomBytes = [...createHash('sha256').update(String(index)).digest()];
  const pickValue = (values: string[]) =>
    values[randomBytes.pop()! % values.length]!;
  const [room, object, fault, action, unit, remark] = [
    rooms,
    objects,
    faults,
    actions,
    routineUnits,
    remarks,
  ].map(pickValue);
  const record = {
    type,
    unit,
    date,
    title: `${action} ${room} ${object}`,
    text: `The ${object} in the ${room} is ${fault}. ${remark}`,
  };
  const isFinished = randomBytes.pop()! > 8;
  const finishedAt = `${date}T20:00:00Z`;
  switch (type) {
    case 'photo':
      return { ...record, title: `${room} ${object}, ${fault}`, text: '' };
    case 'task':
      return {
        ...record,
        columns: isFinished
          ? { state: 'complete', completedAt: finishedAt }
          : { dueDate: addCalendarDays(date, 14) },
      };
    case 'issue':
      return {
        ...record,
        title: `${fault} ${object} in the ${room}`,
        columns: isFinished
          ? { status: 'resolved', resolvedAt: finishedAt }
          : {},
      };
    case 'inventoryItem':
      return { type, title: `Spare ${object} parts`, text: room };
    case 'document':
      return { ...record, title: `Invoice for ${room} ${object}` };
    default:
      return record;
  }
}

/** Deterministic upkeep records from 2023 to 2026, in date order. */
export function buildRoutineRecords(recordCount: number): SeedRecord[] {
  return Array.from({ length: recordCount }, (_value, index) =>
    buildRecord(
      recordTypes[index % recordTypes.length]!,
      index,
      addCalendarDays(
        FIRST_DATE,
        Math.floor((index * DAY_COUNT) / recordCount),
      ),
    ),
  );
}
