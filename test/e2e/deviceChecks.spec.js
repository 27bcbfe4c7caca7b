import { expect, test } from '@playwright/test';
import { tapAndShare } from './support/jobActions';
import { findControl, selectDevMenuItem, tapButton } from './support/previewActions';
import { printHtml } from './support/printLastDocument';

/** Returns the lines of the shared report that follow its heading. */
async function shareReport(page) {
  const { uri } = await tapAndShare(page, 'Share results');
  const report = await (await fetch(uri)).text();
  return report.trim().split('\n\n')[1].split('\n');
}

/** Replaces the fake printer with Chromium's, which is also the engine of Android's. */
async function installPdfPrinter(page) {
  await page.exposeFunction('printWithChromium', async (html) => {
    const { pdf } = await printHtml(page.context().browser(), html);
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

test('the purchase check buys and restores the subscription', async ({ page }) => {
  await selectDevMenuItem(page, 'Store: never subscribed');
  await selectDevMenuItem(page, 'Device checks');

  await tapButton(page, 'Start: Purchase');

  await expect(findControl(page, 'group', 'Purchase')).toContainText(
    /Passed.*R\$ 49,90, with a trial/,
  );
});
