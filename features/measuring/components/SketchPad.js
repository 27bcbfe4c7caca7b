import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { PEN, SKETCH_PAGE_CSS, SKETCH_PAGE_SCRIPT } from '../../../constants/noteDrawing';
import { useDoubleTapGuard } from '../../../contexts/DoubleTapContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { clampPoint } from '../../../lib/measuring/geometry';
import { convertToPagePoint } from '../../../lib/measuring/page';
import { createStroke } from '../../../lib/measuring/strokes';

const WEB_VIEW_PROPS = { startInLoadingState: false, injectedJavaScript: SKETCH_PAGE_SCRIPT };

/**
 * Captures freehand strokes over the canvas and passes each to onStroke in page coordinates.
 *
 * Clearing the pad after each stroke could interrupt the next one, as its messages are asynchronous.
 * So its ink stays, over the identical SVG, until the view moves or strokeCount falls.
 */
export default function SketchPad({ panZoom, strokeCount, onStroke }) {
  const { SignatureCanvas } = useServices();
  const { showError } = useToast();
  const { acceptTap } = useDoubleTapGuard();
  const { size, viewport, liveViewport } = panZoom;
  const padRef = useRef(null);
  // The pad starts a point group at each first touch, including that of a pinch.
  const groupsRef = useRef({ startedCount: 0, endedIndexes: [] });
  const strokeCountRef = useRef(strokeCount);

  const clearPad = useCallback(() => {
    if (groupsRef.current.startedCount > 0) padRef.current.clearSignature();
  }, []);

  useEffect(clearPad, [clearPad, viewport.scale, viewport.offsetX, viewport.offsetY]);

  useEffect(() => {
    if (strokeCount < strokeCountRef.current) clearPad();
    strokeCountRef.current = strokeCount;
  }, [clearPad, strokeCount]);

  // The pad is also empty after it loads again, as it does when iOS has ended its process.
  function resetGroups() {
    groupsRef.current = { startedCount: 0, endedIndexes: [] };
  }

  function handleBegin() {
    groupsRef.current.startedCount += 1;
  }

  function handleEnd() {
    const isPinch = !isEqual(liveViewport.get(), viewport);
    if (isPinch) return;
    if (!acceptTap(padRef)) return clearPad();
    groupsRef.current.endedIndexes.push(groupsRef.current.startedCount - 1);
    padRef.current.getData();
  }

  function handleData(json) {
    const endedIndexes = groupsRef.current.endedIndexes.splice(0);
    const endedGroups = JSON.parse(json).filter((_, index) => endedIndexes.includes(index));
    const convertPoint = (point) => convertToPagePoint(viewport, clampPoint(point, size));
    endedGroups.forEach(({ points }) => onStroke(createStroke(points.map(convertPoint))));
  }

  return (
    <SignatureCanvas
      ref={padRef}
      penColor={PEN.color}
      minWidth={PEN.width / 2}
      maxWidth={PEN.width / 2}
      minDistance={2}
      style={StyleSheet.absoluteFill}
      webStyle={SKETCH_PAGE_CSS}
      webviewContainerStyle={styles.webView}
      webviewProps={WEB_VIEW_PROPS}
      onBegin={handleBegin}
      onEnd={handleEnd}
      onGetData={handleData}
      onClear={resetGroups}
      onLoadEnd={resetGroups}
      onError={showError}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
