import { scheduleRoutes } from '@siteroll/core/contracts/schedules';
import { serviceEntryRoutes } from '@siteroll/core/contracts/serviceEntries';
import type { AccessRow } from '../accessRow';

const audience = ['maintenance'];
const scheduleBody = {
  title: 'Change filters',
  intervalDays: 30,
  nextDue: '2027-01-30',
};
const patchBody = { notes: 'Use MERV 8' };

async function seedSchedule({ owner, params }) {
  const schedule = await owner.callRoute(scheduleRoutes.create, {
    params,
    body: scheduleBody,
  });
  return { params: { scheduleId: schedule.id } };
}

async function buildServiceRequest(context) {
  const { scheduleId } = (await seedSchedule(context)).params;
  return { body: { scheduleId } };
}

async function seedService(context) {
  const { body } = await buildServiceRequest(context);
  const entry = await context.owner.callRoute(serviceEntryRoutes.create, {
    params: context.params,
    body,
  });
  return { params: { serviceId: entry.id } };
}

export const accessRows: AccessRow[] = [
  { route: scheduleRoutes.list, audience },
  { route: scheduleRoutes.get, audience, buildRequest: seedSchedule },
  {
    route: scheduleRoutes.create,
    audience,
    buildRequest: () => ({ body: scheduleBody }),
  },
  {
    route: scheduleRoutes.update,
    audience,
    buildRequest: async context => ({
      ...(await seedSchedule(context)),
      body: patchBody,
    }),
  },
  {
    route: scheduleRoutes.delete,
    audience: 'owner',
    buildRequest: seedSchedule,
  },
  { route: serviceEntryRoutes.list, audience },
  { route: serviceEntryRoutes.get, audience, buildRequest: seedService },
  {
    route: serviceEntryRoutes.create,
    audience,
    buildRequest: buildServiceRequest,
  },
  {
    route: serviceEntryRoutes.update,
    audience,
    buildRequest: async context => ({
      ...(await seedService(context)),
      body: patchBody,
    }),
  },
  {
    route: serviceEntryRoutes.delete,
    audience: 'owner',
    buildRequest: seedService,
  },
];
