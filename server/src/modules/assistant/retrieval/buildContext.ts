import type { RecordLink } from '@siteroll/core/contracts/recordLink';
import type { SiteContext } from '../../../http/routeHandler';
import type { SecretFilter } from '../../../services/secrets/secretFilter';
import { createPendingOccurrences } from '../../bills/series';
import type { QuestionAnalysis } from './analyzeQuestion';
import { iterateEntries, type ContextEntry } from './contextEntries';
import { describeEntry, type DetailLevel } from './describeEntry';
import { loadLedgerFacts } from './ledgerFacts';
import { loadPresentState } from './presentState';
import { rankEntries } from './rankEntries';
import { createPassageSelector } from './selectPassages';

/** With the instructions, history, question and answer, this fits a context window of 4,096 tokens. */
export const RECORD_TOKEN_BUDGET = 2_400;
/** Lower than for prose, because dates and numbers tokenize poorly. */
export const CHARACTERS_PER_TOKEN = 3;
const MAX_CONTEXT_LENGTH = RECORD_TOKEN_BUDGET * CHARACTERS_PER_TOKEN;
/** A section is full when it has less room than this. */
const MIN_LINE_LENGTH = 120;
const TOP_RECORD_COUNT = 3;

type SectionName = 'matches' | 'presentState';

interface Section {
  name: SectionName;
  lines: string[];
}

export interface RecordContext {
  /** The record at index `n` has the number `n + 1` in the lines. */
  sources: RecordLink[];
  sections: Section[];
  totals: string[];
}

function getFirstSectionShare(analysis: QuestionAnalysis): number {
  if (!analysis.isAboutPresentState) {
    return 0.9;
  }
  return analysis.hasSubject ? 0.4 : 0.8;
}

function getDetailLevel(
  { isAboutPeople }: QuestionAnalysis,
  isTopRecord: boolean,
): DetailLevel {
  if (isTopRecord) {
    return 'full';
  }
  return isAboutPeople ? 'people' : 'brief';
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
    presentState: [...new Set([...topStateIds, ...presentState.entryIds])],
  };
  const sourcesByEntryId = new Map<number, RecordLink>();
  const selectPassages = createPassageSelector(analysis.keywords, filter);
  let usedLength = 0;

  function buildLine(entry: ContextEntry, isTopRecord: boolean): string | null {
    const text = selectPassages(`${entry.title}\n${entry.body}`, isTopRecord);
    if (!text) {
      return null;
    }
    const ledger = ledgers.find(
      ({ id }) => entry.recordType === 'ledger' && id === entry.recordId,
    );
    const description = describeEntry(
      { ...entry, details: ledger?.details ?? entry.details },
      text,
      context.site,
      getDetailLevel(analysis, isTopRecord),
    );
    return `[${sourcesByEntryId.size + 1}] ${description}`;
  }

  /** Skips a line that does not fit, because a later one may. */
  async function fillSection(
    name: SectionName,
    maxLength: number,
  ): Promise<Section> {
    const lines: string[] = [];
    const unusedIds = entryIds[name].filter(id => !sourcesByEntryId.has(id));
    for await (const entry of iterateEntries(context, unusedIds)) {
      const line = buildLine(entry, lines.length < TOP_RECORD_COUNT);
      if (line && usedLength + line.length <= maxLength) {
        usedLength += line.length;
        lines.push(line);
        sourcesByEntryId.set(entry.id, {
          type: entry.recordType,
          id: entry.recordId,
        });
      }
      if (maxLength - usedLength < MIN_LINE_LENGTH) {
        break;
      }
    }
    return { name, lines };
  }

  const [firstName, secondName] = analysis.isAboutPresentState
    ? (['presentState', 'matches'] as const)
    : (['matches', 'presentState'] as const);
  const sections = [
    await fillSection(
      firstName,
      MAX_CONTEXT_LENGTH * getFirstSectionShare(analysis),
    ),
    await fillSection(secondName, MAX_CONTEXT_LENGTH),
  ];
  return {
    sections,
    sources: [...sourcesByEntryId.values()],
    totals: presentState.totals,
  };
}
