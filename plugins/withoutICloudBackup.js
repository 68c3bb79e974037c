const { withAppDelegate } = require("expo/config-plugins");

// expo-sqlite's folder, and that of platform/safetyFolder.ts. A folder's flag
// covers what is put in it later, and setting it at each launch is harmless.
const EXCLUDE_FOLDERS = `
    for name in ["SQLite", "safety-backups"] {
      var folder = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }
`;

const LAUNCH_METHOD = /didFinishLaunchingWithOptions[^{]*\{/;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents, language } = mod.modResults;
    if (language !== "swift" || !LAUNCH_METHOD.test(contents)) {
      throw new Error("Cannot keep data out of iCloud: unknown AppDelegate.");
    }
    if (!contents.includes("isExcludedFromBackup")) {
      mod.modResults.contents = contents.replace(
        LAUNCH_METHOD,
        `$&${EXCLUDE_FOLDERS}`,
      );
    }
    return mod;
  });
