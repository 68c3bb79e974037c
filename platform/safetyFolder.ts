import { Directory, File, Paths } from "expo-file-system";

type StoredFile = { name: string; savedAtMs: number };

/** plugins/withoutICloudBackup.js keeps this folder out of iCloud by its name. */
const folder = () => new Directory(Paths.document, "safety-backups");

export const safetyFolder = {
  async list(): Promise<StoredFile[]> {
    if (!folder().exists) return [];
    return folder()
      .list()
      .filter((item) => item instanceof File)
      .map((file) => ({ name: file.name, savedAtMs: file.lastModified ?? 0 }));
  },

  read: (name: string): Promise<string> => new File(folder(), name).text(),

  async write(name: string, text: string): Promise<void> {
    folder().create({ idempotent: true });
    // A kill in the middle must not leave half a file under the real name.
    const draft = new File(folder(), "draft");
    draft.write(text);
    await draft.move(new File(folder(), name));
  },

  async remove(name: string): Promise<void> {
    new File(folder(), name).delete();
  },
};
