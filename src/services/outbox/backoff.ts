const INITIAL_DELAY_MS = 250;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. `onElapsed` is called when a delay ends. */
export function createBackoff(onElapsed: () => void) {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelTimer(): void {
    if (timer !== undefined) {
      clearTimeout(timer);
      timer = undefined;
    }
  }

  return {
    isWaiting: () => timer !== undefined,
    /** Concurrent failures count as one. */
    recordFailure(): void {
      if (timer === undefined) {
        const delayMs = Math.min(
          INITIAL_DELAY_MS * 2 ** failureCount,
          MAX_DELAY_MS,
        );
        failureCount += 1;
        timer = setTimeout(() => {
          cancelTimer();
          onElapsed();
        }, delayMs);
      }
    },
    resetDelay(): void {
      failureCount = 0;
      cancelTimer();
    },
  };
}

export type Backoff = ReturnType<typeof createBackoff>;
