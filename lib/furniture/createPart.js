/** Returns a white board part. bandedEdges lists the names of its banded edges. */
export function createPart({ bandedEdges = [], ...fields }) {
  return {
    name: null,
    xMm: 0,
    yMm: 0,
    zMm: 0,
    finish: 'white',
    decorName: null,
    grainLocked: false,
    grainAxis: fields.plane === 'horizontal' ? 'width' : 'height',
    qty: 1,
    groupKey: null,
    motion: null,
    grooveEdge: null,
    hardwareItems: [],
    bandEdges: {
      top: bandedEdges.includes('top'),
      right: bandedEdges.includes('right'),
      bottom: bandedEdges.includes('bottom'),
      left: bandedEdges.includes('left'),
    },
    ...fields,
  };
}
