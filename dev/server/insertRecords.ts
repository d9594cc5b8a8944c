import type { RecordType } from '@siteroll/core/contracts/recordLink';
import type { PgTable } from 'drizzle-orm/pg-core';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../server/src/db/database';
import { bills } from '../../server/src/db/schema/bills';
import { contacts } from '../../server/src/db/schema/contacts';
import { documents } from '../../server/src/db/schema/documents';
import { inventoryItems } from '../../server/src/db/schema/inventory';
import { issues } from '../../server/src/db/schema/issues';
import { ledgers } from '../../server/src/db/schema/ledger';
import {
  schedules,
  serviceEntries,
} from '../../server/src/db/schema/maintenance';
import { photos } from '../../server/src/db/schema/photos';
import { sops, sopSteps } from '../../server/src/db/schema/sops';
import { tasks } from '../../server/src/db/schema/tasks';
import { walkthroughs } from '../../server/src/db/schema/walkthroughs';
import { saveExtractedText } from '../../server/src/modules/search/extraction/extractionQueue';
import type { SiteRow } from './factories';

const BATCH_SIZE = 1_000;

export interface SeedRecord {
  type: RecordType;
  title: string;
  /** The record's description, notes or step, or the text extracted from its file. */
  text?: string;
  unit?: string;
  date?: string;
  /** Overrides columns of the record's table. */
  columns?: object;
}

function buildRow(
  { type, title, text = '', date = '2026-06-01' }: SeedRecord,
  userId: string,
): [PgTable, object] {
  const at = `${date}T17:00:00Z`;
  const creation = { createdBy: userId, createdAt: at };
  switch (type) {
    case 'photo':
      return [
        photos,
        {
          caption: title,
          takenAt: at,
          uploadedAt: at,
          uploadedBy: userId,
          hasCaptureTime: true,
          width: 4,
          height: 3,
          sha256: '',
          thumbhash: '',
          fileKey: randomUUID(),
          thumbnailKey: randomUUID(),
        },
      ];
    case 'task':
      return [
        tasks,
        {
          ...creation,
          description: text,
          category: 'other',
          state: 'open',
          updatedAt: at,
        },
      ];
    case 'issue':
      return [
        issues,
        { ...creation, description: text, occurredOn: date, actionTaken: '' },
      ];
    case 'walkthrough':
      return [walkthroughs, { ...creation, summary: text, startedAt: at }];
    case 'schedule':
      return [
        schedules,
        { notes: text, intervalMonths: 6, anchorDate: date, nextDue: date },
      ];
    case 'service':
      return [
        serviceEntries,
        { ...creation, notes: text, servicedAt: date, servicedBy: userId },
      ];
    case 'inventoryItem':
      return [
        inventoryItems,
        {
          name: title,
          location: text,
          qty: 12,
          needsReorder: false,
          countedAt: at,
        },
      ];
    case 'document':
      return [
        documents,
        {
          type: 'other',
          isOwnerOnly: false,
          fileKey: randomUUID(),
          fileName: title,
          mime: 'text/plain',
          byteCount: text.length,
          addedAt: at,
        },
      ];
    case 'sop':
      return [sops, { updatedAt: at }];
    case 'contact':
      return [
        contacts,
        {
          name: title,
          role: 'vendor',
          trade: '',
          phone: '',
          email: '',
          notes: text,
        },
      ];
    case 'bill':
      return [
        bills,
        { payee: title, kind: 'utility', amount: '100.00', dueDate: date },
      ];
    case 'ledger':
      return [
        ledgers,
        {
          ...creation,
          payerName: title,
          startMonth: date.slice(0, 7),
          openingBalance: '0',
          monthlyAmount: '1000',
          dueDay: 1,
        },
      ];
  }
}

/** Inserts rows directly, with no stored files, for tests and benchmarks of search. Returns their ids. */
export async function insertRecords(
  db: Database,
  site: SiteRow,
  records: SeedRecord[],
): Promise<string[]> {
  const siteId = site.id;
  const rows = records.map(record => {
    const [table, columns] = buildRow(record, site.ownerId);
    const { title, unit } = record;
    return {
      record,
      table,
      values: {
        siteId,
        id: randomUUID(),
        title,
        unit,
        ...columns,
        ...record.columns,
      },
    };
  });
  for (const table of new Set(rows.map(row => row.table))) {
    const values = rows
      .filter(row => row.table === table)
      .map(row => row.values);
    for (let start = 0; start < values.length; start += BATCH_SIZE) {
      await db.insert(table).values(values.slice(start, start + BATCH_SIZE));
    }
  }
  for (const { record, values } of rows) {
    const { type, text } = record;
    const key = { siteId, recordId: values.id };
    if (text && type === 'sop') {
      await db.insert(sopSteps).values({ ...key, stepIndex: 0, text });
    } else if (text && (type === 'photo' || type === 'document')) {
      await saveExtractedText(
        db,
        { ...key, recordType: type, nextPageNumber: 1 },
        { text },
      );
    }
  }
  return rows.map(row => row.values.id);
}
