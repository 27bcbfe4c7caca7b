import { FINISH_COLORS } from '../../constants/theme';

const FRONT_ROLES = ['door', 'drawerFront'];

/** Returns the #RRGGBB colour in which every view draws part. */
export function getPartColor(module, part) {
  if (part.finish !== 'coloured') return FINISH_COLORS[part.finish];
  const { frontShade, carcassShade } = module.constructionOptions;
  return (FRONT_ROLES.includes(part.role) ? frontShade : carcassShade) ?? FINISH_COLORS.coloured;
}
