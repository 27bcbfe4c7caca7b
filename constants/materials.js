export const BOARD_FINISHES = ['white', 'coloured', 'woodgrain'];

// The grain runs along sheetWidthMm.
export const DEFAULT_SHEET_SIZE = { sheetWidthMm: 2750, sheetHeightMm: 1840 };
