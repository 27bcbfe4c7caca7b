import { getModuleBox } from './moduleBox';

/** Returns design with module on the back wall, to the right of the modules at its height. */
export function addModule(design, module) {
  const box = getModuleBox(module);
  const rightEdgesMm = design.modules
    .map(getModuleBox)
    .filter((other) => other.minY < box.maxY && other.maxY > box.minY)
    .map((other) => other.maxX);
  const number = Math.max(0, ...design.modules.map((other) => other.number)) + 1;
  return {
    ...design,
    modules: [...design.modules, { ...module, number, xMm: Math.max(0, ...rightEdgesMm) }],
  };
}
