// Stand-ins for the phone's native modules. SQLite itself is real.
jest.mock("expo-crypto", () => ({
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
}));
jest.mock("react-native-quick-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Heavy: "heavy" },
  impactAsync: jest.fn(async () => {}),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-file-system", () => jest.requireActual("./fakeFileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-navigation-bar", () => ({
  NavigationBar: { setStyle: jest.fn() },
}));
// The library's own JavaScript runs, on a stand-in for its native module.
jest.mock("../node_modules/expo-key-event/build/ExpoKeyEventModule", () => {
  const { EventEmitter } = jest.requireActual("expo");
  return Object.assign(new EventEmitter(), {
    startListening: jest.fn(),
    stopListening: jest.fn(),
  });
});
