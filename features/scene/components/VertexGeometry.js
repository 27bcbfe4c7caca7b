import uniqueId from 'lodash/uniqueId';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

const keysByVertexArrays = new WeakMap();

function getKey(vertexArrays) {
  if (!keysByVertexArrays.has(vertexArrays)) keysByVertexArrays.set(vertexArrays, uniqueId());
  return keysByVertexArrays.get(vertexArrays);
}

function DisposableGeometry({ ref, indices, attributes, children }) {
  const geometryRef = useRef(null);
  useImperativeHandle(ref, () => geometryRef.current, []);

  // Fiber detaches the attributes before it disposes of a geometry, so three never deletes their
  // buffers, and expo-gl does not garbage-collect them. This cleanup runs while they are attached.
  useLayoutEffect(() => {
    const geometry = geometryRef.current;
    return () => geometry.dispose();
  }, []);

  return (
    <bufferGeometry ref={geometryRef}>
      <bufferAttribute attach="index" args={[indices, 1]} />
      {Object.entries(attributes).map(([name, { array, itemSize }]) => (
        <bufferAttribute key={name} attach={`attributes-${name}`} args={[array, itemSize]} />
      ))}
      {children}
    </bufferGeometry>
  );
}

/** The geometry of a mesh. New vertexArrays replace it, along with its cached bounding sphere. */
export default function VertexGeometry({ vertexArrays, ...props }) {
  return <DisposableGeometry key={getKey(vertexArrays)} {...vertexArrays} {...props} />;
}
