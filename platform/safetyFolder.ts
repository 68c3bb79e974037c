import { Directory, File, Paths } from "expo-file-system";

import type { IncomingFile, Pieces } from "@/lib/files";
import { readInPieces, writeInPieces } from "./filePieces";

type StoredFile = { name: string; savedAtMs: number };

/** plugins/withoutICloudBackup.js keeps this folder out of iCloud by its name. */
export const safetyDirectory = () =>
  new Directory(Paths.document, "safety-backups");

export const safetyFolder = {
  async list(): Promise<StoredFile[]> {
    if (!safetyDirectory().exists) return [];
    return safetyDirectory()
      .list()
      .filter((item) => item instanceof File)
      .map((file) => ({ name: file.name, savedAtMs: file.lastModified ?? 0 }));
  },

  read: async (name: string): Promise<IncomingFile> =>
    readInPieces(new File(safetyDirectory(), name)),

  async write(name: string, pieces: Pieces): Promise<void> {
    safetyDirectory().create({ idempotent: true });
    // A kill in the middle must not leave half a file under the real name.
    const draft = new File(safetyDirectory(), "draft");
    await writeInPieces(draft, pieces);
    await draft.move(new File(safetyDirectory(), name));
  },

  async remove(name: string): Promise<void> {
    new File(safetyDirectory(), name).delete();
  },
};
