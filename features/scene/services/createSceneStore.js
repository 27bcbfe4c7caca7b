import { createStore } from 'zustand';
import {
  arePointsOffScreen,
  interpolateCamera,
  orbitCamera,
  panCamera,
  zoomCamera,
} from '../../../lib/scene/camera';
import {
  advanceFronts,
  reconcileFronts,
  toggleAllFronts,
  toggleFront,
} from '../../../lib/scene/frontStates';
import { easeProgress } from '../../../lib/scene/motion';

const ANIMATION_DURATION_S = 0.4;
// The first frame after an idle period reports that whole period as its duration.
const MAX_FRAME_DURATION_S = 0.05;
// About two base cabinets. A frame builds at least one module, however many parts it has.
const PARTS_BUILT_PER_FRAME = 20;

function advanceTransition({ from, to, progress }, progressStep) {
  const nextProgress = progress + progressStep;
  if (nextProgress >= 1) return { camera: to, transition: null };
  return {
    camera: interpolateCamera(from, to, easeProgress(nextProgress)),
    transition: { from, to, progress: nextProgress },
  };
}

/**
 * Returns the view state of one 3D view. Every change to it requests a frame and nothing else does,
 * apart from a design edit, so an idle view renders none.
 *
 * getFittedCamera(camera, viewport) returns the camera that frames the scene. camera is null at first.
 */
export function createSceneStore(getFittedCamera) {
  return createStore((set, get) => {
    // The transition runs even when the camera stays put. expo-gl resizes its buffers some time
    // after the layout, so a single frame could be drawn into a buffer that is then discarded.
    function refreshCamera() {
      const { camera, viewport, isAutoFitted } = get();
      if (!viewport) return;
      const to = isAutoFitted ? get().getFittedCamera(camera, viewport) : camera;
      const from = camera ?? to;
      set({ camera: from, transition: { from, to, progress: 0 } });
    }

    function fitView() {
      set({ isAutoFitted: true });
      refreshCamera();
    }

    return {
      // viewport and camera are null until the first layout.
      viewport: null,
      camera: null,
      transition: null,
      // The camera stays fitted until the user pans or pinches.
      getFittedCamera,
      isAutoFitted: true,
      frontStates: {},
      hasOpenedFront: false,
      areFixturesVisible: true,
      areDoorsVisible: true,
      // Only this many modules are drawn, so the first build is spread over several frames.
      moduleLimit: 0,
      // { field, sizeMm, step, startX, startY } while a resize handle is dragged.
      resizeDrag: null,

      refreshCamera,
      fitView,
      setViewport({ width, height }) {
        if (width === 0 || height === 0) return;
        set({ viewport: { width, height } });
        refreshCamera();
      },
      setFraming(nextGetFittedCamera) {
        set({ getFittedCamera: nextGetFittedCamera });
        refreshCamera();
      },
      revealPoints(points) {
        const { camera, viewport } = get();
        if (camera && arePointsOffScreen(camera, viewport, points)) fitView();
      },
      orbitView(drag) {
        set(({ camera }) => ({ camera: orbitCamera(camera, drag), transition: null }));
      },
      panView(drag) {
        const camera = panCamera(get().camera, get().viewport, drag);
        set({ camera, transition: null, isAutoFitted: false });
      },
      zoomView(scale, focalPoint) {
        const camera = zoomCamera(get().camera, get().viewport, scale, focalPoint);
        set({ camera, transition: null, isAutoFitted: false });
      },
      toggleFront(module, groupKey) {
        const frontStates = toggleFront(get().frontStates, module, groupKey);
        set({ frontStates, hasOpenedFront: true });
      },
      toggleAllFronts(modules) {
        set({ frontStates: toggleAllFronts(get().frontStates, modules), hasOpenedFront: true });
      },
      reconcileFronts(modules) {
        set({ frontStates: reconcileFronts(get().frontStates, modules) });
      },
      toggleFixtures() {
        set({ areFixturesVisible: !get().areFixturesVisible });
      },
      toggleDoors() {
        set({ areDoorsVisible: !get().areDoorsVisible });
      },
      raiseModuleLimit(modules) {
        let { moduleLimit } = get();
        if (moduleLimit === Infinity) return;
        let partCount = 0;
        while (moduleLimit < modules.length && partCount < PARTS_BUILT_PER_FRAME) {
          partCount += modules[moduleLimit].parts.length;
          moduleLimit += 1;
        }
        set({ moduleLimit: moduleLimit < modules.length ? moduleLimit : Infinity });
      },
      setResizeDrag(resizeDrag) {
        set({ resizeDrag });
      },
      advanceAnimations(frameDurationS) {
        const { transition, frontStates } = get();
        const progressStep = Math.min(frameDurationS, MAX_FRAME_DURATION_S) / ANIMATION_DURATION_S;
        if (transition) set(advanceTransition(transition, progressStep));
        const nextFrontStates = advanceFronts(frontStates, progressStep);
        if (nextFrontStates !== frontStates) set({ frontStates: nextFrontStates });
      },
    };
  });
}
