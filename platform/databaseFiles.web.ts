// expo-sqlite keeps a pool of files with random names. Each begins with a
// header that holds the name by which SQLite knows it.
import { safetyDirectory } from "./safetyFolder.web";

export const DATABASE_OFFSET = 4096;

type Movable = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const RELEASE_ATTEMPTS = 100;

/** A worker that has been ended lets go of its files a moment later. */
async function onceReleased(change: () => Promise<void>) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await change();
    } catch (error) {
      if (attempt === RELEASE_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, 40));
    }
  }
}

/** Moves, and does not copy, so that it needs no free space. */
export async function moveDatabaseFiles(name: string) {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
  const folder = await safetyDirectory();
  const handles = [];
  for await (const handle of pool.values()) handles.push(handle as Movable);
  for (const handle of handles) {
    const file = await handle.getFile();
    if (file.size <= DATABASE_OFFSET) continue;
    const isJournal = (await file.slice(0, 64).text()).includes("-journal");
    const newName = isJournal ? `${name}-journal` : name;
    await onceReleased(() => handle.move(folder, newName));
  }
  // What is left has no data, but may have a spoilt header.
  await onceReleased(() => root.removeEntry(pool.name, { recursive: true }));
}
