import { expect, test } from '@playwright/test';
import { seedAppointment } from '../support/seedAppointment';
import { connectPreviewDatabase } from './support/connectPreviewDatabase';
import { addModule } from './support/designActions';
import { openEmptyDesign } from './support/openEmptyDesign';
import { findControl, selectDevMenuItem, tapButton, tapTab } from './support/previewActions';

/** Returns the text of each control that a touch would reach if the Dev menu's button were gone. */
function listCoveredControls(page) {
  return findControl(page, 'button', 'Dev menu').evaluate((button) => {
    const { left, right, top, bottom } = button.getBoundingClientRect();
    const controls = new Set();
    for (let x = left; x < right; x += 1) {
      for (let y = top; y < bottom; y += 1) {
        const coveredElement = document
          .elementsFromPoint(x, y)
          .find((element) => !button.contains(element));
        controls.add(coveredElement.closest('button, input, textarea, [tabindex="0"]'));
      }
    }
    return [...controls].filter(Boolean).map((control) => control.ariaLabel ?? control.textContent);
  });
}

async function reloadPreview(page) {
  await page.reload();
  await findControl(page, 'tab', 'Clients').waitFor();
}

test.describe('on the smallest phone, the Dev menu', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('leaves the tabs at the top of the window', async ({ page }) => {
    await page.goto('/');

    expect(await findControl(page, 'tab', 'Clients').boundingBox()).toMatchObject({ x: 0, y: 0 });
  });

  test('covers no control of a tab or of a project', async ({ page }) => {
    await page.goto('/');
    await selectDevMenuItem(page, 'Load the sample workshop');

    for (const tabName of ['Clients', 'Agenda', 'Settings', 'Projects']) {
      await tapTab(page, tabName);
      expect(await listCoveredControls(page), tabName).toEqual([]);
    }
    await tapButton(page, /Casa Ipê/);
    await findControl(page, 'button', 'Back').waitFor();
    expect(await listCoveredControls(page), 'Project').toEqual([]);
  });

  test("covers none of a selected module's fields and tools", async ({ page }) => {
    await openEmptyDesign(page);
    await addModule(page, 'Base cabinet');
    await findControl(page, 'textbox', 'Width').waitFor();

    expect(await listCoveredControls(page)).toEqual([]);
  });
});

test.describe('a reload keeps', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await findControl(page, 'tab', 'Clients').waitFor();
  });

  test('the state of the store', async ({ page }) => {
    await selectDevMenuItem(page, 'Store: subscription ended');

    await reloadPreview(page);

    const entitlement = await page.evaluate(() =>
      globalThis.previewServices.billing.getEntitlement(),
    );
    expect(entitlement).toMatchObject({ active: false, trialUsed: true });
  });

  test('the cached entitlement', async ({ page }) => {
    await selectDevMenuItem(page, 'Store: unreachable');

    await reloadPreview(page);

    await tapTab(page, 'Settings');
    await expect(findControl(page, 'button', /^Subscription/)).toContainText('Active');
  });

  test('the notification permission', async ({ page }) => {
    await selectDevMenuItem(page, 'Reminders: deny permission');

    await reloadPreview(page);

    const { status } = await page.evaluate(() =>
      globalThis.previewServices.notifications.getPermission(),
    );
    expect(status).toBe('denied');
  });

  test('a scheduled reminder', async ({ page }) => {
    const listScheduledIds = () =>
      page.evaluate(() => globalThis.previewServices.notifications.listScheduledIds());
    await selectDevMenuItem(page, 'Reminders: grant permission');
    await seedAppointment(await connectPreviewDatabase(page), { startsAt: '2099-01-12T10:00' });
    await expect.poll(listScheduledIds).toHaveLength(1);
    // Without the permission, the app cannot schedule the reminder again at launch.
    await selectDevMenuItem(page, 'Reminders: deny permission');

    await reloadPreview(page);

    expect(await listScheduledIds()).toHaveLength(1);
  });
});
