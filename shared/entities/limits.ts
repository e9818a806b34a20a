/** Characters in a name, a title or a category. */
export const MAX_TEXT_LENGTH = 200;

/** Entries in one list. */
export const MAX_ENTRIES = 5_000;

/** One a day for more than 50 years. */
export const MAX_SNAPSHOTS = 20_000;

/** Inputs of one calculator. */
export const MAX_INPUTS = 100;

/** All personal data as compact UTF-8 JSON. Android cannot read back a stored value of about 2 MB. */
export const MAX_DATA_BYTES = 1_000_000;

/** Leaves room for the indentation and line ends that an editor adds to the largest backup. */
export const MAX_BACKUP_BYTES = 5_000_000;
