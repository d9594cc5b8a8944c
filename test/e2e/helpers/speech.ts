import type { Page } from '@playwright/test';

function defineFakeRecognition(isMicrophoneAllowed: boolean) {
  window.SpeechRecognition = class {
    start() {
      this.results = [];
      window.activeRecognition = this;
    }

    stop() {
      queueMicrotask(() => this.endSession());
    }

    addPhrase(transcript) {
      this.results.push([{ transcript }]);
      this.onresult({ results: this.results });
    }

    endSession(error) {
      window.activeRecognition = null;
      if (error) {
        this.onerror({ error });
      }
      this.onend();
    }
  };

  const { mediaDevices } = navigator;
  if (mediaDevices) {
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async constraints => {
      if (!constraints.audio) {
        return getUserMedia(constraints);
      }
      if (!isMicrophoneAllowed) {
        throw new DOMException('Permission denied', 'NotAllowedError');
      }
      return new MediaStream();
    };
  }
}

/** Replaces the Web Speech API, which needs a hosted service. Call it before or after opening the app. */
export async function installSpeechRecognition(
  page: Page,
  { isMicrophoneAllowed = true } = {},
) {
  await page.addInitScript(defineFakeRecognition, isMicrophoneAllowed);
  await page.evaluate(defineFakeRecognition, isMicrophoneAllowed);
  const waitForSession = () =>
    page.waitForFunction(() => window.activeRecognition);

  return {
    isListening: () => page.evaluate(() => Boolean(window.activeRecognition)),

    /** Waits for a session and appends `phrase` to its transcript. */
    async speakPhrase(phrase: string) {
      const session = await waitForSession();
      await session.evaluate(
        (recognition, text) => recognition.addPhrase(text),
        phrase,
      );
    },

    /** Ends the session as a silence does, or with a Web Speech error such as `network`. */
    async endSession(error?: string) {
      const session = await waitForSession();
      await session.evaluate(
        (recognition, code) => recognition.endSession(code),
        error,
      );
    },
  };
}
