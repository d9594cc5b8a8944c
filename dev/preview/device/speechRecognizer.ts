/// <reference types="dom-speech-recognition" />
import type {
  SpeechErrorCode,
  SpeechRecognizer,
} from '../../../src/device/speechRecognizer';
import { requestMediaPermission } from './mediaPermission';

let activeSession: {
  recognition: SpeechRecognition;
  ended: Promise<void>;
} | null = null;

function getRecognitionClass(): typeof SpeechRecognition | undefined {
  return window.SpeechRecognition ?? window.webkitSpeechRecognition;
}

function getErrorCode(browserError: string): SpeechErrorCode | null {
  switch (browserError) {
    case 'no-speech':
    case 'aborted':
      return null;
    case 'not-allowed':
      return 'permission';
    case 'network':
      return 'network';
    case 'audio-capture':
    case 'service-not-allowed':
    case 'language-not-supported':
      return 'unavailable';
    default:
      return 'failed';
  }
}

export const speechRecognizer: SpeechRecognizer = {
  async requestPermission() {
    return getRecognitionClass()
      ? requestMediaPermission({ audio: true })
      : 'unavailable';
  },

  async startSession(listener) {
    const RecognitionClass = getRecognitionClass();
    if (!RecognitionClass) {
      listener.onEnd('unavailable');
      return;
    }
    let errorCode: SpeechErrorCode | null = null;
    const recognition = new RecognitionClass();
    recognition.continuous = true;
    recognition.interimResults = true;
    recognition.lang = navigator.language;
    recognition.onresult = ({ results }) => {
      const phrases = Array.from(results, result =>
        result[0]?.transcript.trim(),
      );
      listener.onTranscript(phrases.join(' '));
    };
    recognition.onerror = ({ error }) => {
      errorCode = getErrorCode(error);
    };
    const ended = new Promise<void>(resolve => {
      recognition.onend = () => {
        activeSession = null;
        listener.onEnd(errorCode);
        resolve();
      };
    });
    activeSession = { recognition, ended };
    recognition.start();
  },

  async stopSession() {
    if (activeSession) {
      const { recognition, ended } = activeSession;
      recognition.stop();
      await ended;
    }
  },
};
