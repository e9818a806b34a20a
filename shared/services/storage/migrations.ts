/** Gets content that has not been validated. What it returns is. */
type Migration = (content: Record<string, unknown>) => Record<string, unknown>;

/**
 * The first lifts version 1 to 2, the second 2 to 3, and so on, for device data and backups alike.
 * Adding one raises the format's version. docs/data.md gives the steps.
 */
export const MIGRATIONS: readonly Migration[] = [];
