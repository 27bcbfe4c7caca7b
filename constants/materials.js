export const BOARD_FINISHES = ['white', 'coloured', 'woodgrain'];
// Bought cut to size from a glazier, by the square metre.
export const GLAZING_FINISHES = ['glass', 'mirror'];
export const GLAZING_COLORS = { glass: '#CFE6EA', mirror: '#C3D3DE' };

// The grain runs along sheetWidthMm.
export const DEFAULT_SHEET_SIZE = { sheetWidthMm: 2750, sheetHeightMm: 1840 };

// The thicknesses that can be glued up from two blanks.
export const DOUBLED_THICKNESSES_MM = [30, 36];

export const BAND_THICKNESSES_MM = [0.45, 1, 2];
export const MAX_BAND_OVERLENGTH_MM = 200;
