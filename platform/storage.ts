export const DATABASE_NAME = "setlist.db";

export const JOURNAL_MODE: "WAL" | "DELETE" = "WAL";

/**
 * Android would hand out the old native object, and close it under us when its
 * first wrapper is collected.
 */
export const OPEN_OPTIONS = { useNewConnection: true };

/** A phone runs one copy of the app, so its storage is always free. */
export async function claimStorage(): Promise<void> {}
