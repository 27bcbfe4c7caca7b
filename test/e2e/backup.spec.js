import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import {
  findControl,
  findText,
  selectDevMenuItem,
  tapButton,
  tapTab,
} from './support/previewActions';

const FIXTURE_PATH = 'test/fixtures/version-1.esquadro';

async function openBackupScreen(page) {
  await page.goto('/');
  await tapTab(page, 'Settings');
  await tapButton(page, /Backup/);
}

async function pickBackup(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Restore');
  await (
    await fileChooser
  ).setFiles({ name: 'picked.esquadro', mimeType: 'application/octet-stream', buffer });
}

async function restoreBackup(page, filePath) {
  await openBackupScreen(page);
  await pickBackup(page, readFileSync(filePath));
  await tapButton(page, 'Replace all');
  await findText(page, 'Backup restored.').waitFor();
}

test('moves a workshop to another install through a downloaded backup', async ({
  browser,
  page,
}) => {
  await restoreBackup(page, FIXTURE_PATH);
  await tapButton(page, 'Back up now');
  await tapButton(page, 'Yes, saved');
  const download = page.waitForEvent('download');
  await selectDevMenuItem(page, 'Sharing: open the last shared file');
  const otherPage = await browser.newPage();

  await restoreBackup(otherPage, await (await download).path());

  await expect(findControl(otherPage, 'row', 'Quotes: On this phone 2')).toBeVisible();
  await otherPage.close();
});

test("tells a truncated file from a foreign one by expo-sqlite's error", async ({ page }) => {
  await openBackupScreen(page);

  await pickBackup(page, readFileSync(FIXTURE_PATH).subarray(0, 50000));
  await expect(findText(page, /incomplete or damaged/)).toBeVisible();

  await pickBackup(page, readFileSync('assets/icon.png'));
  await expect(findText(page, /not an Esquadro backup/)).toBeVisible();
});
