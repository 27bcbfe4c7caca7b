import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

function buildPath(groups) {
  return groups.map(({ points }) => `M${points.map(({ x, y }) => `${x} ${y}`).join(' ')}`).join('');
}

/**
 * The part of react-native-signature-canvas that the app uses, without a WebView. As in the
 * library's page with SKETCH_PAGE_SCRIPT, only the first finger draws, and getData answers
 * asynchronously with JSON.
 */
export default function FakeSignatureCanvas({
  ref,
  penColor,
  maxWidth,
  style,
  onBegin,
  onEnd,
  onClear,
  onGetData,
}) {
  const groupsRef = useRef([]);
  const isDrawingRef = useRef(false);
  const [path, setPath] = useState('');

  useImperativeHandle(ref, () => ({
    getData: () => setTimeout(() => onGetData(JSON.stringify(groupsRef.current))),
    clearSignature() {
      groupsRef.current = [];
      setPath('');
      onClear();
    },
  }));

  function addPoint({ nativeEvent: { offsetX, offsetY, isPrimary } }) {
    if (!isPrimary || !isDrawingRef.current) return;
    groupsRef.current.at(-1)?.points.push({ x: offsetX, y: offsetY });
    setPath(buildPath(groupsRef.current));
  }

  function beginGroup(event) {
    if (!event.nativeEvent.isPrimary) return;
    isDrawingRef.current = true;
    onBegin();
    groupsRef.current.push({ color: penColor, points: [] });
    addPoint(event);
  }

  function endGroup(event) {
    if (!event.nativeEvent.isPrimary) return;
    if (isDrawingRef.current) onEnd();
    isDrawingRef.current = false;
  }

  return (
    <View
      testID="signatureCanvas"
      style={style}
      onPointerDown={beginGroup}
      onPointerMove={addPoint}
      onPointerUp={endGroup}
    >
      <Svg width="100%" height="100%" style={styles.ink}>
        <Path d={path} fill="none" stroke={penColor} strokeWidth={2 * maxWidth} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ink: { pointerEvents: 'none' } });
