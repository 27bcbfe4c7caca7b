import times from 'lodash/times';
import { act } from 'react';
import SceneContent from '../../../features/scene/components/SceneContent';
import { createSceneStore } from '../../../features/scene/services/createSceneStore';
import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { fitCamera } from '../../../lib/scene/camera';
import { getInitialAngles, listFramedPoints } from '../../../lib/scene/framing';
import { buildSceneModel } from '../../../lib/scene/sceneModel';
import { findPart } from '../../lib/furniture/support/inspectParts';
import { createDesign, OPEN_ROOM } from '../../support/buildDesigns';
import { buildTestModule } from '../../support/seedRecords';
import { createThreeRenderer } from './support/createThreeRenderer';

const base = buildTestModule('base');
const drawerBank = buildTestModule('drawerBank', { xMm: 1000 });
const SELECTED_SIDE = { module: base, part: findPart(base, 'leftSide') };

let renderer;
let store;

function createContent({ modules = [base, drawerBank], selected = {} } = {}) {
  return (
    <SceneContent
      store={store}
      model={buildSceneModel(createDesign({ room: OPEN_ROOM, modules }))}
      selected={selected}
    />
  );
}

function findMesh(module, groupKey) {
  return renderer.scene
    .findAllByType('Mesh')
    .map((node) => node.instance)
    .find(({ parent, name }) => parent.name === module.id && name === (groupKey ?? 'carcass'));
}

function getHighlightSize() {
  return renderer.scene.findByProps({ name: 'selection' }).instance.scale.toArray();
}

function getTranslation(mesh) {
  return mesh.matrix.elements.slice(12, 15);
}

function advanceFrames(frameCount, frameDurationS = 1 / 60) {
  return act(() => renderer.advanceFrames(frameCount, frameDurationS));
}

async function renderUntilBuilt(content) {
  renderer = await createThreeRenderer(content);
  while (store.getState().moduleLimit < Infinity) await advanceFrames(1);
}

beforeEach(() => {
  const modules = [base, drawerBank];
  const points = listFramedPoints(createDesign({ room: OPEN_ROOM, modules }));
  store = createSceneStore((_, viewport) => fitCamera(getInitialAngles(modules), viewport, points));
  store.getState().setViewport({ width: 360, height: 480 });
});

afterEach(() => renderer.unmount());

test('slides an opened drawer out by its travel', async () => {
  await renderUntilBuilt(createContent());

  store.getState().toggleFront(drawerBank, 'drawer1');
  await advanceFrames(30);

  expect(getTranslation(findMesh(drawerBank, 'drawer1'))).toEqual([1000, 150, 500]);
});

test('does not skip the animation after a long idle period', async () => {
  await renderUntilBuilt(createContent());

  store.getState().toggleFront(drawerBank, 'drawer1');
  await advanceFrames(1, 60);

  expect(getTranslation(findMesh(drawerBank, 'drawer1'))[2]).toBeLessThan(50);
});

test('moves a module without replacing its geometry', async () => {
  await renderUntilBuilt(createContent());
  const { geometry } = findMesh(drawerBank, null);

  await renderer.update(createContent({ modules: [base, { ...drawerBank, xMm: 1200 }] }));

  expect(getTranslation(findMesh(drawerBank, null))).toEqual([1200, 150, 0]);
  expect(findMesh(drawerBank, null).geometry).toBe(geometry);
});

test('replaces the geometry of a resized module', async () => {
  await renderUntilBuilt(createContent());

  await renderer.update(createContent({ modules: [rebuildModule(base, { widthMm: 800 })] }));

  const { geometry } = findMesh(base, null);
  geometry.computeBoundingBox();
  expect(geometry.boundingBox.max.x).toBe(800);
});

test('highlights the selected part', async () => {
  await renderUntilBuilt(createContent({ selected: SELECTED_SIDE }));

  expect(getHighlightSize()).toEqual([15, 720, 550]);
});

test('highlights the whole module if no part is selected', async () => {
  await renderUntilBuilt(createContent({ selected: { module: base } }));

  expect(getHighlightSize()).toEqual([600, 870, 568]);
});

test('stretches the highlight during a resize drag', async () => {
  await renderUntilBuilt(createContent({ selected: SELECTED_SIDE }));

  await act(async () => store.getState().setResizeDrag({ field: 'heightMm', sizeMm: 900 }));

  expect(getHighlightSize()).toEqual([15, 900, 550]);
});

test('makes only the other modules transparent while a part is selected', async () => {
  await renderUntilBuilt(createContent({ selected: SELECTED_SIDE }));

  expect(findMesh(base, null).material.transparent).toBe(false);
  expect(findMesh(drawerBank, null).material.transparent).toBe(true);
});

test('hides the worktop while a part is selected', async () => {
  await renderUntilBuilt(createContent({ selected: SELECTED_SIDE }));

  const worktop = findMesh(base, null).parent.parent.children.find(({ isMesh }) => isMesh);
  expect(worktop.visible).toBe(false);
});

test('hides a module that stands between the camera and the others', async () => {
  const tower = buildTestModule('tower', { xMm: 1500, zMm: 2400, rotationDeg: 180 });

  await renderUntilBuilt(createContent({ modules: [base, drawerBank, tower] }));

  expect(findMesh(tower, null).parent.visible).toBe(false);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'a model with hasProps %s draws %i mesh for the props of a base',
  async (hasProps, expectedCount) => {
    const model = {
      ...buildSceneModel(createDesign({ room: OPEN_ROOM, modules: [base] })),
      hasProps,
    };

    await renderUntilBuilt(<SceneContent store={store} model={model} selected={{}} />);

    const meshes = findMesh(base, null).parent.parent.children.filter(({ isMesh }) => isMesh);
    expect(meshes).toHaveLength(model.objects.length + expectedCount);
  },
);

describe('a design of 20 modules', () => {
  const modules = times(20, (index) => ({ ...base, id: `base${index}`, xMm: index * 600 }));

  test('is not built in one frame', async () => {
    renderer = await createThreeRenderer(createContent({ modules }));

    expect(findMesh(modules.at(-1), null)).toBeUndefined();
  });

  test('is complete after a frame for each module', async () => {
    renderer = await createThreeRenderer(createContent({ modules }));

    await advanceFrames(modules.length);

    expect(findMesh(modules.at(-1), null)).toBeDefined();
  });
});
