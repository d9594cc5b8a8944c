import type Voice from '@react-native-voice/voice';
import type {
  SpeechErrorEvent,
  SpeechResultsEvent,
} from '@react-native-voice/voice';
import type {
  SpeechErrorCode,
  SpeechListener,
  SpeechRecognizer,
} from '../speechRecognizer';

/** How long `stopSession` waits for the final result, which a recognizer may never send. */
export const FINAL_RESULT_TIMEOUT_MS = 1500;

/** Null marks an ordinary end: silence, no match or a cancellation. */
const errorCodesByNativeCode: Record<string, SpeechErrorCode | null> = {
  // The ERROR_* constants of android.speech.SpeechRecognizer.
  1: 'network',
  2: 'network',
  4: 'network',
  6: null,
  7: null,
  9: 'permission',
  12: 'unavailable',
  13: 'unavailable',
  // The NSError codes of an iOS recognition task.
  201: 'unavailable',
  203: null,
  216: null,
  301: null,
  1110: null,
  1700: 'permission',
};

function getErrorCode({ error }: SpeechErrorEvent): SpeechErrorCode | null {
  // Both platforms format the message as "<native code>/<description>".
  const nativeCode = error?.message?.split('/')[0] ?? '';
  const errorCode = errorCodesByNativeCode[nativeCode];
  return errorCode === undefined ? 'failed' : errorCode;
}

type EndSession = (errorCode: SpeechErrorCode | null) => void;

interface Session {
  endSession: EndSession;
  ended: Promise<void>;
  isStopping: boolean;
}

/** Converts the events of `voice`, whose order differs by platform, to sessions that end exactly once. */
export function createVoiceSessions(
  voice: typeof Voice,
  platform: string,
  languageTag: string,
): Omit<SpeechRecognizer, 'requestPermission'> {
  let activeSession: Session | null = null;

  function assignHandlers(listener: SpeechListener, endSession: EndSession) {
    function reportTranscript({ value }: SpeechResultsEvent) {
      // Android sends empty results, which must not erase the words so far.
      if (value?.[0]) {
        listener.onTranscript(value[0]);
      }
    }

    voice.onSpeechError = event => endSession(getErrorCode(event));
    if (platform === 'ios') {
      voice.onSpeechResults = reportTranscript;
      voice.onSpeechEnd = () => endSession(null);
    } else {
      // Android's `onSpeechEnd` comes before the final result, so it cannot end the session.
      voice.onSpeechPartialResults = reportTranscript;
      voice.onSpeechResults = event => {
        reportTranscript(event);
        endSession(null);
      };
    }
  }

  return {
    async startSession(listener) {
      let endSession!: EndSession;
      const outcome = new Promise<SpeechErrorCode | null>(resolve => {
        endSession = resolve;
      });
      const ended = outcome.then(async errorCode => {
        // `destroy` also detaches the handlers. The session is over even if it fails.
        await Promise.allSettled([voice.destroy()]);
        // Android reports an error when it is stopped before any speech.
        const wasStopped = activeSession?.isStopping;
        activeSession = null;
        listener.onEnd(wasStopped ? null : errorCode);
      });
      activeSession = { endSession, ended, isStopping: false };
      assignHandlers(listener, endSession);
      await voice.start(languageTag).catch(() => endSession('failed'));
    },

    async stopSession() {
      if (!activeSession) {
        return;
      }
      activeSession.isStopping = true;
      const { endSession, ended } = activeSession;
      const timerId = setTimeout(
        () => endSession(null),
        FINAL_RESULT_TIMEOUT_MS,
      );
      await voice.stop().catch(() => endSession(null));
      await ended;
      clearTimeout(timerId);
    },
  };
}
