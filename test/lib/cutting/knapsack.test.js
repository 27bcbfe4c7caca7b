import { solveKnapsack } from '../../../lib/cutting/knapsack';

function buildItem(sizeMm, value, type = { remainingCount: 1 }) {
  return { sizeMm, value, valuePerMm: value / sizeMm, type, count: 1 };
}

test('omits the densest item when two others are worth more together', () => {
  const items = [buildItem(600, 700), buildItem(500, 550), buildItem(500, 500)];

  expect(solveKnapsack(items, 1000)).toEqual([items[1], items[2]]);
});

test('repeats an item up to the remainingCount of its type', () => {
  const item = buildItem(100, 100, { remainingCount: 3 });

  expect(solveKnapsack([item], 1000)).toEqual([item, item, item]);
});

test('shares remainingCount between the items of one type', () => {
  const type = { remainingCount: 1 };
  const items = [buildItem(300, 900, type), buildItem(500, 900, type)];

  expect(solveKnapsack(items, 1000)).toEqual([items[0]]);
});

test('restores remainingCount', () => {
  const type = { remainingCount: 3 };

  solveKnapsack([buildItem(100, 100, type)], 1000);

  expect(type.remainingCount).toBe(3);
});
