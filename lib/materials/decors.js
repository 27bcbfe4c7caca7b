import uniqBy from 'lodash/uniqBy';

/** Returns the fields of a decor record that a module or a part carries. */
export function toPartDecor({ id, finish, name, color }) {
  return { id, finish, name, color };
}

/** Returns decor if it belongs to finish, and otherwise null. */
export function getDecorOfFinish(decor, finish) {
  return decor?.finish === finish ? decor : null;
}

/** Returns the decor records that the joiner can pick. */
export function listOfferedDecors(decors) {
  return decors.filter((decor) => !decor.isArchived);
}

/** Returns each decor that the options, part edits or parts of modules name, once. */
export function listModuleDecors(modules) {
  const decors = modules.flatMap(({ constructionOptions, partOverrides, parts }) => [
    constructionOptions.frontDecor,
    constructionOptions.carcassDecor,
    ...[...Object.values(partOverrides), ...parts].map(({ decor }) => decor),
  ]);
  return uniqBy(decors.filter(Boolean), 'id');
}
