import type { RouteBodyInput } from '@siteroll/core/api/route';
import { scheduleRoutes } from '@siteroll/core/contracts/schedules';
import { serviceEntryRoutes } from '@siteroll/core/contracts/serviceEntries';
import type { SignedInUser, SiteRow } from '../server/factories';
import type { DemoContext } from './demoContext';

type ScheduleBody = RouteBodyInput<typeof scheduleRoutes.create>;
type Service = [user: SignedInUser, dayOffset: number, notes?: string];

export async function seedMaintenance(demo: DemoContext): Promise<void> {
  const { owner, theo, rosa, property, event, project, getDate } = demo;

  async function createSchedule(
    site: SiteRow,
    body: ScheduleBody,
    services: Service[] = [],
  ) {
    const params = { siteId: site.id };
    const schedule = await owner.callRoute(scheduleRoutes.create, {
      params,
      body,
    });
    for (const [user, dayOffset, notes] of services) {
      await user.callRoute(serviceEntryRoutes.create, {
        params,
        body: {
          scheduleId: schedule.id,
          servicedAt: getDate(dayOffset),
          fulfilledDueDate: null,
          notes,
        },
      });
    }
  }

  await createSchedule(
    property,
    {
      title: 'Change furnace filters',
      intervalDays: 90,
      nextDue: getDate(0),
      notes:
        '16 × 25 × 1, MERV 8. The arrow points toward the furnace. Spares are in the boiler room.',
    },
    [
      [theo, -184],
      [theo, -90, 'All changed. The top-floor one was very dusty.'],
    ],
  );
  await createSchedule(
    property,
    { title: 'Test smoke alarms', intervalMonths: 1, nextDue: getDate(-2) },
    [[theo, -33, 'New battery in 3B.']],
  );
  await createSchedule(
    property,
    { title: 'Mop the stairwells', intervalWeeks: 1, nextDue: getDate(3) },
    [
      [rosa, -11],
      [rosa, -4],
    ],
  );
  await createSchedule(property, {
    title: 'Check the roof flashing',
    unit: '4B',
    intervalMonths: 3,
    nextDue: getDate(18),
  });
  await createSchedule(
    property,
    { title: 'Service the boiler', intervalMonths: 12, nextDue: getDate(291) },
    [[owner, -74, 'Burner cleaned and the pressure valve replaced.']],
  );
  await theo.callRoute(serviceEntryRoutes.create, {
    params: { siteId: property.id },
    body: {
      title: 'Bled the radiators',
      unit: '2A',
      servicedAt: getDate(-3),
      notes: 'The bedroom one was half air.',
    },
  });

  await createSchedule(
    event,
    {
      title: 'Refuel the generator',
      unit: 'Backstage',
      intervalDays: 2,
      nextDue: getDate(1),
    },
    [[rosa, -1, 'Filled up. 41 hours on the meter.']],
  );
  await createSchedule(event, {
    title: 'Check marquee pegs',
    unit: 'Food marquee',
    intervalDays: 3,
    nextDue: getDate(2),
  });
  await createSchedule(
    project,
    { title: 'Inspect the scaffold', intervalWeeks: 1, nextDue: getDate(5) },
    [[theo, -2, 'Tightened two couplers on the north side.']],
  );
  await createSchedule(project, {
    title: 'Check fire extinguishers',
    intervalMonths: 1,
    nextDue: getDate(12),
  });
}
