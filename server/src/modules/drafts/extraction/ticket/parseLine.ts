import {
  findMatches,
  removePrefix,
  sliceSpan,
  splitSpan,
  type Span,
} from '../span';
import type { LabelKind } from '../vocabulary/labels';
import { classifyLabel, MAX_LABEL_LENGTH } from './classifyLabel';

export interface Segment {
  /** Null for text without a known label. */
  kind: LabelKind | null;
  value: Span;
  /** The label and the value. */
  whole: Span;
}

const LIST_MARKER =
  /^(?:[•◦▪☐☑✓]|#{1,6}(?= )|\d{1,2}[.)](?= )|-(?= [^:]{1,30}:))/;
const SEGMENT_SEPARATOR = /[|·•]| >> /;
/** A colon that is not part of a time or URL, or an equals sign. */
const LABEL_END = /(?<!\d):(?!\/\/)|=/;
const LEADING_LABEL =
  /^(?<value>[^\d:]{2,40}?)(?: ?[-–—]+>? | [>▸►→»] | ?[._]{3,}|\? )/d;
const VALUE_PADDING = /^[\s:_.=]+/;

function createSegment(
  kind: LabelKind | null,
  whole: Span,
  valueOffset: number,
): Segment {
  const value = removePrefix(sliceSpan(whole, valueOffset), VALUE_PADDING);
  const end = kind ? value.text.search(/[\s,;_/]{0,80}$/) : undefined;
  return { kind, whole, value: sliceSpan(value, 0, end) };
}

/** Finds the longest known label that ends at `end` and starts at or after `minStart`. */
function findLabelBefore(text: string, minStart: number, end: number) {
  for (
    let start = Math.max(minStart, end - MAX_LABEL_LENGTH);
    start < end;
    start++
  ) {
    const isWordStart =
      text[start] !== ' ' && (start === 0 || /[\s,;([]/.test(text[start - 1]!));
    const kind = isWordStart ? classifyLabel(text.slice(start, end)) : null;
    if (kind) {
      return { kind, start, end };
    }
  }
  return null;
}

function parseSegments(part: Span): Segment[] {
  const labels: { kind: LabelKind; start: number; end: number }[] = [];
  let minStart = 0;
  for (const { span } of findMatches(part, LABEL_END)) {
    const end = span.start - part.start;
    const label = findLabelBefore(part.text, minStart, end);
    // In "Living room: ...", the first words belong to the label, which makes it an unknown one.
    const isPartial =
      label &&
      minStart === 0 &&
      /^(?:[a-z'’/]+ ){1,3}$/i.test(part.text.slice(0, label.start));
    if (
      label &&
      (!isPartial || ['dueDate', 'reporter', 'other'].includes(label.kind))
    ) {
      labels.push(label);
    }
    minStart = end + 1;
  }

  const leadingText = sliceSpan(part, 0, labels[0]?.start);
  const leadingLabel = LEADING_LABEL.exec(leadingText.text);
  const leadingKind =
    leadingLabel && classifyLabel(leadingLabel.groups!.value!);
  return [
    createSegment(
      leadingKind,
      leadingText,
      leadingKind ? leadingLabel[0].length : 0,
    ),
    ...labels.map(({ kind, start, end }, index) =>
      createSegment(
        kind,
        sliceSpan(part, start, labels[index + 1]?.start),
        end + 1 - start,
      ),
    ),
  ].filter(segment => segment.whole.text !== '');
}

/** Splits a line into its labelled values and unlabelled text. A label alone has an empty value. */
export function parseLine(line: Span): Segment[] {
  const content = removePrefix(line, LIST_MARKER);
  const kind = /[:=|–—-] ?\S|\w{5}\.$/.test(content.text.replace(/\b-\b/g, ''))
    ? null
    : classifyLabel(content.text);
  return kind
    ? [createSegment(kind, content, content.text.length)]
    : splitSpan(content, SEGMENT_SEPARATOR).flatMap(parseSegments);
}
