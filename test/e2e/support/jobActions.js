// The steps that whole jobs share. Unless it says otherwise, each starts and ends on the project.
import { expect } from '@playwright/test';
import Papa from 'papaparse';
import { seedSettings } from '../../support/seedQuoteRecords';
import { connectPreviewDatabase } from './connectPreviewDatabase';
import {
  dragTouches,
  fillField,
  findControl,
  findText,
  goBack,
  tapButton,
  tapElement,
  tapRadio,
  tapTab,
} from './previewActions';

/** Opens the preview of a workshop that has a name and sheet prices, on the Clients tab. */
export async function openPricedWorkshop(page) {
  await page.goto('/');
  await seedSettings(await connectPreviewDatabase(page), {
    workshopName: 'Marcenaria Cedro',
    sheetPrices: [
      { finish: 'white', thicknessMm: 6, priceCents: 12000 },
      { finish: 'white', thicknessMm: 15, priceCents: 20000 },
      { finish: 'coloured', thicknessMm: 18, priceCents: 45000 },
      { finish: 'woodgrain', thicknessMm: 18, priceCents: 50000 },
    ],
    bandPriceCentsPerM: 200,
  });
}

/** Starts on the Clients tab. roomName is one of the suggested project names. */
export async function addClientAndProject(page, clientName, roomName) {
  await tapButton(page, 'Add client');
  await fillField(page, 'Name', clientName);
  await tapButton(page, 'Save');
  await tapButton(page, 'Add project');
  await tapRadio(page, roomName);
  await tapButton(page, 'Save');
}

/** Starts and ends on a note. */
export async function pairMeter(page) {
  await tapButton(page, 'No meter');
  await tapElement(findText(page, 'DISTO D2'));
  await findControl(page, 'button', 'Connected').waitFor();
}

/** Pairs the meter in a new note, and draws a dimension for each of its readingsMm. */
export async function measureRoom(page, readingsMm) {
  await tapButton(page, 'Measure');
  await pairMeter(page);

  const canvas = findControl(page, 'group', 'Drawing area');
  for (const [index, readingMm] of readingsMm.entries()) {
    await canvas.tap({ trial: true });
    const box = await canvas.boundingBox();
    const y = box.y + (box.height * (index + 1)) / (readingsMm.length + 1);
    await dragTouches(page, [{ from: { x: box.x + 40, y }, to: { x: box.x + box.width - 40, y } }]);
    await page.getByPlaceholder(`Dimension ${index + 1}`).waitFor();
    await page.evaluate((mm) => globalThis.previewServices.meter.sendReading(mm), readingMm);
    await expect(findControl(page, 'textbox', 'Value')).toHaveValue(`${Math.round(readingMm)}`);
  }
  await goBack(page);
}

/** Taps the button named buttonName, and resolves to the file that reaches the share sheet. */
export async function tapAndShare(page, buttonName) {
  const fileIndex = await page.evaluate(
    () => globalThis.previewServices.sharing.sharedFiles.length,
  );
  await tapButton(page, buttonName);
  const file = await page.waitForFunction(
    (index) => globalThis.previewServices.sharing.sharedFiles[index],
    fileIndex,
  );
  return file.jsonValue();
}

/**
 * On the Cut list, resolves to the rows that name moduleName, each as "2 Side 550 × 720 × 15". They
 * are read from the spreadsheet export, because the table on screen renders only the rows in view.
 */
export async function listPartRows(page, moduleName) {
  await tapButton(page, 'Export');
  const { uri } = await tapAndShare(page, /^Spreadsheet/);
  const { data: rows } = Papa.parse(await (await fetch(uri)).text(), {
    header: true,
    skipEmptyLines: true,
  });
  return rows
    .filter((row) => row.Modules.split(', ').includes(moduleName))
    .map((row) => {
      const size = [row['Width (mm)'], row['Height (mm)'], row['Thickness (mm)']].join(' × ');
      return `${row.Quantity} ${row.Part} ${size}`;
    });
}

/** On a draft quote, types amountsByLabel, shares the PDF and marks the quote as sent. */
export async function sendQuote(page, amountsByLabel) {
  await tapTab(page, 'Costs');
  for (const [label, text] of Object.entries(amountsByLabel)) await fillField(page, label, text);
  const file = await tapAndShare(page, 'Export PDF');
  await tapButton(page, 'Mark as sent');
  return file;
}

/** Starts on a sent quote. */
export async function acceptQuote(page) {
  await tapButton(page, /^Status.*Sent/);
  await tapButton(page, 'Accepted');
  await findControl(page, 'button', /^Status.*Accepted/).waitFor();
  await goBack(page);
}

/** Books a delivery at 09:00 on day (YYYY-MM-DD), with the default reminder. Ends on the client. */
export async function bookDelivery(page, projectName, day) {
  await goBack(page);
  await tapButton(page, 'Add appointment');
  await tapRadio(page, 'Delivery');
  await tapButton(page, 'Date');
  await fillField(page, 'YYYY-MM-DD', day);
  await tapButton(page, 'OK');
  await tapButton(page, 'Time');
  await fillField(page, 'HH:MM', '09:00');
  await tapButton(page, 'OK');
  await tapButton(page, 'Project');
  await tapButton(page, new RegExp(`^${projectName}`));
  await tapButton(page, 'Save');
}

/** Resolves to the ISO time of each scheduled reminder. */
export function listReminderTimes(page) {
  return page.evaluate(() =>
    globalThis.previewServices.notifications
      .listPendingReminders()
      .map(({ date }) => date.toISOString()),
  );
}
