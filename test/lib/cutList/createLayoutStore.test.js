import { createLayoutStore } from '../../../lib/cutList/createLayoutStore';
import { layoutSheets } from '../../../lib/cutting/layoutSheets';

jest.mock('../../../lib/cutting/layoutSheets');

// The unfinished calls of layoutSheets, as { signal, onProgress, resolve, reject }.
let searches;
let store;

beforeEach(() => {
  searches = [];
  layoutSheets.mockImplementation(
    (job, options) =>
      new Promise((resolve, reject) => searches.push({ ...options, resolve, reject })),
  );
  store = createLayoutStore({ yieldControl: () => Promise.resolve() });
});

function createJob(qty) {
  return {
    sheet: { lengthMm: 2750, widthMm: 1840 },
    kerfMm: 3,
    parts: [{ lengthMm: 720, widthMm: 550, qty, grainLocked: false }],
  };
}

function finishSearch(searchIndex, layout = `layout ${searchIndex}`) {
  searches[searchIndex].resolve(layout);
  return new Promise(setImmediate);
}

test('joins a running search for equal jobs', () => {
  store.startLayout([createJob(1)]);
  store.startLayout([createJob(1)]);

  expect(searches).toHaveLength(1);
});

test('searches again only for the job that changed', async () => {
  store.startLayout([createJob(1), createJob(2)]);
  await finishSearch(0);
  await finishSearch(1);

  store.startLayout([createJob(1), createJob(3)]);
  await finishSearch(2);

  expect(store.getState().layouts).toEqual(['layout 0', 'layout 2']);
});

test('aborts the running search when the jobs change', () => {
  store.startLayout([createJob(1)]);
  store.startLayout([createJob(2)]);

  expect(searches.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('ignores a replaced search that finishes last', async () => {
  store.startLayout([createJob(1)]);
  store.startLayout([createJob(2)]);

  await finishSearch(1);
  await finishSearch(0);

  expect(store.getState().layouts).toEqual(['layout 1']);
});

test('drops the finished layouts as soon as other jobs start', async () => {
  store.startLayout([createJob(1)]);
  await finishSearch(0);

  store.startLayout([createJob(2)]);

  expect(store.getState().layouts).toBeUndefined();
});

test('weights progress by the part count of each job', async () => {
  store.startLayout([createJob(6), createJob(4)]);
  await finishSearch(0);

  searches[1].onProgress(0.5);

  expect(store.getState().progress).toBe(0.8);
});

test('restarts a cancelled run', async () => {
  store.startLayout([createJob(1)]);
  store.cancelLayout();

  store.startLayout([createJob(1)]);
  await finishSearch(1);

  expect(store.getState()).toEqual({ jobs: [createJob(1)], progress: 1, layouts: ['layout 1'] });
});

test('aborts the search when the last listener unsubscribes', () => {
  const unsubscribe = store.subscribe(jest.fn());
  store.startLayout([createJob(1)]);

  unsubscribe();

  expect(searches[0].signal.aborted).toBe(true);
});

test('publishes the error of a failed search', async () => {
  const error = new RangeError('kerfMm must be an integer');
  const run = store.startLayout([createJob(1)]);

  searches[0].reject(error);
  await run;

  expect(store.getState().error).toBe(error);
});
