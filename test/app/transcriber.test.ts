import fc from 'fast-check';
import {
  createVoiceSessions,
  FINAL_RESULT_TIMEOUT_MS,
} from '../../src/device/phone/voiceSessions';
import {
  emptyRecording,
  finalizeUtterance,
  recoverRecording,
} from '../../src/services/walkthroughs/recording';
import {
  createTranscriber,
  IDLE_TIMEOUT_MS,
} from '../../src/services/walkthroughs/transcriber';

/** Emits events in the order of the native modules of @react-native-voice/voice. A word spoken between sessions is lost. */
function createFakeVoice(platform) {
  let sessionWords = null;
  const voice = {
    sessionCount: 0,
    isListening: () => sessionWords !== null,
    async start() {
      voice.sessionCount += 1;
      sessionWords = [];
    },
    async stop() {},
    async destroy() {
      sessionWords = null;
    },
    speakWord(word) {
      if (sessionWords) {
        sessionWords.push(word);
        const eventName =
          platform === 'ios' ? 'onSpeechResults' : 'onSpeechPartialResults';
        voice[eventName]({ value: [sessionWords.join(' ')] });
      }
    },
    emitFinalResult() {
      const result = { value: [sessionWords.join(' ')] };
      voice.onSpeechResults(result);
      voice.onSpeechEnd?.();
    },
    emitError: message => voice.onSpeechError({ error: { message } }),
  };
  return voice;
}

function startTranscriber(platform = 'android') {
  const voice = createFakeVoice(platform);
  const failures = [];
  let recording = emptyRecording;
  const transcriber = createTranscriber(
    createVoiceSessions(voice, platform, 'en-US'),
    {
      onUtteranceChange: utterance => (recording = { ...recording, utterance }),
      onUtteranceEnd: () => (recording = finalizeUtterance(recording)),
      onFailure: errorCode => failures.push(errorCode),
    },
  );
  transcriber.startListening();
  return { voice, transcriber, failures, getText: () => recording.text };
}

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['android', '6/No speech input', '5/Client side error'],
  ['ios', '1110/No speech detected', '1107/Connection interrupted'],
])(
  'transcribes ten minutes on %s with no word lost or repeated',
  async (platform, silenceError, timeLimitError) => {
    const { voice, failures, getText } = startTranscriber(platform);
    const spokenWords = [];
    const endTime = Date.now() + 10 * 60_000;
    // One word a second, so 60 words reach the time limit and 0 words are a silence.
    const wordCounts = fc.sample(fc.constantFrom(0, 0, 1, 7, 20, 60), {
      seed: 1,
      numRuns: 200,
    });
    // A small vocabulary repeats words across session boundaries.
    const words = fc.sample(fc.constantFrom('wall', 'door', 'leak'), {
      seed: 1,
      numRuns: 700,
    });

    while (Date.now() < endTime) {
      const wordCount = wordCounts.pop();
      for (const word of words.splice(0, wordCount)) {
        spokenWords.push(word);
        voice.speakWord(word);
        await advanceTime(1000);
      }
      if (wordCount === 0) {
        await advanceTime(5000);
        voice.emitError(silenceError);
      } else if (wordCount === 60) {
        voice.emitError(timeLimitError);
      } else {
        voice.emitFinalResult();
      }
      await advanceTime(0);
    }

    expect(voice.sessionCount).toBeGreaterThan(20);
    expect(getText().toLowerCase().match(/\w+/g)).toEqual(spokenWords);
    expect(failures).toEqual([]);
  },
);

it('keeps a final result that arrives after the stop request', async () => {
  const { voice, transcriber, getText } = startTranscriber();
  voice.speakWord('the');
  const stopped = transcriber.stopListening();
  voice.onSpeechResults({ value: ['the tap'] });
  await stopped;
  expect(getText()).toBe('The tap.');
  expect(voice.isListening()).toBe(false);
});

it('keeps the partial result when no final result arrives', async () => {
  const { voice, transcriber, getText } = startTranscriber();
  voice.speakWord('tap');
  void transcriber.stopListening();
  await advanceTime(FINAL_RESULT_TIMEOUT_MS);
  expect(getText()).toBe('Tap.');
});

it('waits for a stopping session before it resumes', async () => {
  const { voice, transcriber } = startTranscriber();
  void transcriber.stopListening();
  transcriber.startListening();
  expect(voice.sessionCount).toBe(1);
  await advanceTime(FINAL_RESULT_TIMEOUT_MS);
  expect(voice.sessionCount).toBe(2);
});

it('replaces a session that emits no events', async () => {
  const { voice } = startTranscriber('ios');
  await advanceTime(IDLE_TIMEOUT_MS + FINAL_RESULT_TIMEOUT_MS);
  expect(voice.sessionCount).toBe(2);
});

it('retries after a transient error', async () => {
  const { voice } = startTranscriber();
  voice.emitError('8/RecognitionService busy');
  await advanceTime(1000);
  expect(voice.isListening()).toBe(true);
});

it('cancels a scheduled retry when it is stopped', async () => {
  const { voice, transcriber } = startTranscriber();
  voice.emitError('8/RecognitionService busy');
  await advanceTime(0);
  await transcriber.stopListening();
  await advanceTime(10_000);
  expect(voice.sessionCount).toBe(1);
});

it.each([
  ['2/Network error', 'network', 5],
  ['7/No match', 'failed', 5],
  ['9/Insufficient permissions', 'permission', 1],
])(
  'reports immediate "%s" errors as %s after %i sessions',
  async (message, errorCode, sessionCount) => {
    const { voice, failures } = startTranscriber();
    for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 100) {
      if (voice.isListening()) {
        voice.emitError(message);
      }
      await advanceTime(100);
    }
    expect(failures).toEqual([errorCode]);
    expect(voice.sessionCount).toBe(sessionCount);
  },
);

describe('recoverRecording', () => {
  const recording = { ...emptyRecording, text: 'Looks fine.' };
  const segments = [{ text: 'Looks fine.' }, { text: '' }];

  it('keeps an interrupted utterance', () => {
    expect(
      recoverRecording({ ...recording, utterance: 'now the' }, []).text,
    ).toBe('Looks fine. Now the.');
  });

  it('drops text that an interrupted commit saved', () => {
    expect(
      recoverRecording({ ...recording, isCommitting: true }, segments).text,
    ).toBe('');
  });

  it('keeps text that an interrupted commit did not save', () => {
    expect(
      recoverRecording({ ...recording, isCommitting: true }, []).text,
    ).toBe('Looks fine.');
  });

  it('keeps text that the user said twice', () => {
    expect(recoverRecording(recording, segments).text).toBe('Looks fine.');
  });
});
