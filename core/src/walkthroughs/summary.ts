import type { Segment } from '../contracts/walkthroughs';
import { joinTexts, splitIntoChunks, splitSentences } from './transcriptText';

const MAX_LINE_COUNT = 40;
const MAX_LINE_LENGTH = 300;
const FALLBACK_LINE_COUNT = 3;

// prettier-ignore
const findingTerms = [
  'blocked', 'broken?', 'chipped', 'clog(?:ged)?', 'crack(?:s|ed)?', 'damaged?', 'damp', 'dent(?:s|ed)?',
  'dirty', 'drip(?:s|ping)?', 'expired', 'exposed', 'faulty', 'fix', 'hazards?', 'holes?', 'leak(?:s|y|ing)?',
  'loose', 'mice', 'missing', 'mou?ldy?', 'must', 'needs?', 'peeling', 'puddles?', 'repair', 'replace',
  'roaches', 'rot(?:ten|ting)?', 'rust(?:y|ed)?', 'scratch(?:es|ed)?', 'scuff(?:s|ed)?', 'should',
  'stain(?:s|ed)?', 'sticks', 'stuck', 'torn', 'unsafe', 'wobbl(?:y|es)', 'worn',
];

const FINDING_PATTERN = new RegExp(`\\b(?:${findingTerms.join('|')})\\b`, 'i');
const MALFUNCTION_PATTERN =
  /(?:\bnot|n['’]t) (?:clos|cool|drain|flush|heat|latch|lock|open|shut|start|turn|work)/i;
const NEGATION_PATTERN = /\b(?:no|not|nothing|without)\b|n['’]t\b/i;
const CLAUSE_SEPARATOR_PATTERN = /;|\b(?:and|but|except)\b/i;
const LEADING_PRONOUN_PATTERN = /^(?:it|they|that|those|both)\b/i;

/** A sentence that starts with a pronoun stays with the one that it refers to. */
function splitStatements(text: string): string[] {
  const statements: string[] = [];
  for (const sentence of splitSentences(text)) {
    const antecedent = LEADING_PRONOUN_PATTERN.test(sentence)
      ? statements.pop()
      : undefined;
    statements.push(joinTexts(antecedent ?? '', sentence));
  }
  return statements;
}

function hasFinding(clause: string): boolean {
  const findingIndex = clause.search(FINDING_PATTERN);
  return (
    MALFUNCTION_PATTERN.test(clause) ||
    (findingIndex >= 0 && !NEGATION_PATTERN.test(clause.slice(0, findingIndex)))
  );
}

function truncateLine(sentence: string): string {
  return sentence.length > MAX_LINE_LENGTH
    ? `${splitIntoChunks(sentence, MAX_LINE_LENGTH)[0]}…`
    : sentence;
}

/**
 * An extractive summary, one statement a line: the sentences that report a defect or request work,
 * or the opening sentences if there are none. An ellipsis marks a truncation.
 */
export function buildSummary(
  segments: readonly Pick<Segment, 'text'>[],
): string {
  const sentences = [
    ...new Set(segments.flatMap(segment => splitStatements(segment.text))),
  ];
  const findings = sentences.filter(sentence =>
    sentence.split(CLAUSE_SEPARATOR_PATTERN).some(hasFinding),
  );
  const selection =
    findings.length > 0 ? findings : sentences.slice(0, FALLBACK_LINE_COUNT);
  const summary = selection
    .slice(0, MAX_LINE_COUNT)
    .map(truncateLine)
    .join('\n');
  return selection.length > MAX_LINE_COUNT ? `${summary}\n…` : summary;
}

/** The statements of a generated summary, or the paragraphs of an edited one. */
export function listSummaryLines(summary: string): string[] {
  return summary.match(/\S.*/g) ?? [];
}
