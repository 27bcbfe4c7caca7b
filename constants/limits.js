export const MIN_LENGTH_MM = 1;
export const MAX_LENGTH_MM = 10000;
export const MAX_AMOUNT_CENTS = 9999999999;
export const MAX_PERCENT = 1000;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_MODULE_COUNT = 300;
export const MAX_UNDO_STEP_COUNT = 100;
