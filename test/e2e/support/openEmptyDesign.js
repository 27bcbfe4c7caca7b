import { seedProject } from '../../support/seedRecords';
import { connectPreviewDatabase } from './connectPreviewDatabase';
import { findControl, tapButton, tapTab } from './previewActions';

export async function openEmptyDesign(page) {
  await page.goto('/');
  await seedProject(await connectPreviewDatabase(page));
  await tapTab(page, 'Projects');
  await tapButton(page, /Kitchen/);
  await tapButton(page, 'Design');
  await findControl(page, 'button', 'Add module').waitFor();
}
