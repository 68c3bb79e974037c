// Generates the Android and iOS projects, which takes no SDK, and reads them.
import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { expect, test } from "@playwright/test";

const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));

let folder;
test.beforeEach(() => (folder = mkdtempSync(join(tmpdir(), "setlist-"))));
test.afterEach(() => rmSync(folder, { recursive: true }));

function prebuild(platform, env = {}) {
  for (const path of ["package.json", "app.config.ts", "plugins", "assets"]) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  symlinkSync(
    resolve("node_modules"),
    join(folder, "node_modules"),
    "junction",
  );
  const cli = resolve("node_modules/expo/bin/cli");
  execFileSync("node", [cli, "prebuild", "--no-install", "-p", platform], {
    cwd: folder,
    stdio: "pipe",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      FEEDBACK_URL: "",
      APP_VARIANT: "",
      ...env,
    },
  });
  return (path) => readFileSync(join(folder, path), "utf8");
}

function permissions(manifest) {
  const tags = [...manifest.matchAll(/<uses-permission[^>]*\.(\w+)"[^>]*>/g)];
  const named = (isRemoved) =>
    tags
      .filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved)
      .map(([, name]) => name)
      .sort();
  return { asked: named(false), removed: named(true) };
}

test("an Android release has no network, storage, overlay or backup", () => {
  const read = prebuild("android");
  const manifest = read(MANIFEST);
  expect(permissions(manifest)).toEqual({
    asked: ["VIBRATE"],
    removed: [
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ],
  });
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:screenOrientation="unspecified"');
  expect(manifest).toContain(
    'dataExtractionRules="@xml/data_extraction_rules"',
  );
  expect(
    read("android/app/src/main/res/xml/data_extraction_rules.xml"),
  ).toContain('<device-transfer><exclude domain="file"');
});

for (const env of [
  { APP_VARIANT: "development" },
  { FEEDBACK_URL: "https://feedback.example" },
]) {
  test(`Android gets the network with ${Object.keys(env)}`, () => {
    const { asked } = permissions(prebuild("android", env)(MANIFEST));
    expect(asked).toEqual(["INTERNET", "VIBRATE"]);
  });
}

test("Android keeps its Activity when a pedal pairs or a setting changes", () => {
  const [, changes] = prebuild("android")(MANIFEST).match(
    /configChanges="([^"]*)"/,
  );
  expect(changes.split("|")).toEqual(
    expect.arrayContaining([
      ...["keyboard", "keyboardHidden", "navigation", "touchscreen"],
      ...["orientation", "screenSize", "uiMode", "fontScale"],
      ...["fontWeightAdjustment", "locale", "layoutDirection", "mcc", "mnc"],
    ]),
  );
  expect(changes).not.toContain("density");
});

test("Android's navigation bar is clear, with buttons that suit the scheme", () => {
  const read = prebuild("android");
  const resource = (path) => read(`android/app/src/main/res/${path}.xml`);
  const styles = resource("values/styles");
  expect(styles).toContain("xmlns:tools=");
  expect(styles).toMatch(/android:enforceNavigationBarContrast"[^>]*>false</);
  expect(styles).toMatch(/windowLightNavigationBar"[^>]*>@bool\/is_day</);
  expect(resource("values/scheme")).toContain('"is_day">true<');
  expect(resource("values-night/scheme")).toContain('"is_day">false<');
});

test("iOS starts the app's code from a scene, once", () => {
  const read = prebuild("ios");
  expect(read("ios/SetlistTimer/Info.plist")).toMatch(
    /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/,
  );
  const appDelegate = read("ios/SetlistTimer/AppDelegate.swift");
  expect(appDelegate).toContain("ExpoReactNativeFactoryProvider {");
  expect(appDelegate).toContain("reactNativeFactory = factory");
  expect(appDelegate).not.toMatch(/startReactNative|UIWindow\(/);
});

test("iOS keeps data out of iCloud before the app's code starts, and rotates", () => {
  const read = prebuild("ios");
  expect(read("ios/SetlistTimer/AppDelegate.swift")).toMatch(
    /didFinishLaunchingWithOptions[^}]*"SQLite", "safety-backups"[^}]*isExcludedFromBackup = true[^]*ReactNativeDelegate\(\)/,
  );
  const plist = read("ios/SetlistTimer/Info.plist");
  expect(plist).toContain("UIInterfaceOrientationLandscapeLeft");
  expect(plist).not.toContain("UIFileSharingEnabled");
});

test("native libraries are at the versions that Expo expects", () => {
  const expected = readJson("node_modules/expo/bundledNativeModules.json");
  const known = Object.entries(readJson("package.json").dependencies).filter(
    ([name]) => name in expected,
  );
  expect(known.length).toBeGreaterThan(20);
  expect(known).toEqual(known.map(([name]) => [name, expected[name]]));
});
