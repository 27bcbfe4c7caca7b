import { FINISH_COLORS } from '../../constants/theme';

const FRONT_MATERIAL_ROLES = ['door', 'drawerFront', 'cover', 'filler', 'plinth', 'slat'];

/** Returns the #RRGGBB colour in which every view draws part. */
export function getPartColor(module, part) {
  if (part.finish !== 'coloured') return FINISH_COLORS[part.finish];
  // A part takes the shade of the material with its decor. Its role decides if both have it.
  const options = module.constructionOptions;
  const materials = FRONT_MATERIAL_ROLES.includes(part.role)
    ? ['front', 'carcass']
    : ['carcass', 'front'];
  const material =
    materials.find(
      (name) =>
        options[`${name}Finish`] === 'coloured' && options[`${name}DecorName`] === part.decorName,
    ) ?? materials[0];
  return options[`${material}Shade`] ?? FINISH_COLORS.coloured;
}
