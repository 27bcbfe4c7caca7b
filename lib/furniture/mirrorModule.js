import minBy from 'lodash/minBy';
import omitBy from 'lodash/omitBy';
import pickBy from 'lodash/pickBy';
import { buildBody } from './builders/buildBody';
import { rebuildModule } from './buildModuleParts';
import { requireUndamaged } from './damage';
import { createTooSmallError } from './minimumSize';
import { getPartBox } from './partGeometry';
import { getBoardKey, getOppositePieceKey, isCustomKey, swapSides } from './partKeys';
import { changeSplit, mapZones, setRootZone } from './zones/zoneTree';

function mirrorZone(zone) {
  const { front, split } = zone;
  const handed = front?.hingeSide
    ? { ...zone, front: { ...front, hingeSide: swapSides(front.hingeSide) } }
    : zone;
  if (split?.axis !== 'x') return handed;
  return changeSplit(handed, {
    childZones: [...split.childZones].reverse(),
    dividers: [...split.dividers].reverse(),
  });
}

/** Returns the one of mirroredSpecs that stands nearest to the reflection of spec. */
function findReflection({ type, box }, mirroredSpecs, widthMm) {
  return minBy(
    mirroredSpecs.filter((other) => other.type === type),
    ({ box: other }) =>
      Math.abs(widthMm - box.maxX - other.minX) +
      Math.abs(box.minY - other.minY) +
      Math.abs(box.minZ - other.minZ),
  );
}

/** The left and right edges of a part in the side plane are its back and front, which stay. */
function mirrorBandEdges(override, plane) {
  const { bandEdges } = override;
  if (!bandEdges || plane === 'side') return override;
  return { ...override, bandEdges: { ...bandEdges, left: bandEdges.right, right: bandEdges.left } };
}

function mirrorCustomPart(override, widthMm) {
  if (!override.plane) return override;
  return { ...mirrorBandEdges(override, override.plane), xMm: widthMm - getPartBox(override).maxX };
}

function buildUneditedSpecs(module) {
  const unedited = { ...module, partOverrides: {} };
  const { specs, spaceError } = buildBody(unedited);
  if (spaceError) throw createTooSmallError(unedited, spaceError);
  return specs;
}

/** Returns the overrides of module, each moved to the reflection of its part in mirrored. */
function mirrorOverrides(module, mirrored) {
  const entries = Object.entries(module.partOverrides);
  if (entries.length === 0) return {};
  const [specs, mirroredSpecs] = [module, mirrored].map(buildUneditedSpecs);
  return Object.fromEntries(
    entries.flatMap(([key, override]) => {
      if (isCustomKey(key)) return [[key, mirrorCustomPart(override, module.widthMm)]];
      const spec = specs.find((other) => other.key === getBoardKey(key));
      if (!spec) return [];
      const reflection = findReflection(spec, mirroredSpecs, module.widthMm);
      const movedKey = reflection.key + key.slice(spec.key.length);
      const mirroredKey = spec.plane === 'side' ? movedKey : getOppositePieceKey(movedKey);
      return [[mirroredKey, mirrorBandEdges(override, spec.plane)]];
    }),
  );
}

/** Returns flipped, which is module with any outer parts swapped, with the other hand inside. */
function mirrorInside(module, flipped) {
  const { blindSide } = flipped.constructionOptions;
  const handed = {
    ...flipped,
    constructionOptions: {
      ...flipped.constructionOptions,
      blindSide: blindSide && swapSides(blindSide),
    },
  };
  const mirrored = module.interior
    ? setRootZone(handed, mapZones(module.interior.rootZone, mirrorZone))
    : handed;
  return { ...mirrored, partOverrides: mirrorOverrides(module, mirrored) };
}

/** Returns module, not yet rebuilt, mirrored between its covers and fillers, which stay. */
export function mirrorCarcass(module) {
  const isOuterKey = (_, key) => /^(left|right)(Cover|Filler)/.test(key);
  const inner = { ...module, partOverrides: omitBy(module.partOverrides, isOuterKey) };
  const mirrored = mirrorInside(inner, inner);
  const outerOverrides = pickBy(module.partOverrides, isOuterKey);
  return { ...mirrored, partOverrides: { ...mirrored.partOverrides, ...outerOverrides } };
}

/** Returns the other hand of module. Each edit moves with its part. */
export function mirrorModule(module) {
  requireUndamaged(module);
  const { leftCover, rightCover, constructionOptions: options } = module;
  const flipped = {
    ...module,
    leftCover: rightCover,
    rightCover: leftCover,
    constructionOptions: {
      ...options,
      leftFillerMm: options.rightFillerMm,
      rightFillerMm: options.leftFillerMm,
    },
  };
  return rebuildModule(mirrorInside(module, flipped));
}
