export const DATABASE_NAME = "setlist.db";

export const JOURNAL_MODE: "WAL" | "DELETE" = "WAL";

/** A phone runs one copy of the app, so its storage is always free. */
export async function claimStorage(): Promise<void> {}
