import { expect, test } from '@playwright/test';
import { addPageRule } from '../../utils/html';
import { findControl, selectDevMenuItem, tapButton } from './support/previewActions';

const findCheck = (page, title) => findControl(page, 'group', title);

/** Returns the lines of the shared report that follow its heading. */
async function shareReport(page) {
  await tapButton(page, 'Share results');
  const report = await page.evaluate(async () => {
    const { uri } = globalThis.previewServices.sharing.sharedFiles.at(-1);
    return (await fetch(uri)).text();
  });
  return report.trim().split('\n\n')[1].split('\n');
}

/** Replaces the fake printer with Chromium's, which is also the engine of Android's. */
async function installPdfPrinter(page) {
  await page.exposeFunction('printWithChromium', async (html) => {
    const printPage = await page.context().browser().newPage();
    await printPage.setContent(addPageRule(html));
    const pdf = await printPage.pdf({ preferCSSPageSize: true });
    await printPage.close();
    return `data:application/pdf;base64,${pdf.toString('base64')}`;
  });
  await page.evaluate(() => {
    globalThis.previewServices.printing.printPdf = globalThis.printWithChromium;
  });
}

function readWorkshopState(page) {
  return page.evaluate(async () => {
    const { database, files, notifications } = globalThis.previewServices;
    return {
      changes: await database.runQuery((connection) =>
        connection.getFirstAsync('SELECT total_changes()'),
      ),
      paths: [...files.urisByPath.keys()],
      reminderIds: (await notifications.listScheduledIds()).sort(),
    };
  });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await findControl(page, 'tab', 'Clients').waitFor();
});

test("every automatic check passes without touching the workshop's data", async ({ page }) => {
  await selectDevMenuItem(page, 'Load the sample workshop');
  await findControl(page, 'button', /Casa Ipê/).waitFor();
  await installPdfPrinter(page);
  await selectDevMenuItem(page, 'Device checks');
  const expectedState = await readWorkshopState(page);

  await tapButton(page, 'Run checks');
  await page.getByText('· 3 to run').waitFor({ timeout: 120000 });

  const lines = await shareReport(page);
  expect(lines.filter((line) => !line.includes(': Passed'))).toEqual([
    'Laser meter: Not run',
    'Share sheet: Not run',
    'Purchase: Not run',
  ]);
  expect(await readWorkshopState(page)).toEqual(expectedState);
});

test('a check fails with the value that a faulty service returned', async ({ page }) => {
  await selectDevMenuItem(page, 'Device checks');
  await page.evaluate(() => {
    globalThis.previewServices.files.getFileSize = () => 7;
  });

  await tapButton(page, 'Run checks');

  await expect(findCheck(page, 'File write, read and delete')).toContainText(
    /Failed.*sizeBytes must be 65536, got 7/,
  );
});

test('the meter check passes once the reading is confirmed, and names the fake', async ({
  page,
}) => {
  await selectDevMenuItem(page, 'Device checks');
  await tapButton(page, 'Start: Laser meter');
  await page.getByText('Take a measurement').waitFor();

  await selectDevMenuItem(page, 'Meter: send 1234.6 mm');
  await tapButton(page, 'Yes');

  expect(await shareReport(page)).toContain(
    'Laser meter: Passed (fake meter). 1235 mm from DISTO D2',
  );
});

test('the sharing check fails if the file did not arrive', async ({ page }) => {
  await selectDevMenuItem(page, 'Device checks');
  await tapButton(page, 'Start: Share sheet');

  await tapButton(page, 'No');

  await expect(findCheck(page, 'Share sheet')).toContainText('Failed');
});

test('the purchase check buys and restores the subscription', async ({ page }) => {
  await selectDevMenuItem(page, 'Store: never subscribed');
  await selectDevMenuItem(page, 'Device checks');

  await tapButton(page, 'Start: Purchase');

  await expect(findCheck(page, 'Purchase')).toContainText(/Passed.*R\$ 49,90, with a trial/);
});
