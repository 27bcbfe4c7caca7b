import { seedProject } from '../../support/seedRecords';
import { connectPreviewDatabase } from './connectPreviewDatabase';
import { findControl, tapButton, tapTab } from './previewActions';

/** Opens the preview on the screen of a new project. fields are those of seedProject. */
export async function openSeededProject(page, fields) {
  await page.goto('/');
  await seedProject(await connectPreviewDatabase(page), fields);
  await tapTab(page, 'Projects');
  await tapButton(page, /Kitchen/);
}

export async function openSeededDesign(page, fields) {
  await openSeededProject(page, fields);
  await tapButton(page, 'Design');
  await findControl(page, 'button', 'Add module').waitFor();
}
