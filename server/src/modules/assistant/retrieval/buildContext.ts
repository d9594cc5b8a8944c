import type { RecordLink } from '@siteroll/core/contracts/recordLink';
import type { SiteContext } from '../../../http/routeHandler';
import type { SecretFilter } from '../../../services/secrets/secretFilter';
import { createPendingOccurrences } from '../../bills/series';
import type { QuestionAnalysis } from './analyzeQuestion';
import { describeEntry, type DetailLevel } from './describeEntry';
import type { Excerpt } from './excerpt';
import { loadLedgerFacts } from './ledgerFacts';
import { MAX_SHORT_TEXT_LENGTH } from './passages';
import { loadPresentState } from './presentState';
import { quotePassages } from './quotePassages';
import { rankExcerpts } from './rankExcerpts';
import { RecordLines, type Selection } from './recordLines';

const TOP_RECORD_COUNT = 3;
/** A top record up to this length is quoted whole. */
const MAX_WHOLE_TEXT_LENGTH = 1_200;
/** The steps of a procedure and the notes of a walk answer a question without repeating its words. */
const FIRST_RECORD_OPENING_LENGTH = 3_000;

type SectionName = 'matches' | 'presentState';

export interface RecordContext {
  /** The record at index `n` has the number `n + 1` in the lines. */
  sources: RecordLink[];
  sections: { name: SectionName; lines: string[] }[];
  totals: string[];
}

function getFirstSectionShare(analysis: QuestionAnalysis): number {
  if (!analysis.isAboutPresentState) {
    return 0.93;
  }
  return analysis.hasSubject ? 0.35 : 0.8;
}

function getDetailLevel(
  { isAboutPeople }: QuestionAnalysis,
  { rank }: Selection,
): DetailLevel {
  if (rank < TOP_RECORD_COUNT) {
    return 'full';
  }
  return isAboutPeople ? 'people' : 'brief';
}

function getOpeningLength({ entry, rank, ranges }: Selection): number {
  if (rank < TOP_RECORD_COUNT && entry.text.length <= MAX_WHOLE_TEXT_LENGTH) {
    return entry.text.length;
  }
  const isLaterClause =
    entry.recordType === 'document' &&
    (ranges[0]?.start ?? 0) > entry.title.length + 1;
  if (rank === 0 && !isLaterClause) {
    return FIRST_RECORD_OPENING_LENGTH;
  }
  return ranges.length > 0 ? 0 : MAX_SHORT_TEXT_LENGTH;
}

/** In "when are the gutters due?", the gutters come before everything else that is due. */
function orderPresentState(
  entryIds: number[],
  matches: Excerpt[],
  { hasSubject }: QuestionAnalysis,
): Excerpt[] {
  const topIds = matches
    .slice(0, hasSubject ? TOP_RECORD_COUNT : 0)
    .map(match => match.entryId)
    .filter(id => entryIds.includes(id));
  return [...new Set([...topIds, ...entryIds])].map(entryId => ({ entryId }));
}

/** Fills `maxByteCount` with the best matches and the site's present state. */
export async function buildContext(
  context: SiteContext,
  analysis: QuestionAnalysis,
  filter: SecretFilter,
  maxByteCount: number,
): Promise<RecordContext> {
  await createPendingOccurrences(context, [context.site]);
  const ledgers = await loadLedgerFacts(context);
  const owingLedgerIds = ledgers
    .filter(ledger => ledger.isOwing)
    .map(ledger => ledger.id);
  const [{ entryIds, totals }, matches] = await Promise.all([
    loadPresentState(context, analysis, owingLedgerIds),
    rankExcerpts(context, analysis),
  ]);
  const excerpts = {
    matches,
    presentState: orderPresentState(entryIds, matches, analysis),
  };

  function describeSelection(selection: Selection): string {
    const { entry, ranges } = selection;
    const ledger = ledgers.find(
      ({ id }) => entry.recordType === 'ledger' && id === entry.recordId,
    );
    return describeEntry(
      { ...entry, details: ledger?.details ?? entry.details },
      quotePassages(entry.text, getOpeningLength(selection), ranges, filter),
      context.site,
      getDetailLevel(analysis, selection),
    );
  }

  const recordLines = new RecordLines(context, describeSelection);
  const fillSection = async (name: SectionName, share: number) => ({
    name,
    lines: await recordLines.fillSection(excerpts[name], maxByteCount * share),
  });
  const [firstName, secondName] = analysis.isAboutPresentState
    ? (['presentState', 'matches'] as const)
    : (['matches', 'presentState'] as const);
  const sections = [
    await fillSection(firstName, getFirstSectionShare(analysis)),
    await fillSection(secondName, 1),
  ];
  return { sections, sources: recordLines.listSources(), totals };
}
