import { billRoutes, type Bill } from '@siteroll/core/contracts/bills';
import {
  getCalendarMonth,
  getDateInMonth,
  type CalendarMonth,
} from '@siteroll/core/dates/calendarMonth';
import { useCallback } from 'react';
import { useRecord } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';
import { billCollection } from './billCollection';

function compareByDueDate(left: Bill, right: Bill): number {
  return (left.dueDate + left.id).localeCompare(right.dueDate + right.id);
}

const statusRules = {
  unpaid: {
    filter: (bill: Bill) => bill.paidAt === null,
    compare: compareByDueDate,
    loadsAllPages: true,
  },
  paid: {
    filter: (bill: Bill) => bill.paidAt !== null,
    compare: (left: Bill, right: Bill) => compareByDueDate(right, left),
  },
};

export function useBillsByStatus(status: keyof typeof statusRules) {
  return useRecordList(billCollection, billRoutes.list, {
    query: { status },
    ...statusRules[status],
  });
}

export function useBillsOfMonth(month: CalendarMonth) {
  const filter = useCallback(
    (bill: Bill) => getCalendarMonth(bill.dueDate) === month,
    [month],
  );
  return useRecordList(billCollection, billRoutes.list, {
    query: {
      startDate: getDateInMonth(month, 1),
      endDate: getDateInMonth(month, 31),
    },
    filter,
    compare: compareByDueDate,
    loadsAllPages: true,
  });
}

export function useBill(billId: string) {
  return useRecord(billCollection, billRoutes.get, { billId });
}
