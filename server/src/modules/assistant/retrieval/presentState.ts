import type { RecordType } from '@siteroll/core/contracts/recordLink';
import { and, inArray, sql } from 'drizzle-orm';
import { searchEntries } from '../../../db/schema/search';
import type { SiteContext } from '../../../http/routeHandler';
import { matchVisibleEntries } from '../../search/visibility';
import type { QuestionAnalysis } from './analyzeQuestion';

const MAX_ENTRIES_PER_GROUP = 30;
/** An entry of a type that the question does not name ranks as if this many came before it. */
const OTHER_TYPE_RANK_FACTOR = 10;

const totalLabels: Partial<Record<RecordType, string>> = {
  task: 'unfinished tasks',
  issue: 'open issues',
  schedule: 'maintenance schedules',
  inventoryItem: 'items to reorder',
  bill: 'unpaid bills',
  ledger: 'payers who owe',
};

type StateRow = {
  id: string;
  type: RecordType;
  isLate: boolean;
  groupCount: number;
};

export interface PresentState {
  entryIds: number[];
  /** Counts of all matching entries, because the prompt may have room for only some. */
  totals: string[];
}

function describeTotals(rows: StateRow[]): string[] {
  return [...new Set(rows.map(row => row.type))].map(type => {
    const getGroupCount = (isLate: boolean) =>
      rows.find(row => row.type === type && row.isLate === isLate)
        ?.groupCount ?? 0;
    const lateCount = getGroupCount(true);
    const total = `${totalLabels[type]}: ${lateCount + getGroupCount(false)}`;
    return lateCount > 0 ? `${total} (${lateCount} late)` : total;
  });
}

/** What is late, due, open, low or owed, for the units and people named. The late and other entries of each type take turns. */
export async function loadPresentState(
  context: SiteContext,
  { units, personIds, types }: QuestionAnalysis,
  owingLedgerIds: string[],
): Promise<PresentState> {
  const { recordId, unit, personId } = searchEntries;
  const condition = and(
    matchVisibleEntries(context),
    sql`(status not in ('complete', 'resolved', 'paid') or due_date is not null
      or (record_type = 'ledger' and ${inArray(recordId, owingLedgerIds)}))`,
    units.length > 0 ? inArray(unit, units) : undefined,
    personIds.length > 0 ? inArray(personId, personIds) : undefined,
  );
  const { rows } = await context.db.execute<StateRow>(sql`
    select id, record_type as type, is_late as "isLate", group_count::int as "groupCount"
    from (
      select id, record_type, is_late,
        count(*) over state_group as group_count,
        row_number() over (state_group order by due_date, occurred_at desc) as group_rank
      from search_entries, lateral (select coalesce(due_date < ${context.site.today}, false) as is_late) as lateness
      where ${condition}
      window state_group as (partition by record_type, is_late)
    ) as entries
    where group_rank <= ${MAX_ENTRIES_PER_GROUP}
    order by
      group_rank
        * case when record_type = any(${sql.param(types)}) then 1 else ${OTHER_TYPE_RANK_FACTOR} end
        * case when is_late then 1 else 2 end,
      is_late desc, record_type desc`);
  return {
    entryIds: rows.map(row => Number(row.id)),
    totals: describeTotals(rows),
  };
}
