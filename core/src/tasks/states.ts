/** In the order of the board's columns. Every state except `complete` is unfinished. */
export const taskStates = [
  'request',
  'open',
  'in_progress',
  'on_hold',
  'complete',
] as const;

export type TaskState = (typeof taskStates)[number];
