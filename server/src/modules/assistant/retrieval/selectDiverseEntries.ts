const MAX_CANDIDATE_COUNT = 1_000;
const MAX_ENTRY_COUNT = 300;
/** Five selected entries halve the score of a signal that they share. */
const REPETITION_PENALTY = 0.2;

/** One reason for which entries match a question, such as a term or their type. */
export interface Signal {
  key: string;
  score: number;
}

interface Candidate {
  signals: Signal[];
  entryIds: number[];
}

/** Takes the best entry repeatedly. Each one lowers the score of its signals, so routine records leave room for others. */
export function selectDiverseEntries(candidates: Candidate[]): number[] {
  const selectedIds: number[] = [];
  const useCounts = new Map<string, number>();
  const calculateScore = ({ signals }: Candidate) =>
    signals.reduce(
      (sum, { key, score }) =>
        sum + score / (1 + REPETITION_PENALTY * (useCounts.get(key) ?? 0)),
      0,
    );
  const queues = candidates
    .toSorted((first, second) => calculateScore(second) - calculateScore(first))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ signals, entryIds }) => ({ signals, entryIds: [...entryIds] }));

  while (selectedIds.length < MAX_ENTRY_COUNT) {
    const openQueues = queues.filter(queue => queue.entryIds.length > 0);
    const scores = openQueues.map(calculateScore);
    const bestQueue = openQueues[scores.indexOf(Math.max(...scores))];
    if (!bestQueue) {
      break;
    }
    selectedIds.push(...bestQueue.entryIds.splice(0, 1));
    for (const { key } of bestQueue.signals) {
      useCounts.set(key, (useCounts.get(key) ?? 0) + 1);
    }
  }
  return selectedIds;
}
