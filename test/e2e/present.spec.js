import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import difference from 'lodash/difference';
import { tapAndShare } from './support/jobActions';
import {
  findControl,
  goBack,
  selectDevMenuItem,
  tapButton,
  tapRadio,
  tapTab,
} from './support/previewActions';

const EXPO_GL_SOURCE_DIRECTORY = 'node_modules/expo-gl/common';
// The preview's graphics service makes these calls in place of expo-gl's own.
const STAND_IN_METHODS = ['fenceSync', 'clientWaitSync', 'deleteSync'];

function listExpoGlMethods() {
  const source = readdirSync(EXPO_GL_SOURCE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.cpp'))
    .map((fileName) => readFileSync(`${EXPO_GL_SOURCE_DIRECTORY}/${fileName}`, 'utf8'));
  return [...source.join('\n').matchAll(/^(?:SIMPLE_)?NATIVE_METHOD\(\s*(\w+)/gm)].map(
    ([, name]) => name,
  );
}

/** Runs in the page. It records each offscreen context, and the names of the methods called on it. */
function installContextRecorder() {
  const { graphics } = globalThis.previewServices;
  const { createContext } = graphics;
  globalThis.glRecord = { contexts: [], methodNames: new Set() };
  graphics.createContext = async () => {
    const context = await createContext();
    globalThis.glRecord.contexts.push(context);
    return new Proxy(context, {
      get(_, name) {
        if (typeof context[name] !== 'function') return context[name];
        globalThis.glRecord.methodNames.add(name);
        return context[name].bind(context);
      },
      set: (_, name, value) => Reflect.set(context, name, value),
    });
  };
}

/** Returns the [red, green, blue] of the last shared image, at fractions of its size. */
function readSharedPixel(page, point) {
  return page.evaluate(async ({ x, y }) => {
    const response = await fetch(globalThis.previewServices.sharing.sharedFiles.at(-1).uri);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    return [...context.getImageData(x * bitmap.width, y * bitmap.height, 1, 1).data.slice(0, 3)];
  }, point);
}

test('a presented room gives a picture to share and to print in its quote', async ({ page }) => {
  await page.goto('/');
  await selectDevMenuItem(page, 'Load the sample workshop');
  await page.evaluate(installContextRecorder);
  await tapTab(page, 'Projects');
  await tapButton(page, /^Kitchen/);
  await tapButton(page, 'Design');
  await tapTab(page, '3D');
  await tapButton(page, 'Present');

  await test.step('a trial decor is shared with the logo, and cannot go into the quote', async () => {
    await tapRadio(page, 'Terracotta');
    await tapButton(page, 'Make picture');
    await tapAndShare(page, 'Share');

    const [red, green] = await readSharedPixel(page, { x: 0.55, y: 0.64 });
    expect(red).toBeGreaterThan(1.4 * green);
    expect(Math.min(...(await readSharedPixel(page, { x: 0.973, y: 0.93 })))).toBeGreaterThan(235);
    await expect(findControl(page, 'button', 'Use in quote')).toBeDisabled();
    await tapButton(page, 'Close');
  });

  await test.step('the designed decor goes into the quote, which then draws no other', async () => {
    await tapRadio(page, 'As designed');
    await tapButton(page, 'Make picture');
    await tapButton(page, 'Use in quote');
    await expect(findControl(page, 'button', 'In the quote')).toBeVisible();
    const pictureUri = await page.getByAltText('Picture: Kitchen').getAttribute('src');
    await tapButton(page, 'Close');
    await goBack(page);
    await goBack(page);
    await tapButton(page, 'Quote');
    await tapAndShare(page, 'Export PDF');

    const html = await page.evaluate(() =>
      globalThis.previewServices.printing.printedDocuments.at(-1),
    );
    expect(html.includes(pictureUri)).toBe(true);
  });

  await test.step('no context outlives its picture, and expo-gl implements every call', async () => {
    const { lostStates, methodNames } = await page.evaluate(() => ({
      lostStates: globalThis.glRecord.contexts.map((context) => context.isContextLost()),
      methodNames: [...globalThis.glRecord.methodNames],
    }));

    expect(lostStates).toEqual([true, true, true]);
    expect(methodNames).toContain('drawElements');
    expect(difference(methodNames, listExpoGlMethods(), STAND_IN_METHODS)).toEqual([]);
  });
});
