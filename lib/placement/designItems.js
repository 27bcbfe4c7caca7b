// An item is a module or an obstacle. Both have an id, a position, a rotation and a size.
import sortBy from 'lodash/sortBy';
import { getModuleTraits } from '../furniture/traits';
import { getObstacleTraits, isObstacle } from '../rooms/obstacleTypes';
import { getItemWall } from './walls';

export function indexItems(items) {
  return new Map(items.map((item) => [item.id, item]));
}

export function listItems({ modules, obstacles }) {
  return [...modules, ...obstacles];
}

export function listModulesOnWall({ modules }, wall) {
  return modules.filter((module) => getItemWall(module) === wall);
}

export function listPanels(design, wall) {
  return listModulesOnWall(design, wall).filter(
    (module) => getModuleTraits(module).body === 'panel',
  );
}

export function findModule(design, moduleId) {
  return design.modules.find((module) => module.id === moduleId);
}

export function findItem(design, itemId) {
  return findModule(design, itemId) ?? design.obstacles.find(({ id }) => id === itemId);
}

/** Returns design with each of items in place of the one with its id. It checks no collision. */
export function setItems(design, items) {
  if (items.length === 0) return design;
  const itemsById = indexItems(items);
  const getNextItem = (item) => itemsById.get(item.id) ?? item;
  return {
    ...design,
    modules: design.modules.map(getNextItem),
    obstacles: items.some(isObstacle) ? design.obstacles.map(getNextItem) : design.obstacles,
  };
}

/** Returns design with a new item, in the order in which a design is read. */
export function insertItem(design, item) {
  return isObstacle(item)
    ? { ...design, obstacles: sortBy([...design.obstacles, item], 'id') }
    : { ...design, modules: [...design.modules, item] };
}

export function deleteItem(design, itemId) {
  const isKept = ({ id }) => id !== itemId;
  return {
    ...design,
    modules: design.modules.filter(isKept),
    obstacles: design.obstacles.filter(isKept),
  };
}

/** Returns 'floor', 'wall' or 'ceiling'. */
export function getMountingType(item) {
  return (isObstacle(item) ? getObstacleTraits(item) : getModuleTraits(item)).mountingType;
}

/** Returns whether item stands on feet or a plinth. */
export function hasSupport(item) {
  return !isObstacle(item) && item.constructionOptions.support !== 'none';
}

/** Returns the values with which a message names item as its subject. */
export function describeSubject(item) {
  return { subjectKey: `design.subjects.${item.type ?? 'module'}`, number: item.number };
}

/** Returns the values with which a message names item, or else boundary, as what is in the way. */
export function describeBlocker(item, boundary = 'wall') {
  const name = item ? (item.type ?? 'blockingModule') : boundary;
  return { blockerKey: `design.subjects.${name}`, blockerNumber: item?.number };
}
