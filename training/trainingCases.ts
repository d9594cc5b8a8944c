import type { OcrLine } from '@siteroll/core/ocr/types';
import { taskCategories } from '@siteroll/core/tasks/categories';
import { readFileSync } from 'node:fs';
import type { ExpectedDraft } from '../bench/reading/drafts';
import { TicketFeatures } from '../server/src/modules/drafts/extraction/ranking/ticketFeatures';
import { parseTicket } from '../server/src/modules/drafts/extraction/ticket/parseTicket';
import { transcribePhoto } from '../server/src/modules/drafts/extraction/transcript/transcribePhoto';
import { transcribeText } from '../server/src/modules/drafts/extraction/transcript/transcribeText';

/** `title` is the part of the text that makes the best title. */
export type Expectation = ExpectedDraft & { title?: string };

type StoredLine = Pick<OcrLine, 'text' | 'confidence' | 'quad'>;
type StoredCase = { expect: Expectation } & (
  { text: string } | { lines: StoredLine[] }
);

export interface TrainingCase {
  features: TicketFeatures;
  expect: Expectation;
}

function readLines(fileName: string): string[] {
  return readFileSync(`training/data/${fileName}`, 'utf8').trim().split('\n');
}

function readFixtures(directory: string): StoredCase[] {
  return JSON.parse(
    readFileSync(`test/fixtures/reading/${directory}/cases.json`, 'utf8'),
  );
}

function transcribeLines(lines: StoredLine[]) {
  return transcribePhoto({
    width: 0,
    height: 0,
    lines: lines.map(line => ({
      ...line,
      characterCenters: [],
      characterConfidences: [],
    })),
  });
}

export function loadTrainingCases(): TrainingCase[] {
  return [
    ...['tickets.jsonl', 'photos.jsonl', 'scenes.jsonl']
      .flatMap(readLines)
      .map((line): StoredCase => JSON.parse(line)),
    ...['tickets-varied', 'tickets-prose'].flatMap(readFixtures),
  ].map(stored => {
    const transcript =
      'text' in stored
        ? transcribeText(stored.text)
        : transcribeLines(stored.lines);
    return {
      features: new TicketFeatures(parseTicket(transcript)),
      expect: stored.expect,
    };
  });
}

/** Single sentences that state a request. */
export function loadRequests() {
  return taskCategories.flatMap(category =>
    readLines(`requests/${category}.txt`).map(text => ({ text, category })),
  );
}

/** Single sentences that occur in tickets but state no request. */
export function loadNonRequests(): string[] {
  return readLines('nonRequests.txt');
}
