export const CURRENCY_SYMBOLS = { BRL: 'R$', USD: '$', EUR: '€', GBP: '£' };

// Each language is named in itself, so that its speaker finds it in any interface language.
export const LANGUAGE_NAMES = { 'pt-BR': 'Português', en: 'English' };

export const MAX_LOGO_SIZE_PX = 800;
export const MAX_KERF_MM = 20;
export const MAX_VALIDITY_DAYS = 365;

// MIN_SHEET_SIZE_MM exceeds twice MAX_TRIM_MM, so every sheet keeps a usable area.
export const MAX_TRIM_MM = 100;
export const MIN_SHEET_SIZE_MM = 300;
