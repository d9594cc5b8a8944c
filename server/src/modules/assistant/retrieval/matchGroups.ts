import type { RecordType } from '@siteroll/core/contracts/recordLink';
import { addCalendarDays } from '@siteroll/core/dates/calendarDate';
import { getDayStart } from '@siteroll/core/dates/wallTime';
import { inArray, sql, type SQL } from 'drizzle-orm';
import { searchEntries } from '../../../db/schema/search';
import { taskEvents } from '../../../db/schema/tasks';
import type { SiteContext } from '../../../http/routeHandler';
import { formatTextQuery } from '../../search/queryTerms';
import { matchVisibleEntries, recordTypes } from '../../search/visibility';
import type { QuestionAnalysis } from './analyzeQuestion';
import type { Period } from './parsePeriod';
import { MAX_SHORT_TEXT_LENGTH } from './passages';
import type { Term } from './thesaurus';

const MAX_GROUP_SIZE = 60;
const NEWEST_ENTRY_COUNT = 500;

const undatedTypes: RecordType[] = [
  'contact',
  'sop',
  'inventoryItem',
  'schedule',
  'ledger',
  'bill',
];

export interface MatchedEntry {
  id: number;
  /** For a photo without a caption, the hash of its first words. */
  titleHash: number;
  /** Null for an undated entry. */
  ageDays: number | null;
}

/** Entries of one type that match a question in the same way, and so have the same score. */
export type MatchGroup = {
  type: RecordType;
  termIndexes: number[];
  titleTermIndexes: number[];
  /** How many times the length of a short text doubles to reach that of these entries. */
  lengthClass: number;
  hasUnit: boolean;
  hasPerson: boolean;
  isInPeriod: boolean;
  entryCount: number;
  /** The number of distinct titles. */
  titleCount: number;
  /** Newest first, but each series of titles ("Invoice…", "Lease…") gives one entry before any gives two. */
  entries: MatchedEntry[];
};

/** Each mask is a bit string that has a 1 at the index of each matched term. */
type GroupRow = Omit<MatchGroup, 'termIndexes' | 'titleTermIndexes'> & {
  termMask: string;
  titleTermMask: string;
};

function listSetBits(mask: string): number[] {
  return [...mask.matchAll(/1/g)].map(match => match.index);
}

export function formatTermQuery({ lexemes }: Term): string {
  return formatTextQuery(lexemes.map(lexeme => [lexeme]));
}

function matchPeople({ site }: SiteContext, personIds: string[]): SQL {
  if (personIds.length === 0) {
    return sql`false`;
  }
  return sql`(${inArray(searchEntries.personId, personIds)} or (record_type = 'task' and record_id in (
    select task_id from task_events where site_id = ${site.id} and ${inArray(taskEvents.actorId, personIds)})))`;
}

function matchPeriod({ site }: SiteContext, period?: Period): SQL {
  if (!period) {
    return sql`false`;
  }
  const [startDate, endDate] = period;
  const startTime = getDayStart(startDate, site.timeZone);
  const endTime = getDayStart(addCalendarDays(endDate, 1), site.timeZone);
  // The first range holds in every time zone, and lets the planner use an index.
  return sql`(occurred_at between ${startDate}::date - 2 and ${endDate}::date + 3
    and coalesce(occurred_on between ${startDate} and ${endDate}, occurred_at >= ${startTime} and occurred_at < ${endTime}))`;
}

/**
 * Groups the visible entries that match any of `terms`. It adds the newest entries of each type, for the
 * period and people named, and the undated ones, because a question may share no term with its answer.
 */
export async function loadMatchGroups(
  context: SiteContext,
  { units, personIds, period }: QuestionAnalysis,
  terms: Term[],
): Promise<MatchGroup[]> {
  const isVisible = matchVisibleEntries(context);
  const hasPerson = matchPeople(context, personIds);
  const isInPeriod = matchPeriod(context, period);
  const queries = terms.map(formatTermQuery);
  const emptyMask = '0'.repeat(terms.length);
  const masks = terms.map((_term, index) =>
    '1'.padStart(index + 1, '0').padEnd(terms.length, '0'),
  );
  const columns = sql`id, record_type, occurred_at, split_part(title, ' ', 1) collate "C" as series,
    hashtext(case title when '' then left(body, 100) else title end) as title_hash,
    octet_length(title) + 1 + octet_length(body) as text_length,
    ${inArray(searchEntries.unit, units)} is true as has_unit,
    ${hasPerson} is true as has_person,
    ${isInPeriod} is true as is_in_period`;
  const groupKey = sql`term_mask, title_term_mask, length_class, has_unit, has_person, is_in_period, record_type`;
  // OFFSET 0 makes the planner read the inverted index once for each term.
  const { rows } = await context.db.execute<GroupRow>(sql`
    with matches as (
      select ${columns}, mask, case when title_lexemes @@ query then mask else ${emptyMask} end as title_mask
      from unnest(${sql.param(queries)}::tsquery[], ${sql.param(masks)}::varbit[]) as terms (query, mask),
        lateral (select * from search_entries where ${isVisible} and lexemes @@ query offset 0) as search_entries
      union all
      select newest.*, ${emptyMask}, ${emptyMask}
      from unnest(${sql.param(recordTypes)}::text[]) as entry_type, lateral (
        select ${columns} from search_entries
        where ${isVisible} and record_type = entry_type and occurred_at is not null
          and ${period ? isInPeriod : true} and ${personIds.length > 0 ? hasPerson : true}
        order by occurred_at desc limit ${NEWEST_ENTRY_COUNT}
      ) as newest
      union all
      select ${columns}, ${emptyMask}, ${emptyMask} from search_entries
      where ${isVisible} and ${inArray(searchEntries.recordType, undatedTypes)}
    ), entries as (
      select id, record_type, occurred_at, series, title_hash, has_unit, has_person, is_in_period,
        ceil(ln(greatest(text_length::float / ${MAX_SHORT_TEXT_LENGTH}, 1)) / ln(2)) as length_class,
        bit_or(mask) as term_mask, bit_or(title_mask) as title_term_mask
      from matches
      group by id, record_type, occurred_at, series, title_hash, text_length, has_unit, has_person, is_in_period
    ), groups as (
      select ${groupKey}, count(distinct title_hash)::int as title_count,
        array_agg(id) as ids, array_agg(title_hash) as title_hashes, array_agg(series) as series_names, array_agg(occurred_at) as timestamps
      from entries group by ${groupKey}
    )
    select record_type as type, term_mask as "termMask", title_term_mask as "titleTermMask",
      length_class as "lengthClass", has_unit as "hasUnit", has_person as "hasPerson", is_in_period as "isInPeriod",
      cardinality(ids) as "entryCount", title_count as "titleCount",
      to_json(array(
        select json_build_object('id', id, 'titleHash', title_hash, 'ageDays', ${context.site.today}::date - occurred_at::date) from (
          select * from unnest(ids, title_hashes, series_names, timestamps) as members (id, title_hash, series, occurred_at)
          order by occurred_at desc limit ${NEWEST_ENTRY_COUNT}
        ) as newest
        order by row_number() over (partition by series order by occurred_at desc, id desc), occurred_at desc, id desc
        limit ${MAX_GROUP_SIZE}
      )) as entries
    from groups order by ${groupKey}`);
  return rows.map(({ termMask, titleTermMask, ...row }) => ({
    ...row,
    termIndexes: listSetBits(termMask),
    titleTermIndexes: listSetBits(titleTermMask),
  }));
}
