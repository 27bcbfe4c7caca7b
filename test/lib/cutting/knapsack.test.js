import { createItem, solveKnapsack } from '../../../lib/cutting/knapsack';

function buildType(value, remainingCount = 1) {
  return { value, remainingCount };
}

/** Returns an item with one piece for each of types. */
function buildItem(sizeMm, ...types) {
  const pieces = types.map((type) => ({ type }));
  return createItem({ widthMm: 100 }, pieces, sizeMm);
}

test('omits the densest item when two others are worth more together', () => {
  const items = [
    buildItem(600, buildType(7000)),
    buildItem(500, buildType(5500)),
    buildItem(500, buildType(5000)),
  ];

  expect(solveKnapsack(items, 1000)).toEqual([items[1], items[2]]);
});

test('repeats an item up to the remainingCount of its type', () => {
  const item = buildItem(100, buildType(100, 3));

  expect(solveKnapsack([item], 1000)).toEqual([item, item, item]);
});

test('repeats an item of two types only while both have copies', () => {
  const item = buildItem(100, buildType(100, 5), buildType(100, 2));

  expect(solveKnapsack([item], 1000)).toEqual([item, item]);
});

test('fills capacityMm however many repeats that takes', () => {
  expect(solveKnapsack([buildItem(1, buildType(100, 20000))], 10000)).toHaveLength(10000);
});

test('shares remainingCount between the items of one type', () => {
  const type = buildType(900);
  const items = [buildItem(300, type), buildItem(500, type)];

  expect(solveKnapsack(items, 1000)).toEqual([items[0]]);
});

test('restores remainingCount', () => {
  const types = [buildType(100, 3), buildType(100, 2)];

  solveKnapsack([buildItem(100, ...types)], 1000);

  expect(types).toMatchObject([{ remainingCount: 3 }, { remainingCount: 2 }]);
});
