import { billRoutes, type Bill } from '@siteroll/core/contracts/bills';
import {
  getCalendarMonth,
  getDateInMonth,
  type CalendarMonth,
} from '@siteroll/core/dates/calendarMonth';
import { createKeyComparator } from '@siteroll/core/lists/comparators';
import { useCallback } from 'react';
import { useRecord } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';
import { billCollection } from './billCollection';

const compareByDueDate = createKeyComparator<Bill>(
  'asc',
  ({ dueDate, id }) => `${dueDate} ${id}`,
);

export const billListOptions = {
  unpaid: {
    query: { status: 'unpaid' },
    filter: (bill: Bill) => bill.paidAt === null,
    compare: compareByDueDate,
    loadsAllPages: true,
  },
  paid: {
    query: { status: 'paid' },
    filter: (bill: Bill) => bill.paidAt !== null,
    compare: (left: Bill, right: Bill) => compareByDueDate(right, left),
  },
} as const;

export function useBillsByStatus(status: keyof typeof billListOptions) {
  return useRecordList(
    billCollection,
    billRoutes.list,
    billListOptions[status],
  );
}

export function getMonthListOptions(month: CalendarMonth) {
  return {
    query: {
      startDate: getDateInMonth(month, 1),
      endDate: getDateInMonth(month, 31),
    },
    compare: compareByDueDate,
    loadsAllPages: true,
  };
}

export function useBillsOfMonth(month: CalendarMonth) {
  const filter = useCallback(
    (bill: Bill) => getCalendarMonth(bill.dueDate) === month,
    [month],
  );
  return useRecordList(billCollection, billRoutes.list, {
    ...getMonthListOptions(month),
    filter,
  });
}

export function useBill(billId: string) {
  return useRecord(billCollection, billRoutes.get, { billId });
}
