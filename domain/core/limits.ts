export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_ID_LIST_LENGTH = 50;
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';
