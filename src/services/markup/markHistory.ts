import type { Mark } from './marks';

export interface MarkHistory {
  /** In drawing order. */
  marks: Mark[];
  undoStack: Mark[][];
  redoStack: Mark[][];
}

export type HistoryAction =
  { type: 'upsert' | 'remove'; mark: Mark } | { type: 'undo' | 'redo' };

export const emptyHistory: MarkHistory = {
  marks: [],
  undoStack: [],
  redoStack: [],
};

function commitMarks(history: MarkHistory, marks: Mark[]): MarkHistory {
  return {
    marks,
    undoStack: [history.marks, ...history.undoStack],
    redoStack: [],
  };
}

function omitMark(marks: Mark[], { id }: Mark): Mark[] {
  return marks.filter(mark => mark.id !== id);
}

export function reduceHistory(
  history: MarkHistory,
  action: HistoryAction,
): MarkHistory {
  switch (action.type) {
    case 'upsert':
      return commitMarks(history, [
        ...omitMark(history.marks, action.mark),
        action.mark,
      ]);
    case 'remove':
      return commitMarks(history, omitMark(history.marks, action.mark));
    case 'undo': {
      const [marks, ...undoStack] = history.undoStack;
      const redoStack = [history.marks, ...history.redoStack];
      return marks ? { marks, undoStack, redoStack } : history;
    }
    case 'redo': {
      const [marks, ...redoStack] = history.redoStack;
      const undoStack = [history.marks, ...history.undoStack];
      return marks ? { marks, undoStack, redoStack } : history;
    }
  }
}
