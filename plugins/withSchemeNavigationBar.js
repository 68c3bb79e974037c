// A clear navigation bar needs buttons that suit the scheme from the first
// frame. expo-navigation-bar's plugin can only give both schemes one colour.
const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const {
  AndroidConfig,
  withAndroidStyles,
  withDangerousMod,
} = require("expo/config-plugins");

const IS_DAY = { values: true, "values-night": false };

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => {
  const withStyle = withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "android:windowLightNavigationBar",
      value: "@bool/is_day",
      targetApi: "27",
    });
    return mod;
  });
  return withDangerousMod(withStyle, [
    "android",
    (mod) => {
      const root = join(mod.modRequest.platformProjectRoot, "app/src/main/res");
      for (const [folder, isDay] of Object.entries(IS_DAY)) {
        mkdirSync(join(root, folder), { recursive: true });
        writeFileSync(
          join(root, folder, "scheme.xml"),
          `<resources><bool name="is_day">${isDay}</bool></resources>\n`,
        );
      }
      return mod;
    },
  ]);
};
