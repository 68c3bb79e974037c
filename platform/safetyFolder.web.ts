import { readInPieces } from "./blobPieces";
import type { safetyFolder as phoneFolder } from "./safetyFolder";

export async function safetyDirectory() {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle("safety-backups", { create: true });
}

export const safetyFolder: typeof phoneFolder = {
  async list() {
    const files = [];
    for await (const handle of (await safetyDirectory()).values()) {
      if (handle.kind !== "file") continue;
      const { name, size, lastModified } = await handle.getFile();
      // A write lands whole when it closes; one cut short leaves an empty file.
      if (size > 0) files.push({ name, savedAtMs: lastModified });
    }
    return files;
  },

  async read(name) {
    const handle = await (await safetyDirectory()).getFileHandle(name);
    return readInPieces(await handle.getFile());
  },

  async write(name, pieces) {
    const handle = await (
      await safetyDirectory()
    ).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    try {
      for await (const piece of pieces)
        await stream.write(piece as BufferSource);
      await stream.close();
    } catch (error) {
      // An open stream would keep the file from being removed.
      await stream.abort().catch(() => {});
      throw error;
    }
  },

  remove: async (name) => (await safetyDirectory()).removeEntry(name),
};
