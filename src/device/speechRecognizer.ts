import type { PermissionStatus } from './permission';

export type SpeechErrorCode =
  'permission' | 'network' | 'unavailable' | 'failed';

export interface SpeechListener {
  /** The whole transcript of this session so far. Each call replaces the previous text. */
  onTranscript(text: string): void;
  /**
   * Called exactly once, and nothing follows it. `errorCode` is null after `stopSession`,
   * a silence or the platform's time limit of about a minute.
   */
  onEnd(errorCode: SpeechErrorCode | null): void;
}

/** One session at a time. The caller starts another when a session ends by itself. */
export interface SpeechRecognizer {
  /** Requests the microphone and speech recognition permissions. */
  requestPermission(): Promise<PermissionStatus | 'unavailable'>;
  /** Uses the language of the device. Never rejects: a failure to start reaches `onEnd`. */
  startSession(listener: SpeechListener): Promise<void>;
  /** Resolves after the last `onTranscript` and `onEnd`, or at once when no session is running. */
  stopSession(): Promise<void>;
}
