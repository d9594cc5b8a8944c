import type { Clock } from '../../server/src/services/clock';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `time`. */
  setTime(time: Date | string): void;
  resetTime(): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    getTime: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}
