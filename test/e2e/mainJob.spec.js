import { expect, test } from '@playwright/test';
import { addModule, findModuleLabel } from './support/designActions';
import { addClientAndProject, setUpWorkshop, tapAndShare } from './support/jobActions';
import {
  fillField,
  findControl,
  findText,
  goBack,
  selectDevMenuItem,
  tapButton,
  tapTab,
} from './support/previewActions';
import { printLastDocument } from './support/printLastDocument';

const MAX_TAP_COUNT = 30;
const STRAIGHT_KITCHEN = [
  'Sink base',
  'Drawer bank',
  'Cooktop base',
  'Oven tower',
  'Wall cabinet',
  'Flap cabinet',
];

/** Runs in the page. */
function installTapCounter() {
  globalThis.tapCount = 0;
  document.addEventListener('touchstart', () => (globalThis.tapCount += 1), { capture: true });
}

test('takes a job from a new client to a PDF, and keeps it over a reload', async ({ page }) => {
  // Sheets: 3 × 200.00, of which one is 18 mm, and 120.00.
  // Banding: 8205 on the base, 18184 on the drawer bank, 9985 on the wall cabinet, and 720 + 100
  // and 700 + 100 on the two fillers at the left wall, is 37.994 m × 2.00.
  // (795.99 + 800.00 of labour + 150.10 of hardware) × 1.15.
  const expectedTotal = 'R$2,008.00';
  await page.goto('/');
  await setUpWorkshop(page);
  await addClientAndProject(page, 'Casa Ipê', 'Kitchen');

  await test.step('design', async () => {
    await tapButton(page, 'Design');
    await addModule(page, 'Base cabinet');
    await fillField(page, 'Width', '800');
    await addModule(page, 'Drawer bank');
    await fillField(page, 'Width', '45 cm');
    await addModule(page, 'Wall cabinet');
    await fillField(page, 'Width', '900');
    await tapTab(page, 'Plan');
    await expect(findModuleLabel(page, 2)).toHaveAccessibleName('2 Drawer bank, 450 mm wide');
    await goBack(page);
  });

  await test.step('cut list', async () => {
    await tapButton(page, 'Cut list');
    await expect(findText(page, '770 × 550 × 15')).toBeVisible();
    await tapTab(page, 'Sheets');
    await expect(findControl(page, 'button', 'White 15 mm · 1 of 2')).toBeVisible();
    await goBack(page);
  });

  const exportedFile = await test.step('quote', async () => {
    await tapButton(page, 'Quote');
    await fillField(page, 'Labour', '800');
    await fillField(page, 'Hardware', '150,10');
    await fillField(page, 'Margin', '15');
    await tapButton(page, 'Preview');
    await expect(findControl(page, 'heading', 'Furniture')).toBeVisible();
    const file = await tapAndShare(page, 'Export PDF');
    const { pdf, pageTexts } = await printLastDocument(page, test.info().outputPath('quote.pdf'));
    expect(pdf.includes('/Subtype /Image')).toBe(true);
    expect(pageTexts.join('\n')).toContain(expectedTotal);
    return file;
  });

  await test.step('reload', async () => {
    await page.reload();
    await tapButton(page, /^Casa Ipê/);
    await tapButton(page, /^Kitchen/);
    await expect(findText(page, '3 modules')).toBeVisible();
    await tapButton(page, 'Quote');
    await expect(page.getByLabel(`Total: ${expectedTotal}`)).toBeVisible();
    expect(await tapAndShare(page, 'Share PDF')).toEqual(exportedFile);
  });
});

test(`quotes a straight kitchen of six modules in at most ${MAX_TAP_COUNT} taps`, async ({
  page,
}) => {
  await page.goto('/');
  await selectDevMenuItem(page, 'Load the sample workshop');
  await page.evaluate(installTapCounter);

  await addClientAndProject(page, 'Casa Paineira', 'Kitchen');
  await tapButton(page, 'Design');
  for (const presetName of STRAIGHT_KITCHEN) await addModule(page, presetName);
  await goBack(page);
  await expect(findText(page, '6 modules')).toBeVisible();
  await tapButton(page, 'Quote');
  await tapAndShare(page, 'Export PDF');

  const tapCount = await page.evaluate(() => globalThis.tapCount);
  console.log(`A straight kitchen of six modules took ${tapCount} taps.`);
  expect(tapCount).toBeGreaterThan(STRAIGHT_KITCHEN.length);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
