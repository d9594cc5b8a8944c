import { escapeCitationMarkers } from '@siteroll/core/assistant/citationMarkers';
import type { RecordType } from '@siteroll/core/contracts/recordLink';
import { countDaysLate } from '@siteroll/core/dates/calendarDate';
import { getEntryDate } from '../../search/recordSummaries';
import type { AuthorizedSite } from '../../sites/authorizedSite';
import type { ContextEntry } from './contextEntries';
import { describeTaskHistory } from './taskHistory';

const labelsByType: Record<
  RecordType,
  { name: string; date?: string; person?: string }
> = {
  photo: { name: 'photo', date: 'taken', person: 'uploaded by' },
  task: { name: 'task', date: 'created', person: 'assigned to' },
  walkthrough: { name: 'walkthrough', date: 'recorded' },
  issue: { name: 'issue', date: 'happened' },
  schedule: { name: 'maintenance schedule' },
  service: { name: 'service log', date: 'serviced' },
  inventoryItem: { name: 'inventory item' },
  document: { name: 'document', date: 'added' },
  sop: { name: 'procedure' },
  contact: { name: 'contact' },
  bill: { name: 'bill' },
  ledger: { name: 'rent ledger' },
};

/** The date of an entry with one of these statuses is the day on which it reached that status. */
const finalStatuses: ContextEntry['status'][] = [
  'complete',
  'resolved',
  'paid',
];

/** `brief` omits who logged a record or changed a task's state. `full` adds the rest of a task's history. */
export type DetailLevel = 'brief' | 'people' | 'full';

/** One line of the prompt: the entry's facts, then each line of `text` after a bar. */
export function describeEntry(
  entry: ContextEntry,
  text: string,
  site: AuthorizedSite,
  detailLevel: DetailLevel,
): string {
  const labels = labelsByType[entry.recordType];
  const date = getEntryDate(entry, site.timeZone);
  const lateDayCount = countDaysLate(entry.dueDate, site.today);
  const isFinal = finalStatuses.includes(entry.status);
  const hasPeople = detailLevel !== 'brief';
  const facts = [
    labels.name,
    entry.unit && `unit ${entry.unit}`,
    !isFinal && entry.status?.replace('_', ' '),
    date && `${isFinal ? entry.status : labels.date} ${date}`,
    entry.dueDate && `due ${entry.dueDate}`,
    lateDayCount > 0 && `days late: ${lateDayCount}`,
    (hasPeople || (entry.recordType === 'task' && !isFinal)) &&
      entry.personName &&
      `${labels.person ?? 'logged by'} ${entry.personName}`,
    entry.details,
    hasPeople &&
      describeTaskHistory(entry.events, {
        timeZone: site.timeZone,
        isDetailed: detailLevel === 'full',
      }),
  ];
  const line = `${facts.filter(Boolean).join(', ')}\n${text}`
    .split(/[\r\n]/)
    .map(part => part.trim())
    .filter(Boolean)
    .join(' | ');
  // Without the full stop, the secret filter would take the next line as the value of a trailing "password".
  return escapeCitationMarkers(/[.!?…]$/.test(line) ? line : `${line}.`);
}
