import {
  createVoiceSessions,
  FINAL_RESULT_TIMEOUT_MS,
} from '../../../src/device/phone/voiceSessions';

async function startSession(platform, voiceOverrides = {}) {
  const events = [];
  const voice = {
    start: async () => {},
    stop: async () => {},
    destroy: async () => events.push('destroy'),
    ...voiceOverrides,
  };
  const sessions = createVoiceSessions(voice, platform, 'en-US');
  await sessions.startSession({
    onTranscript: text => events.push({ text }),
    onEnd: errorCode => events.push({ errorCode }),
  });

  async function getEvents() {
    await jest.advanceTimersByTimeAsync(0);
    return events;
  }
  return { voice, sessions, getEvents };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('ends an Android session with its final result', async () => {
  const { voice, getEvents } = await startSession('android');
  voice.onSpeechPartialResults({ value: ['the tap'] });
  voice.onSpeechResults({ value: ['the tap leaks'] });
  expect(await getEvents()).toEqual([
    { text: 'the tap' },
    { text: 'the tap leaks' },
    'destroy',
    { errorCode: null },
  ]);
});

it('does not replace the transcript with an empty result', async () => {
  const { voice, getEvents } = await startSession('android');
  voice.onSpeechPartialResults({ value: ['the tap'] });
  voice.onSpeechPartialResults({ value: [''] });
  expect(await getEvents()).toEqual([{ text: 'the tap' }]);
});

it('keeps an iOS session open after a result', async () => {
  const { voice, getEvents } = await startSession('ios');
  voice.onSpeechResults({ value: ['the tap'] });
  expect(await getEvents()).toEqual([{ text: 'the tap' }]);
});

it('ends once when an error follows the end', async () => {
  const { voice, getEvents } = await startSession('ios');
  voice.onSpeechEnd();
  voice.onSpeechError({ error: { message: '1101/Failed' } });
  expect(await getEvents()).toEqual(['destroy', { errorCode: null }]);
});

it.each([
  ['android', '7/No match', null],
  ['android', '2/Network error', 'network'],
  ['android', '9/Insufficient permissions', 'permission'],
  ['ios', '1110/No speech detected', null],
  ['ios', 'Session activation failed', 'failed'],
])('maps the %s error "%s" to %s', async (platform, message, errorCode) => {
  const { voice, getEvents } = await startSession(platform);
  voice.onSpeechError({ error: { message } });
  expect(await getEvents()).toEqual(['destroy', { errorCode }]);
});

it('reports a failure to start through onEnd', async () => {
  const { getEvents } = await startSession('android', {
    start: () => Promise.reject(new Error('No service')),
  });
  expect(await getEvents()).toEqual(['destroy', { errorCode: 'failed' }]);
});

it('does not report the error that stopping causes', async () => {
  const { voice, sessions, getEvents } = await startSession('android');
  const stopped = sessions.stopSession();
  voice.onSpeechError({ error: { message: '5/Client side error' } });
  await stopped;
  expect(await getEvents()).toEqual(['destroy', { errorCode: null }]);
});

it('stops after a timeout when no final result arrives', async () => {
  const { sessions, getEvents } = await startSession('ios');
  const stopped = sessions.stopSession();
  await jest.advanceTimersByTimeAsync(FINAL_RESULT_TIMEOUT_MS);
  await stopped;
  expect(await getEvents()).toEqual(['destroy', { errorCode: null }]);
});
