import { getNote } from '../../repositories/notes';
import { runEvent } from './appEvents';
import { layOutCanvas } from './canvasActions';
import { createTestServices } from './createTestServices';
import { openProject, renderApp } from './renderApp';
import { seedNote } from './seedNote';
import { seedProject } from './seedRecords';
import { pressButton, pressButtons } from './userActions';

// A blank page fits this at 10 page units a point, with its origin at (200, 150).
const CANVAS_SIZE = { width: 400, height: 300 };

/**
 * Stores a note with noteFields and opens it. Returns the services, and getStoredNote, which reads
 * that note from the database.
 */
export async function openNote(noteFields, serviceOverrides) {
  const services = await createTestServices(serviceOverrides);
  const project = await seedProject(services.database);
  const note = await seedNote(services.database, { projectId: project.id, ...noteFields });
  await renderApp(services);
  await openProject();
  await pressButton(note.title);
  await layOutCanvas('Drawing area', CANVAS_SIZE);
  return { ...services, getStoredNote: () => services.database.runQuery(getNote, note.id) };
}

export async function pairMeter() {
  await pressButtons('No meter', 'DISTO D2');
}

export function sendReading(meter, valueMm) {
  return runEvent(() => meter.sendReading(valueMm));
}
