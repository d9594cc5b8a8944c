import type { RecordLink } from '@siteroll/core/contracts/recordLink';
import { eq, getTableColumns } from 'drizzle-orm';
import { users } from '../../../db/schema/accounts';
import { searchEntries } from '../../../db/schema/search';
import type { SiteContext } from '../../../http/routeHandler';
import type { SecretFilter } from '../../../services/secrets/secretFilter';
import { createPendingOccurrences } from '../../bills/series';
import type { QuestionAnalysis } from './analyzeQuestion';
import { describeEntry, type ContextEntry } from './describeEntry';
import { loadLedgerFacts } from './ledgerFacts';
import { loadPresentState } from './presentState';
import { rankEntries } from './rankEntries';
import { createPassageSelector } from './selectPassages';

/** With the instructions, history, question and answer, this fits a context window of 4,096 tokens. */
export const RECORD_TOKEN_BUDGET = 2_400;
/** Lower than for prose, because dates and numbers tokenize poorly. */
export const CHARACTERS_PER_TOKEN = 3;
const FIRST_SECTION_SHARES = { matches: 0.85, presentState: 0.6 };
const TOP_RECORD_COUNT = 2;

export interface RecordContext {
  /** The record at index `n` has the number `n + 1` in the lines. */
  sources: RecordLink[];
  sections: { name: 'matches' | 'presentState'; lines: string[] }[];
  totals: string[];
}

/** Entries load one by one, because a body can be 200 kB and most candidates exceed the budget. */
async function findEntry(
  { db }: SiteContext,
  entryId: number,
): Promise<ContextEntry | undefined> {
  const [entry] = await db
    .select({
      ...getTableColumns(searchEntries),
      personName: users.displayName,
    })
    .from(searchEntries)
    .leftJoin(users, eq(users.id, searchEntries.personId))
    .where(eq(searchEntries.id, entryId));
  return entry;
}

/** Fills the token budget with the best matches and the site's present state. */
export async function buildContext(
  context: SiteContext,
  analysis: QuestionAnalysis,
  filter: SecretFilter,
): Promise<RecordContext> {
  await createPendingOccurrences(context, [context.site]);
  const ledgers = await loadLedgerFacts(context);
  const owingLedgerIds = ledgers
    .filter(ledger => ledger.isOwing)
    .map(ledger => ledger.id);
  const presentState = await loadPresentState(
    context,
    analysis,
    owingLedgerIds,
  );
  const matchIds = await rankEntries(context, analysis);
  const topStateIds = matchIds
    .slice(0, analysis.hasSubject ? TOP_RECORD_COUNT : 0)
    .filter(id => presentState.entryIds.includes(id));
  const entryIds = {
    matches: matchIds,
    presentState: [...topStateIds, ...presentState.entryIds],
  };
  const sourcesByEntryId = new Map<number, RecordLink>();
  const selectPassages = createPassageSelector(analysis.keywords, filter);
  let usedLength = 0;

  function buildLine(entry: ContextEntry, text: string): string {
    const ledger = ledgers.find(
      ({ id }) => entry.recordType === 'ledger' && id === entry.recordId,
    );
    const description = describeEntry(
      { ...entry, details: ledger?.details ?? entry.details },
      text,
      context.site,
    );
    return `[${sourcesByEntryId.size + 1}] ${description}`;
  }

  async function fillSection(name: keyof typeof entryIds, budgetShare: number) {
    const lines: string[] = [];
    for (const entryId of entryIds[name]) {
      const entry = sourcesByEntryId.has(entryId)
        ? undefined
        : await findEntry(context, entryId);
      const text = entry && selectPassages(`${entry.title}\n${entry.body}`);
      if (!entry || !text) {
        continue;
      }
      const line = buildLine(entry, text);
      if (
        usedLength + line.length >
        RECORD_TOKEN_BUDGET * CHARACTERS_PER_TOKEN * budgetShare
      ) {
        break;
      }
      usedLength += line.length;
      lines.push(line);
      sourcesByEntryId.set(entryId, {
        type: entry.recordType,
        id: entry.recordId,
      });
    }
    return { name, lines };
  }

  const [firstName, secondName] = analysis.isAboutPresentState
    ? (['presentState', 'matches'] as const)
    : (['matches', 'presentState'] as const);
  const sections = [
    await fillSection(firstName, FIRST_SECTION_SHARES[firstName]),
    await fillSection(secondName, 1),
  ];
  return {
    sections,
    sources: [...sourcesByEntryId.values()],
    totals: presentState.totals,
  };
}
