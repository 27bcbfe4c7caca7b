export function indexModules(modules) {
  return new Map(modules.map((module) => [module.id, module]));
}

export function findModule(design, moduleId) {
  return design.modules.find((module) => module.id === moduleId);
}

/** Returns design with each of modules in place of the one with its id. It checks no collision. */
export function setModules(design, modules) {
  const modulesById = indexModules(modules);
  return {
    ...design,
    modules: design.modules.map((module) => modulesById.get(module.id) ?? module),
  };
}

export function deleteModule(design, moduleId) {
  return { ...design, modules: design.modules.filter((module) => module.id !== moduleId) };
}
