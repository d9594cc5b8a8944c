import {
  planPhotoRedaction,
  STALL_TIMEOUT_MS,
} from '../../src/services/redaction/planPhotoRedaction';

const image = { width: 32, height: 32, data: new Uint8Array(32 * 32 * 4) };
const inconclusivePlan = { isConclusive: false, quads: [] };

function planWithLoader(loadOcrModels, signal = new AbortController().signal) {
  const device = {
    imageCodec: { decodeImage: async () => image },
    loadOcrModels,
  };
  return planPhotoRedaction(
    device,
    { area: 'temporary', path: 'photo.jpg' },
    { signal, onProgress() {} },
  );
}

const loadForever = () => new Promise(() => {});

afterEach(() => jest.useRealTimers());

test('is inconclusive when the models fail to load', async () => {
  const plan = await planWithLoader(() =>
    Promise.reject(new Error('out of memory')),
  );
  expect(plan).toMatchObject(inconclusivePlan);
});

test('is inconclusive when recognition stalls', async () => {
  jest.useFakeTimers();
  const plan = planWithLoader(loadForever);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  await expect(plan).resolves.toMatchObject(inconclusivePlan);
});

test('is inconclusive as soon as it is aborted', async () => {
  const controller = new AbortController();
  const plan = planWithLoader(loadForever, controller.signal);
  controller.abort();
  await expect(plan).resolves.toMatchObject(inconclusivePlan);
});
