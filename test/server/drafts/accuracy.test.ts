import { readFile } from 'node:fs/promises';
import { draftsKind } from '../../../bench/reading/drafts';
import { summarizeScores } from '../../../bench/reading/scoring';
import { createOcrPool } from '../../../server/src/services/ocr/ocrPool';

const TIMEOUT_MS = 480_000;

const textRecognizer = createOcrPool();

afterAll(() => textRecognizer.close());

async function scoreCase(directory, { file, text, today, expect: expected }) {
  const source = file
    ? { bytes: await readFile(`${directory}/${file}`) }
    : { text };
  const draft = await draftsKind.processCase(
    { ...source, today },
    textRecognizer,
  );
  return draftsKind.scoreCase(draft, expected);
}

test.each(['tickets-holdout', 'tickets-trade-holdout', 'work-orders'])(
  '%s, which is not training data, is at least 90%% right and at most 2%% wrong',
  async name => {
    const directory = `test/fixtures/reading/${name}`;
    const cases = JSON.parse(await readFile(`${directory}/cases.json`, 'utf8'));
    const scores = await Promise.all(
      cases.map(item => scoreCase(directory, item)),
    );
    const { all } = summarizeScores(scores.flat());
    expect(all['% right']).toBeGreaterThanOrEqual(90);
    expect(all['% wrong']).toBeLessThanOrEqual(2);
  },
  TIMEOUT_MS,
);
