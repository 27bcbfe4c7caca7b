import { create } from '@react-three/test-renderer';

// three reads this global, which React Native defines and its Jest preset does not.
globalThis.self = globalThis;

/** Renders element with the test renderer. Returns the renderer, with its stub GL context. */
export async function createThreeRenderer(element) {
  let context;
  const renderer = await create(element, {
    beforeReturn(canvas) {
      context = canvas.getContext('webgl2');
    },
  });
  return { ...renderer, context };
}
