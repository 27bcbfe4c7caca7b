import { expect, test } from '@playwright/test';
import { seedAppointment } from '../support/seedAppointment';
import { connectPreviewDatabase } from './support/connectPreviewDatabase';
import { selectModule } from './support/designActions';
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

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await findControl(page, 'tab', 'Clients').waitFor();
});

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the Dev menu neither displaces nor covers a control', async ({ page }) => {
    expect(await findControl(page, 'tab', 'Clients').boundingBox()).toMatchObject({ x: 0, y: 0 });

    await selectDevMenuItem(page, 'Load the sample workshop');
    for (const tabName of ['Clients', 'Agenda', 'Settings', 'Projects']) {
      await tapTab(page, tabName);
      expect(await listCoveredControls(page), tabName).toEqual([]);
    }

    await tapButton(page, /Casa Ipê/);
    await findControl(page, 'button', 'Design').waitFor();
    expect(await listCoveredControls(page), 'Project').toEqual([]);

    await tapButton(page, 'Design');
    await selectModule(page, 2);
    await findControl(page, 'textbox', 'Width').waitFor();
    expect(await listCoveredControls(page), 'Selected module').toEqual([]);
  });
});

test("a reload keeps the store's state and the cached entitlement", async ({ page }) => {
  await selectDevMenuItem(page, 'Store: unreachable');
  await selectDevMenuItem(page, 'Store: subscription ended');

  await page.reload();

  await tapTab(page, 'Settings');
  await expect(findControl(page, 'button', /^Subscription/)).toContainText('Active');
  await selectDevMenuItem(page, 'Store: reachable');
  const entitlement = await page.evaluate(() =>
    globalThis.previewServices.billing.getEntitlement(),
  );
  expect(entitlement).toMatchObject({ active: false, trialUsed: true });
});

test('a reload keeps the notification permission and a scheduled reminder', async ({ page }) => {
  const readNotificationState = () =>
    page.evaluate(async () => {
      const { notifications } = globalThis.previewServices;
      const { status } = await notifications.getPermission();
      return { status, reminderCount: (await notifications.listScheduledIds()).length };
    });
  await selectDevMenuItem(page, 'Reminders: grant permission');
  await seedAppointment(await connectPreviewDatabase(page), { startsAt: '2099-01-12T10:00' });
  await expect.poll(readNotificationState).toEqual({ status: 'granted', reminderCount: 1 });
  // Without the permission, the app cannot schedule the reminder again at launch.
  await selectDevMenuItem(page, 'Reminders: deny permission');

  await page.reload();

  await findControl(page, 'tab', 'Clients').waitFor();
  expect(await readNotificationState()).toEqual({ status: 'denied', reminderCount: 1 });
});
