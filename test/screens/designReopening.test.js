import { act, screen } from '@testing-library/react-native';
import { buildTestDesign, listWallDistances, SQUARE_ROOM } from '../support/buildDesigns';
import { openDesignEditor } from '../support/designActions';
import { seedAppointment } from '../support/seedAppointment';
import { pressButton } from '../support/userActions';

/** Opens the editor on one base. tapReminder opens an appointment of its project on top of it. */
async function openEditorWithReminder() {
  let appointment;
  const editor = await openDesignEditor(
    buildTestDesign(SQUARE_ROOM, [{}]),
    async ({ database, project: { id, clientId } }) => {
      appointment = await seedAppointment(database, { clientId, projectId: id });
    },
  );
  const tapReminder = () =>
    act(async () => editor.services.notifications.tapReminder({ appointmentId: appointment.id }));
  return { ...editor, tapReminder };
}

test('continues from the changes of a second editor that was opened on top', async () => {
  const { readStoredDesign, tapReminder } = await openEditorWithReminder();
  await tapReminder();
  for (const name of ['Kitchen', 'Design', 'Add module', 'Drawer bank']) await pressButton(name);

  for (const name of ['Back', 'Back', 'Back', 'Add module', 'Spice rack']) await pressButton(name);

  expect(listWallDistances(await readStoredDesign())).toEqual([0, 600, 1100]);
});

test('keeps its undo steps after a screen that did not change the design', async () => {
  const { tapReminder } = await openEditorWithReminder();
  for (const name of ['Add module', 'Drawer bank']) await pressButton(name);
  await tapReminder();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});
