import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { changePart } from '../../lib/placement/partDrags';
import {
  buildTestDesign,
  listWallDistances,
  OPEN_ROOM,
  SQUARE_ROOM,
} from '../support/buildDesigns';
import { layOutCanvas, tapCanvas } from '../support/canvasActions';
import { openDesignEditor, selectModule } from '../support/designActions';
import { seedAppointment } from '../support/seedAppointment';
import {
  fillField,
  pressButton,
  pressButtons,
  pressControl,
  pressTab,
  typeWithoutBlur,
} from '../support/userActions';

const EMPTY_ROOM = { room: OPEN_ROOM, modules: [] };
const TWO_BASES = buildTestDesign(SQUARE_ROOM, [{}, {}]);

async function openWithFirstBaseSelected(design = TWO_BASES, prepare) {
  const editor = await openDesignEditor(design, prepare);
  await selectModule('1 Base cabinet');
  return editor;
}

describe('adding', () => {
  test('takes two taps a module', async () => {
    const { readStoredDesign } = await openDesignEditor(EMPTY_ROOM);

    await pressButtons('Add module', 'Sink base', 'Add', 'Drawer bank', 'Add', 'Wall cabinet');

    expect(listWallDistances(await readStoredDesign())).toEqual([0, 1250, 0]);
  });

  test('uses the wall that is in view', async () => {
    const { readStoredDesign } = await openDesignEditor(EMPTY_ROOM);

    await pressButtons('Wall to the left', 'Add module', 'Base cabinet');

    expect((await readStoredDesign()).modules[0].rotationDeg).toBe(90);
  });

  test('says why a fridge housing does not fit', async () => {
    await openDesignEditor(buildTestDesign(SQUARE_ROOM, [{ widthMm: 2200 }]));

    await pressButton('Add module');
    await pressButton('Fridge housing');

    expect(screen.getByText('The fridge needs 900 mm and this gap has 800 mm.')).toBeOnTheScreen();
  });

  test('previews a joint without storing it', async () => {
    const { readStoredDesign } = await openDesignEditor(
      buildTestDesign(OPEN_ROOM, [{ kind: 'tower' }]),
    );

    await pressButtons('Add module', 'Pantry tower', 'Preview');

    expect(screen.getByText(/^Preview: modules 1 and 2 joined/)).toBeOnTheScreen();
    expect((await readStoredDesign()).modules[0].rightCover).toBe(true);
  });
});

describe('the selection panel', () => {
  test('updates the free width after a typed width', async () => {
    await openWithFirstBaseSelected();

    await fillField('Width', '80 cm');

    expect(screen.getByText('1600 mm free')).toBeOnTheScreen();
  });

  test('keeps a refused position in its field, with the reason', async () => {
    await openWithFirstBaseSelected();
    await pressButton('Position');

    await fillField('From left', '100');

    expect(screen.getByLabelText('From left')).toHaveDisplayValue('100');
    expect(screen.getByText('Module 2 is in the way.')).toBeOnTheScreen();
  });

  test('duplicates a module at the width that is still being typed', async () => {
    const { readStoredDesign } = await openWithFirstBaseSelected();
    await typeWithoutBlur('Width', '450');

    await pressButton('More');
    await pressButton('Duplicate');

    expect((await readStoredDesign()).modules.map(({ widthMm }) => widthMm)).toEqual([
      450, 600, 450,
    ]);
  });

  test('deletes the module', async () => {
    const { readStoredDesign } = await openWithFirstBaseSelected();

    await pressButton('Delete');

    expect((await readStoredDesign()).modules).toEqual([TWO_BASES.modules[1]]);
  });

  test('gives the bars up to the canvas while the keyboard is open', async () => {
    await openWithFirstBaseSelected();
    const selectOpenKeyboard = (selector) => selector({ isVisible: true, height: 260 });

    useKeyboardState.withImplementation(selectOpenKeyboard, () =>
      fireEvent(screen.getByLabelText('Width'), 'focus'),
    );

    expect(screen.getByLabelText('Width')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Plan' })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Options' })).toBeNull();
  });

  test.each([
    ['a typed width', () => fillField('Width', '800')],
    ['Options', () => pressButton('Options')],
    ['Parts', () => pressButton('Parts')],
  ])('explains why a damaged module refuses %s', async (_, attemptEdit) => {
    const damageModules = ({ database }) =>
      database.runTransaction((connection) =>
        connection.runAsync("UPDATE modules SET constructionOptionsJson = '{'"),
      );
    await openWithFirstBaseSelected(TWO_BASES, damageModules);

    await attemptEdit();

    expect(screen.getByText(/saved data cannot be read/)).toBeOnTheScreen();
  });
});

describe('after a failed write', () => {
  async function failWidthEdit() {
    const editor = await openWithFirstBaseSelected();
    jest
      .spyOn(editor.services.database, 'runTransaction')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    await fillField('Width', '700');
    return editor;
  }

  test('Try again stores the edit', async () => {
    const { readStoredDesign } = await failWidthEdit();
    expect(
      screen.getByText(/Your last changes are not saved. The phone’s storage is full/),
    ).toBeOnTheScreen();

    await pressButton('Try again');

    expect((await readStoredDesign()).modules[0].widthMm).toBe(700);
  });

  test('leaving asks first', async () => {
    await failWidthEdit();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Open the design' })).toBeOnTheScreen();
  });
});

describe('with a thickness typed in the Edit part bottom sheet', () => {
  async function typeSideThickness() {
    const editor = await openWithFirstBaseSelected();
    await pressButton('Parts');
    await pressButton(/Left side/);
    await fillField('Thickness', '25');
    return editor;
  }

  test('saving it with another change is one undo step', async () => {
    const { readStoredDesign } = await typeSideThickness();
    await pressControl('radio', 'Woodgrain');
    await pressButton('Save');
    expect(await readStoredDesign()).not.toEqual(TWO_BASES);

    await pressButton('Undo');

    expect(await readStoredDesign()).toMatchObject(TWO_BASES);
  });

  test.each([
    ['a tap on the canvas', () => tapCanvas({ x: 250, y: 100 })],
    ['leaving the screen', () => pressButton('Back')],
  ])('%s asks before discarding it', async (_, interruptEdit) => {
    await typeSideThickness();

    await interruptEdit();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Thickness')).toHaveDisplayValue('25');
  });
});

test('a change that removes an edited part says so', async () => {
  const design = buildTestDesign(SQUARE_ROOM, [{ kind: 'wardrobe' }]);
  await openDesignEditor(
    changePart(design, { moduleId: 'm1', partKey: 'rightCover' }, { thicknessMm: 25 }),
  );
  await selectModule('1 Wardrobe');

  await pressButton('Fill gap');

  expect(
    screen.getByText(/This removed a part that you had edited: Cover panel/),
  ).toBeOnTheScreen();
});

test('changing the view, the wall and the selection writes nothing', async () => {
  const { services } = await openDesignEditor(TWO_BASES);
  const handleCommit = jest.fn();
  services.database.subscribe(handleCommit);

  await pressControl('checkbox', 'Open');
  await pressButton('Wall to the right');
  await pressTab('Plan');
  await layOutCanvas('Plan of the room');
  await selectModule('2 Base cabinet');

  expect(screen.getByRole('heading', { name: '2 Base cabinet' })).toBeOnTheScreen();
  expect(handleCommit).not.toHaveBeenCalled();
});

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
  await pressButtons('Kitchen', 'Design', 'Add module', 'Drawer bank');

  await pressButtons('Back', 'Back', 'Back', 'Add module', 'Spice rack');

  expect(listWallDistances(await readStoredDesign())).toEqual([0, 600, 1100]);
});

test('keeps its undo steps after a screen that did not change the design', async () => {
  const { tapReminder } = await openEditorWithReminder();
  await pressButtons('Add module', 'Drawer bank');
  await tapReminder();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});
