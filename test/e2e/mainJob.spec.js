import { expect, test } from '@playwright/test';
import { addModule, findModuleLabel } from './support/designActions';
import { addClientAndProject, openPricedWorkshop, tapAndShare } from './support/jobActions';
import {
  fillField,
  fillFields,
  findControl,
  findText,
  goBack,
  startTapCounter,
  tapButton,
  tapButtons,
  tapTab,
} from './support/previewActions';
import { printLastDocument } from './support/printLastDocument';

const MAX_TAP_COUNT = 15;

/** Enters the workshop's name, logo and sheet prices. Starts and ends on the Clients tab. */
async function setUpWorkshop(page) {
  await tapTab(page, 'Settings');
  await tapButton(page, /^Workshop/);
  await fillField(page, 'Workshop name', 'Marcenaria Cedro');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose logo');
  await (await fileChooserPromise).setFiles('dev/sample/images/logo.png');
  await findControl(page, 'button', 'Remove logo').waitFor();
  await tapButton(page, 'Save');

  await tapButton(page, /^Sheets and banding/);
  await fillFields(page, {
    'White 6 mm': '120',
    'White 15 mm': '200',
    'Edge banding, per metre': '2',
  });
  await tapButton(page, 'Save');
  await tapTab(page, 'Clients');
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

test(`quotes a one-wall kitchen in at most ${MAX_TAP_COUNT} taps, typing aside`, async ({
  page,
}) => {
  await openPricedWorkshop(page);
  const countTaps = await startTapCounter(page);

  await addClientAndProject(page, 'Casa Ipê', 'Kitchen');
  await tapButtons(page, 'Design', 'Fill wall');
  await fillField(page, 'Width (back wall)', '3120');
  await tapButtons(page, 'Save', 'Add these');
  await goBack(page);
  await tapButton(page, 'Quote');
  await fillFields(page, { Labour: '4000', Hardware: '900' });
  const { fileName } = await tapAndShare(page, 'Export PDF');

  const { tapCount } = await countTaps();
  console.log(`A one-wall kitchen took ${tapCount} taps.`);
  expect(fileName).toBe('Quote-1-Casa-Ipê.pdf');
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
