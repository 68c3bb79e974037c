// From Android 12, allowBackup="false" no longer stops a phone-to-phone copy.
const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

// "file" is the folder that holds the database and the safety backups.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup><exclude domain="file" path="." /></cloud-backup>
  <device-transfer><exclude domain="file" path="." /></device-transfer>
</data-extraction-rules>
`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => {
  const withRulesNamed = withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    $["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });
  return withDangerousMod(withRulesNamed, [
    "android",
    (mod) => {
      const folder = join(
        mod.modRequest.platformProjectRoot,
        "app/src/main/res/xml",
      );
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, "data_extraction_rules.xml"), RULES);
      return mod;
    },
  ]);
};
