import { html } from '../../../utils/html';
import { listBandedEdges } from '../partOrientation';

const EDGE_PATHS = { top: 'M0 1h12', right: 'M11 0v12', bottom: 'M0 11h12', left: 'M1 0v12' };

/** Returns a square whose thick sides are the banded edges. */
export function renderBandingMark(bandEdges) {
  const bandingPath = listBandedEdges(bandEdges).map((edge) => EDGE_PATHS[edge]);
  return html`<svg width="11pt" height="11pt" viewBox="0 0 12 12" fill="none" stroke="#000">
    <path d="M1 1h10v10H1z" stroke="#888" stroke-width="0.4" />
    <path d="${bandingPath}" stroke-width="2" />
  </svg>`;
}
