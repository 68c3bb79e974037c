/** A phone has all its code in one bundle. */
export async function loadLaterScripts(): Promise<void> {}
