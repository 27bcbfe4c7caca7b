import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { layoutSheets } from '../../../lib/cutting/layoutSheets';
import { createScheduler } from '../../../lib/cutting/scheduler';
import { buildJobPart, buildLayoutJob } from '../../support/layoutJobFixtures';

// No two of the square parts share a sheet, so the area lower bound is out of reach and every task
// runs to its end.
const JOB = buildLayoutJob([
  buildJobPart(1400, 1400, { qty: 10 }),
  ...times(20, (index) => buildJobPart(400 + 23 * index, 300 + 7 * index, { qty: 2 })),
]);

/** Makes each call of performance.now() return stepMs more than the previous one. */
function mockClock(stepMs) {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += stepMs));
}

function* yieldSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) yield 1;
}

afterEach(() => jest.restoreAllMocks());

test('yields control once for each 8 ms of work', async () => {
  mockClock(1);
  const yieldControl = jest.fn();

  await createScheduler({ yieldControl }).runTask(yieldSteps(44), {
    totalWork: 44,
    endProgress: 1,
  });

  expect(yieldControl).toHaveBeenCalledTimes(5);
});

test('yields control during first-fit decreasing', async () => {
  mockClock(1);
  const onProgress = jest.fn();
  const yieldedValues = [];
  const yieldControl = () => yieldedValues.push(onProgress.mock.lastCall[0]);

  await layoutSheets(buildLayoutJob([buildJobPart(100, 100, { qty: 80 })]), {
    yieldControl,
    onProgress,
  });

  // First-fit decreasing takes one step for each part, and ends at a progress of 0.1.
  expect(yieldedValues.filter((progress) => progress < 0.1)).toHaveLength(10);
});

test('returns the same layout however often it yields', async () => {
  mockClock(0);
  const expectedLayout = await layoutSheets(JOB);
  mockClock(10);

  expect(await layoutSheets(JOB)).toEqual(expectedLayout);
});

test('keeps interleaved layouts independent', async () => {
  mockClock(1);
  const expectedLayout = await layoutSheets(JOB);

  expect(await Promise.all([layoutSheets(JOB), layoutSheets(JOB)])).toEqual([
    expectedLayout,
    expectedLayout,
  ]);
});

test('reports progress that rises from near 0 to 1', async () => {
  mockClock(1);
  const values = [];

  await layoutSheets(JOB, { onProgress: (progress) => values.push(progress) });

  expect(values).toEqual(sortBy(values));
  expect(values[0]).toBeCloseTo(0, 1);
  expect(values.at(-1)).toBe(1);
});

test('rejects when the signal is already aborted', async () => {
  await expect(layoutSheets(JOB, { signal: { aborted: true } })).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test.each([
  ['first-fit decreasing', 0.05],
  ['value correction', 0.4],
  ['ruin and recreate', 0.8],
])('stops at the next yield when aborted during %s', async (_, abortProgress) => {
  mockClock(1);
  const signal = { aborted: false };
  const valuesFromAbort = [];
  function abortAtProgress(progress) {
    if (progress < abortProgress) return;
    signal.aborted = true;
    valuesFromAbort.push(progress);
  }

  await expect(layoutSheets(JOB, { signal, onProgress: abortAtProgress })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(valuesFromAbort).toHaveLength(1);
});
