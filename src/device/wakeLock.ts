export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Locks are not reference-counted. */
  acquireLock(): () => void;
}
