/** Screen heights of rows that a staff list keeps mounted. The default, 21, is about 200 rows. */
export const LIST_WINDOW_SIZE = 7;
