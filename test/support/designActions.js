import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import { getDesign } from '../../repositories/designs';
import { advanceTime } from './appEvents';
import { fireGesture, layOutCanvas, tapCanvas } from './canvasActions';
import { createTestServices } from './createTestServices';
import { openProject, renderApp } from './renderApp';
import { seedProject } from './seedRecords';
import { pressButton } from './userActions';

/**
 * Opens the editor on a stored design. prepare({ database, project }) runs before the app starts.
 */
export async function openDesignEditor(design, prepare) {
  const services = await createTestServices();
  const { database } = services;
  const project = await seedProject(database, design);
  await prepare?.({ database, project });
  await renderApp(services);
  await openProject();
  await pressButton('Design');
  await layOutCanvas('Front view of the wall');
  return { services, readStoredDesign: () => database.runQuery(getDesign, project.id) };
}

/** Returns the centre, in canvas points, of the width label or handle labelled label. */
export async function findCanvasPoint(label) {
  await advanceTime(50);
  const element = screen.getByLabelText(label);
  const { width, height } = StyleSheet.flatten(element.props.style);
  const [{ translateX }, { translateY }] = getAnimatedStyle(element).transform;
  return { x: translateX + width / 2, y: translateY + height / 2 };
}

/** Taps the width label of the module named name, such as "1 Base cabinet". */
export async function selectModule(name) {
  await tapCanvas(await findCanvasPoint(new RegExp(`^${name},`)));
}

/** Drags the right handle of the selected module, in four moves, from one width to another. */
export async function dragWidth({ fromMm, toMm, endState = State.END }) {
  const left = await findCanvasPoint('Left handle');
  const right = await findCanvasPoint('Right handle');
  const travel = ((toMm - fromMm) * (right.x - left.x)) / fromMm;
  const createEvent = (state, progress) => ({ state, x: right.x + progress * travel, y: right.y });
  await fireGesture('drag', [
    createEvent(State.BEGAN, 0),
    ...[0.25, 0.5, 0.75, 1].map((progress) => createEvent(State.ACTIVE, progress)),
    createEvent(endState, 1),
  ]);
}

/**
 * Opens the editor on modules, selects the one named moduleName and presses the tool toolLabel.
 * Returns the services, and a function that reads the stored modules.
 */
export async function openModuleTool({ modules, room, moduleName, toolLabel }) {
  const { services, readStoredDesign } = await openDesignEditor({ modules, room });
  await selectModule(moduleName);
  await pressButton(toolLabel);
  return { services, readStoredModules: async () => (await readStoredDesign()).modules };
}
