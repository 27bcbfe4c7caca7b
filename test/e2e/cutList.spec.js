import { expect, test } from '@playwright/test';
import { buildModuleWithParts } from '../support/cutListFixtures';
import { tapAndShare } from './support/jobActions';
import { dragTouches, findControl, tapButton, tapTab } from './support/previewActions';
import { printLastDocument } from './support/printLastDocument';
import { openSeededProject } from './support/seededProject';

async function openCutList(page, partFields) {
  await openSeededProject(page, { modules: [buildModuleWithParts(partFields)] });
  await tapButton(page, 'Cut list');
  await expect(page.getByRole('heading', { name: /White 15 mm · \d+ sheet/ })).toBeVisible();
}

test('prints each of 120 table rows whole and once', async ({ page }, testInfo) => {
  const parts = Array.from({ length: 120 }, (_, index) => ({
    widthMm: 900 - index,
    grainLocked: true,
  }));
  await openCutList(page, parts);

  await tapButton(page, 'Export');
  await tapAndShare(page, /^Workshop PDF/);
  const { pageTexts } = await printLastDocument(page, testInfo.outputPath('cut-list.pdf'));

  // Each row has two lines; one that a page break divides does not match.
  const rowPattern = /\d+\s+Shelf\s+Grain along \d+\s+1 Base cabinet\s+\d+ × 300 × 15\s+1/g;
  const printedRows = pageTexts.flatMap((text) => text.match(rowPattern) ?? []);
  expect(printedRows.map((row) => row.replace(/\s+/g, ' '))).toEqual(
    parts.map(
      ({ widthMm }, index) =>
        `${index + 1} Shelf Grain along ${widthMm} 1 Base cabinet ${widthMm} × 300 × 15 1`,
    ),
  );
});

test('shows the size of a narrow rail on the diagram after a pinch', async ({ page }) => {
  await openCutList(page, [{ widthMm: 470, heightMm: 40, grainLocked: true, qty: 200 }]);
  await tapTab(page, 'Sheets');
  await tapButton(page, 'White 15 mm · 1 of 1');
  const diagram = findControl(page, 'group', 'Sheet diagram');
  await diagram.tap({ trial: true });
  await expect(diagram).not.toContainText('470 × 40');
  const box = await diagram.boundingBox();
  const y = box.y + box.height / 2;

  await dragTouches(page, [
    { from: { x: 175, y }, to: { x: 10, y } },
    { from: { x: 185, y }, to: { x: 350, y } },
  ]);

  await expect(diagram).toContainText('1 · 470 × 40');
});
