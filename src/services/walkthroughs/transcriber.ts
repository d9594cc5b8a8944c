import type {
  SpeechErrorCode,
  SpeechRecognizer,
} from '../../device/speechRecognizer';

/** The delays after consecutive failed sessions. One more failure stops transcription. */
const RETRY_DELAYS_MS = [100, 400, 1000, 2000];
/** A session that ends sooner with no words did not listen, whatever its error code. */
const MIN_SESSION_MS = 300;
/** iOS emits no event when a call takes the microphone, so an idle session is replaced. */
export const IDLE_TIMEOUT_MS = 60_000;

export interface TranscriberListener {
  /** The current utterance so far. Each call replaces the previous text. */
  onUtteranceChange(text: string): void;
  /** The latest text of the current utterance is final. */
  onUtteranceEnd(): void;
  /** Transcription has stopped until the next `startListening`. */
  onFailure(errorCode: SpeechErrorCode): void;
}

/** Continuous transcription from a recognizer whose sessions end after each silence or minute. */
export function createTranscriber(
  recognizer: Pick<SpeechRecognizer, 'startSession' | 'stopSession'>,
  listener: TranscriberListener,
) {
  let isListening = false;
  let hasOpenSession = false;
  let failureCount = 0;
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function replaceTimer(callback: () => void, delayMs: number) {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  }

  function resetIdleTimer() {
    replaceTimer(() => recognizer.stopSession(), IDLE_TIMEOUT_MS);
  }

  function handleFailedSession(errorCode: SpeechErrorCode) {
    const isTransient = errorCode === 'network' || errorCode === 'failed';
    const delayMs = isTransient ? RETRY_DELAYS_MS[failureCount] : undefined;
    failureCount += 1;
    if (delayMs === undefined) {
      isListening = false;
      listener.onFailure(errorCode);
    } else {
      replaceTimer(openSession, delayMs);
    }
  }

  function openSession() {
    const startedAtMs = Date.now();
    let hasWords = false;
    hasOpenSession = true;
    resetIdleTimer();
    void recognizer.startSession({
      onTranscript(text) {
        hasWords = true;
        resetIdleTimer();
        listener.onUtteranceChange(text);
      },

      onEnd(errorCode) {
        hasOpenSession = false;
        clearTimeout(timerId);
        if (hasWords) {
          listener.onUtteranceEnd();
        }
        if (!isListening) {
          return;
        }
        const wasSilent =
          errorCode === null && Date.now() - startedAtMs >= MIN_SESSION_MS;
        // iOS can report its time limit as an error, so a session with words never counts as failed.
        if (hasWords || wasSilent) {
          failureCount = 0;
          openSession();
        } else {
          handleFailedSession(errorCode ?? 'failed');
        }
      },
    });
  }

  return {
    /** A session that is still stopping is replaced when it ends. */
    startListening(): void {
      isListening = true;
      failureCount = 0;
      if (!hasOpenSession) {
        openSession();
      }
    },

    /** Resolves after the final words have reached the listener. */
    async stopListening(): Promise<void> {
      isListening = false;
      clearTimeout(timerId);
      await recognizer.stopSession();
    },
  };
}
