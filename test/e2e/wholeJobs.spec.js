// Each expected part row is worked out from the formulas in docs/furniture.md, with the arithmetic
// beside it. Wi and Hi are the inner width and height, and Di is the depth less 21 for the back.
import { expect, test } from '@playwright/test';
import {
  addModule,
  findWarningsButton,
  getCenter,
  pickRoomSize,
  selectModule,
  setFronts,
} from './support/designActions';
import {
  acceptQuote,
  addClientAndProject,
  bookDelivery,
  listPartRows,
  listReminderTimes,
  measureRoom,
  openPricedWorkshop,
  sendQuote,
} from './support/jobActions';
import {
  dragTouches,
  fillField,
  findControl,
  findText,
  goBack,
  tapButton,
  tapButtons,
  tapPoint,
  tapRadio,
  tapTab,
} from './support/previewActions';
import { readPdfText } from './support/printLastDocument';

// Far enough ahead for the tests to run on the real clock.
const DELIVERY_DAY = '2099-03-12';
// One day before 09:00 in São Paulo.
const REMINDER_TIME = '2099-03-11T12:00:00.000Z';

/** expectedRows are all the rows of the module named moduleName. */
async function checkCutPlan(page, { moduleName, expectedRows, expectedSheetTitle }) {
  await tapButton(page, 'Cut list');
  expect((await listPartRows(page, moduleName)).sort()).toEqual([...expectedRows].sort());
  await tapTab(page, 'Sheets');
  await expect(findControl(page, 'button', expectedSheetTitle)).toBeVisible();
  await goBack(page);
}

async function acceptAndBookDelivery(page, projectName) {
  await acceptQuote(page);
  await expect(findText(page, 'Approved')).toBeVisible();
  await bookDelivery(page, projectName, DELIVERY_DAY);
  await expect.poll(() => listReminderTimes(page)).toEqual([REMINDER_TIME]);
}

/** Gives bay 1 of the selected wardrobe two hangers and bay 3 shoe shelves, for their drawers. */
async function arrangeWardrobe(page) {
  await tapButton(page, 'Inside');
  const locateHandle = (name) => getCenter(findControl(page, 'img', `Drag the ${name}`));
  const left = await locateHandle('left divider');
  const right = await locateHandle('right divider');
  const drawersY = (await locateHandle('lower shelf')).y + 30;

  await dragTouches(page, [{ from: right, to: { ...right, x: right.x - 20 } }]);
  await expect(findControl(page, 'textbox', 'Width')).toHaveValue(/^[67]\d\d$/);
  await tapButton(page, 'Undo');

  await tapPoint(page, { x: left.x - 40, y: drawersY });
  await tapButton(page, 'Remove');
  await tapButton(page, 'More');
  await tapButton(page, 'Hangers: one more');
  await tapButton(page, 'Close');

  await tapPoint(page, { x: right.x + 40, y: drawersY });
  await fillField(page, 'Height', '885');
  await tapRadio(page, 'Shelves');
  await tapButton(page, 'More');
  await tapButton(page, 'Shelves: one more');
  await tapButton(page, 'Shelves: one more');
  await tapRadio(page, 'Shoe shelf');
  await tapRadio(page, 'For shoes');
  await goBack(page);
}

test.beforeEach(async ({ page }) => {
  test.slow();
  await openPricedWorkshop(page);
});

test('an L-shaped kitchen with one decor below and another above', async ({ page }) => {
  await addClientAndProject(page, 'Casa Ipê', 'Kitchen');
  await measureRoom(page, [3400.2, 2599.5, 2600.4]);

  await test.step('design', async () => {
    await tapButton(page, 'Design');
    await pickRoomSize(page, {
      'Width (back wall)': 3400,
      'Depth (side walls)': 2600,
      'Ceiling height': 2600,
    });
    await addModule(page, 'Corner base');
    await setFronts(page, { handles: 'Handle groove', finish: 'Coloured', decorName: 'Sálvia' });
    for (const name of ['Sink base', 'Drawer bank', 'Oven tower']) await addModule(page, name);
    await addModule(page, 'Corner wall cabinet');
    await setFronts(page, { finish: 'Woodgrain', decorName: 'Freijó' });
    await fillField(page, 'Width', '1000');
    await addModule(page, 'Flap cabinet');
    await addModule(page, 'Wall cabinet');
    await tapButton(page, 'Fill gap');
    await expect(findText(page, '0 mm free')).toBeVisible();

    await tapButton(page, 'Wall to the left');
    for (const name of ['Spice rack', 'Cooktop base', 'Fridge housing', 'Wall cabinet']) {
      await addModule(page, name);
    }
    await expect(findControl(page, 'heading', '11 Wall cabinet')).toBeVisible();
    // The white sides of the fridge housing and of the wall cabinet face each other.
    await tapButtons(page, '2 warnings', 'Add cover panel', 'Add cover panel');
    await expect(findWarningsButton(page)).toBeHidden();
    await goBack(page);
  });

  // 500 × 720 × 550: Wi = 470, Hi = 690 and Di = 529, so the slides are 500 and the boxes 444 wide.
  await checkCutPlan(page, {
    moduleName: '3 Drawer bank',
    expectedRows: [
      '10 Side 550 × 720 × 15', // with those of the four other bases
      '1 Bottom 470 × 550 × 15',
      '1 Stretcher 470 × 80 × 15', // the front one is banded
      '1 Stretcher 470 × 80 × 15',
      '1 Back 484 × 704 × 6', // 470 + 14, 690 + 14
      '4 Drawer front 497 × 152 × 18', // 500 − 3, 720 / 4 − 3 − 25 for the groove
      '8 Drawer side 500 × 112 × 15', // 152 − 40
      '8 Drawer end 414 × 112 × 15', // 444 − 30
      '4 Drawer bottom 428 × 484 × 6', // 414 + 14, 500 − 30 + 14
      '28 Foot 40 × 150 × 40', // 2 × 6 + 4 × 4, under six modules
    ],
    expectedSheetTitle: /^White 15 mm · 1 of \d+$/,
  });

  await tapButton(page, 'Quote');
  const file = await sendQuote(page, { Labour: '6,200', Hardware: '900', Margin: '35' });
  const text = await readPdfText(page, file);
  expect(text).toMatch(/3 Drawer bank 4 drawers[^×]*Sálvia[^×]*500 × 720 × 550/);
  expect(text).toMatch(/7 Wall cabinet 2 doors[^×]*Freijó[^×]*900 × 700 × 350/);

  await acceptAndBookDelivery(page, 'Kitchen');
});

test('a sliding wardrobe that fills a recess, revised after its quote is sent', async ({
  page,
}) => {
  await addClientAndProject(page, 'Edifício Aurora 42', 'Bedroom');
  await measureRoom(page, [2693.6, 2700.1]);

  await test.step('design', async () => {
    await tapButton(page, 'Design');
    await pickRoomSize(page, { 'Width (back wall)': 2694, 'Ceiling height': 2700 });
    await addModule(page, 'Sliding wardrobe');
    await tapButton(page, 'Fill gap');
    await fillField(page, 'Height', '2550');
    await arrangeWardrobe(page);
    await expect(findWarningsButton(page)).toBeHidden();
    await goBack(page);
  });

  // 2694 × 2550 × 580: Wi = 2664, Hi = 2520, Di = 559, and each bay is (2664 − 30) / 3 = 878.
  // The drawers run between two 50 spacers, in 778, on 500 slides, so their boxes are 752 wide.
  await checkCutPlan(page, {
    moduleName: '1 Sliding wardrobe',
    expectedRows: [
      '2 Side 580 × 2550 × 15',
      '1 Top 2664 × 580 × 15',
      '1 Bottom 2664 × 580 × 15',
      '2 Divider 559 × 2520 × 15',
      '2 Back 893 × 2534 × 6', // 2664 + 14 in three pieces, 2520 + 14
      '1 Back 892 × 2534 × 6',
      '3 Sliding door 918 × 2547 × 18', // (2694 + 2 × 30) / 3, 2550 − 3
      '3 Shelf 877 × 539 × 15', // 878 − 1, 559 − 20
      '4 Shoe shelf 877 × 300 × 15',
      '4 Hanger 873 × 30 × 15', // 878 − 5
      '1 Fixed shelf 878 × 539 × 15',
      '2 Drawer spacer 539 × 540 × 15', // 3 × 180
      '2 Spacer strip 35 × 540 × 15', // 50 − 15
      '3 Drawer front 775 × 152 × 15', // 778 − 3, 180 − 3 − 25 for the groove
      '6 Drawer side 500 × 112 × 15', // 152 − 40
      '6 Drawer end 722 × 112 × 15', // 752 − 30
      '3 Drawer bottom 736 × 484 × 6', // 722 + 14, 500 − 30 + 14
      '1 Plinth 2694 × 100 × 18',
      '1 Plinth 2694 × 100 × 15',
      '4 Plinth cross member 490 × 100 × 15', // 580 − 60 − 30
    ],
    expectedSheetTitle: 'White 18 mm · 1 of 2',
  });

  await tapButton(page, 'Quote');
  const firstFile = await sendQuote(page, { Labour: '2600', Hardware: '1300', Margin: '35' });
  expect(await readPdfText(page, firstFile)).toContain('3 sliding doors, 3 drawers');
  await goBack(page);

  await test.step('revision with two more drawers', async () => {
    await tapButton(page, 'Design');
    await selectModule(page, 1);
    await tapButton(page, 'Options');
    await tapButton(page, 'Drawers: one more');
    await tapButton(page, 'Drawers: one more');
    await tapButton(page, 'Save');
    await goBack(page);
    await tapButton(page, 'Quote');
    await tapButton(page, 'Revise');
    const revisedFile = await sendQuote(page, { Labour: '2800', Hardware: '1400' });
    expect(revisedFile.fileName).toBe('Quote-2-Edifício-Aurora-42.pdf');
    expect(await readPdfText(page, revisedFile)).toContain('3 sliding doors, 5 drawers');
  });

  await acceptAndBookDelivery(page, 'Bedroom');
});

test('a slatted TV panel with a low unit in front of it', async ({ page }) => {
  await addClientAndProject(page, 'Pousada Jatobá', 'Living room');
  await measureRoom(page, [3200.2, 2599.5]);

  await test.step('design', async () => {
    await tapButton(page, 'Design');
    await pickRoomSize(page, { 'Width (back wall)': 3200, 'Ceiling height': 2600 });
    await addModule(page, 'Slatted panel');
    await setFronts(page, { finish: 'Woodgrain', decorName: 'Freijó' });
    await fillField(page, 'Height', '2400');
    await tapButton(page, 'Position');
    await fillField(page, 'From left', '700');
    await fillField(page, 'From floor', '0');
    await addModule(page, 'Low unit', 'In front');
    // The low unit touches the slats: 15 of battens, 18 of board and 18 of slats.
    await expect(findControl(page, 'textbox', 'From wall')).toHaveValue('51');
    // It has the panel's decor on its fronts, and two white sides in view.
    await tapButtons(page, '2 warnings', 'Add all 2 cover panels');
    await expect(findWarningsButton(page)).toBeHidden();
    await goBack(page);
  });

  await checkCutPlan(page, {
    moduleName: '1 Slatted panel',
    expectedRows: [
      '1 Panel 1800 × 2400 × 18',
      '40 Slat 30 × 2400 × 18', // ⌊(1800 + 15) / (30 + 15)⌋
      '5 Batten 1740 × 80 × 15', // 1800 − 60, with four gaps of at most 600
    ],
    expectedSheetTitle: /^Freijó 18 mm.* 1 of 2$/,
  });

  await tapButton(page, 'Quote');
  const file = await sendQuote(page, { Labour: '1800', Hardware: '150', Margin: '35' });
  expect(await readPdfText(page, file)).toMatch(/1 Slatted panel[^×]*Freijó[^×]*1800 × 2400/);

  await acceptAndBookDelivery(page, 'Living room');
});
