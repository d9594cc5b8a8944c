import { schedules, serviceEntries } from '../../../db/schema/maintenance';
import { createCsvEntry } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import { iterateTable } from '../iteratePages';

export const maintenanceSource: ExportSource = {
  module: 'maintenance',
  tables: [schedules, serviceEntries],
  async *generateEntries(context) {
    const schedulePages = iterateTable(context, schedules, {
      sortKeys: [schedules.nextDue, schedules.id],
    });
    yield createCsvEntry(context, 'maintenance.csv', schedulePages, {
      Title: schedule => schedule.title,
      Unit: schedule => schedule.unit,
      'Every (days)': schedule => schedule.intervalDays,
      'Every (weeks)': schedule => schedule.intervalWeeks,
      'Every (months)': schedule => schedule.intervalMonths,
      'Next due': schedule => schedule.nextDue,
      'Last serviced': schedule => schedule.lastServicedAt,
      Notes: schedule => schedule.notes,
      ID: schedule => schedule.id,
    });

    const servicePages = iterateTable(context, serviceEntries, {
      sortKeys: [
        serviceEntries.servicedAt,
        serviceEntries.createdAt,
        serviceEntries.id,
      ],
    });
    yield createCsvEntry(context, 'maintenance-log.csv', servicePages, {
      Serviced: service => service.servicedAt,
      Title: service => service.title,
      Unit: service => service.unit,
      By: service => context.getUserName(service.servicedBy),
      'Was due': service => service.fulfilledDueDate,
      Notes: service => service.notes,
      'Schedule ID': service => service.scheduleId,
    });
  },
};
