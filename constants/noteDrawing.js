import { COLORS } from './theme';

// Widths are in screen points.
export const PEN = { color: COLORS.danger, width: 2.5 };
export const DIMENSION_LINE_WIDTH = 2;

// Makes the page of react-native-signature-canvas a transparent canvas that exactly covers its view.
export const SKETCH_PAGE_CSS = `
  body, .m-signature-pad { background: transparent; }
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none; box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }`;

// That page ignores pointerId, so it would mix a second finger into the stroke. It also ignores
// pointercancel, and would keep the ink of a stroke that it never reports.
export const SKETCH_PAGE_SCRIPT = `
  for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel']) {
    window.addEventListener(type, (event) => {
      if (!event.isPrimary) event.stopPropagation();
    }, { capture: true });
  }
  document.addEventListener('pointercancel', () => clearSignature());
  true;`;
