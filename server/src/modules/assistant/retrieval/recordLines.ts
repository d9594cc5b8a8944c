import type { RecordLink } from '@siteroll/core/contracts/recordLink';
import type { SiteContext } from '../../../http/routeHandler';
import type { TextRange } from '../../../services/secrets/textRange';
import { iterateExcerpts, type ContextEntry } from './contextEntries';
import type { Excerpt } from './excerpt';

/** A section is full when it has fewer bytes left than this. */
const MIN_LINE_BYTES = 120;

/** What one line of the prompt shows of a record. */
export interface Selection {
  entry: ContextEntry;
  /** The position of the line in its section, from 0. */
  rank: number;
  /** The selected passages of a long entry. */
  ranges: TextRange[];
}

interface Line extends Selection {
  number: number;
  text: string;
}

/** The numbered lines of a prompt. A record has one line, to which each of its excerpts is added. */
export class RecordLines {
  private readonly linesByEntryId = new Map<number, Line>();
  private byteCount = 0;

  constructor(
    private readonly context: SiteContext,
    private readonly describeSelection: (selection: Selection) => string,
  ) {}

  /** `maxByteCount` includes the earlier sections. An excerpt that does not fit is skipped, because a later one may. */
  async fillSection(
    excerpts: Excerpt[],
    maxByteCount: number,
  ): Promise<string[]> {
    const lines = this.linesByEntryId;
    const earlierLineCount = lines.size;
    const newExcerpts = excerpts.filter(({ entryId }) => !lines.has(entryId));
    for await (const { entry, range } of iterateExcerpts(
      this.context,
      newExcerpts,
    )) {
      const line = lines.get(entry.id) ?? {
        entry,
        rank: lines.size - earlierLineCount,
        ranges: [],
        number: lines.size + 1,
        text: '',
      };
      const ranges = range ? [...line.ranges, range] : line.ranges;
      const text = `[${line.number}] ${this.describeSelection({ ...line, ranges })}`;
      const addedBytes = Buffer.byteLength(text) - Buffer.byteLength(line.text);
      if (this.byteCount + addedBytes <= maxByteCount) {
        this.byteCount += addedBytes;
        lines.set(entry.id, { ...line, ranges, text });
      }
      if (maxByteCount - this.byteCount < MIN_LINE_BYTES) {
        break;
      }
    }
    return [...lines.values()].slice(earlierLineCount).map(line => line.text);
  }

  /** The record at index `n` has the number `n + 1`. */
  listSources(): RecordLink[] {
    return [...this.linesByEntryId.values()].map(({ entry }) => ({
      type: entry.recordType,
      id: entry.recordId,
    }));
  }
}
