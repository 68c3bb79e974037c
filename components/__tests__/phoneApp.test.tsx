// The real routes, with each platform's own modules, on real SQLite.
import {
  AppState,
  BackHandler,
  Dimensions,
  Platform,
  StyleSheet,
} from "react-native";
import { getDocumentAsync } from "expo-document-picker";
import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import {
  act,
  fireEvent,
  renderRouter,
  screen,
  within,
} from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { openDatabaseAsync } from "expo-sqlite";
import { Picker } from "@react-native-picker/picker";

import { AppFrame } from "@/components/shell/appFrame";
import { database } from "@/db/open";
import { saveSetting } from "@/db/settings";
import { DOUBLE_TAP_GUARD } from "@/platform/touches";
import { files } from "@/test/fakeFileSystem";
import { saveFriday } from "@/test/records";
import { openTestDatabase } from "@/test/sqlite";

// Only Metro can list the routes. The testing library gives the router its own list.
jest.mock("expo-router/_ctx", () => ({}));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

const keyModule = jest.requireMock(
  "../../node_modules/expo-key-event/build/ExpoKeyEventModule",
);

let device, appStateListeners;

beforeEach(async () => {
  jest.clearAllMocks();
  files.clear();
  await database.whileClosed(async () => {});
  device = await openTestDatabase();
  openDatabaseAsync.mockResolvedValue(device.connection);
  appStateListeners = new Set();
  AppState.currentState = "active";
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name) => screen.getByRole("button", { name });
const shown = (testID) => screen.getByTestId(testID);

async function launch(initialUrl) {
  renderRouter("./app", { initialUrl, wrapper: AppFrame });
  await pass(0);
  await pass(0);
}

async function press(...names) {
  for (const name of names) {
    fireEvent.press(button(name));
    await pass(0);
    await pass(0);
  }
}

async function startFriday() {
  await saveFriday(device.database, [240, 60]);
  await launch("/set?id=Friday");
  await press("Start performance");
  await pass(1000);
}

test("a song is added and listed", async () => {
  await launch("/");
  expect(screen.getByText("No songs yet")).toBeVisible();
  await press("Add");
  fireEvent.changeText(screen.getByLabelText("Title"), "Aces High");
  fireEvent.changeText(screen.getByLabelText("Target duration"), "4.36");
  await press("Save");
  expect(shown("song-row")).toHaveTextContent("Aces High4:36");
});

test("a gig survives a relaunch, taps back, and ends in its summary", async () => {
  await startFriday();
  await press("Complete entry");
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(button("Skip")).toBeDisabled();

  screen.unmount();
  await pass(20_000);
  await launch("/settings");
  expect(shown("restore-prompt")).toHaveTextContent(
    /Song 2.*0:40.*Away for 20 s/,
  );
  await press("Resume");
  expect(screen).toHavePathname("/stage");
  for (const name of ["Skip", "Finish"]) {
    await pass(1000);
    await press(name);
  }
  expect(
    screen.getAllByTestId("entry-actual").map((text) => text.props.children),
  ).toEqual(["0:01", "0:21"]);
});

test("a second touch on the same spot is taken by the root, not by a control", async () => {
  await saveFriday(device.database, [240]);
  await launch("/sets");
  const root = screen.UNSAFE_getByProps({ ...DOUBLE_TAP_GUARD });
  const isTaken = (timestamp, pageX = 300) =>
    root.props.onStartShouldSetResponderCapture({
      nativeEvent: { pageX, pageY: 100, timestamp },
    });
  expect(isTaken(1000)).toBe(false);
  fireEvent.press(button("Duplicate"), { nativeEvent: { timestamp: 1060 } });
  await pass(0);
  expect([
    isTaken(1180),
    isTaken(1360),
    isTaken(1360, 240),
    isTaken(1460),
  ]).toEqual([true, true, false, false]);
});

test("a screen reader reaches the abort confirmation without holding", async () => {
  await startFriday();
  const event =
    Platform.OS === "ios" ? "accessibilityTap" : "accessibilityAction";
  fireEvent(button("Abort"), event, {
    nativeEvent: { actionName: "activate" },
  });
  await pass(0);
  expect(screen.getByText(/“Song 1” and everything after it/)).toBeVisible();
  fireEvent.press(screen.getAllByRole("button", { name: "Abort" }).at(-1));
  await pass(0);
  expect(
    device.raw.prepare("SELECT status FROM performances").pluck().get(),
  ).toBe("aborted");
});

test("the system's Back is swallowed on stage", async () => {
  const handlers = new Set();
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  await startFriday();
  await act(async () =>
    expect([...handlers].reverse().some((handler) => handler())).toBe(true),
  );
  expect(screen).toHavePathname("/stage");
});

test("at 200% text the countdown keeps its size and the title grows", async () => {
  await startFriday();
  const sizes = () =>
    ["stage-countdown", "stage-title"].map(
      (id) => StyleSheet.flatten(shown(id).props.style).fontSize,
    );
  const at = async (fontScale) => {
    await act(async () =>
      Dimensions.set({
        window: { width: 390, height: 844, scale: 3, fontScale },
      }),
    );
    return sizes();
  };
  const [normal, large] = [await at(1), await at(2)];
  expect(large[0]).toBe(normal[0]);
  expect(large[1]).toBeGreaterThan(normal[1]);
  expect(shown("stage-countdown").props.allowFontScaling).toBe(false);
});

test("the wake lock is asked for again on return, even after a refusal", async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error("Low battery"));
  await startFriday();
  for (const state of ["background", "active"]) {
    await act(async () =>
      appStateListeners.forEach((listener) => listener(state)),
    );
  }
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  expect(button("Skip")).toBeDisabled();
  await pass(600);
  deactivateKeepAwake.mockClear();
  for (const name of ["Skip", "Skip", "Finish"]) {
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await press(name);
    await pass(1000);
  }
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("with Keep screen awake off, no lock is taken", async () => {
  await saveSetting(device.connection, "keepAwake", false);
  await startFriday();
  expect(shown("stage-title")).toHaveTextContent("Song 1");
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
});

test("a screen reader moves a set's entry", async () => {
  await saveFriday(device.database, [240, 60]);
  await launch("/set?id=Friday");
  const handle = button("Move Song 1");
  const { name } = handle.props.accessibilityActions.find(
    ({ label }) => label === "Move down",
  );
  fireEvent(handle, "accessibilityAction", {
    nativeEvent: { actionName: name },
  });
  await pass(0);
  expect(
    within(screen.getAllByTestId("entry-row")[0]).getByText("Song 2"),
  ).toBeVisible();
});

test("a backup goes to the share sheet, and comes back through the picker", async () => {
  await saveFriday(device.database, [240]);
  await launch("/settings");
  await press("Create backup");
  const [uri, options] = shareAsync.mock.calls[0];
  expect(options).toEqual({ mimeType: "application/json" });

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press("Restore from file");
  expect(screen.queryByText("Preview")).toBeNull();

  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri }] });
  await press("Restore from file");
  expect(shown("preview-matching")).toHaveTextContent("2");
  await press("Replace");
  fireEvent.press(screen.getAllByRole("button", { name: "Replace" }).at(-1));
  await pass(0);
  expect(screen.getByText("Restore complete")).toBeVisible();
  expect([...files.keys()]).toEqual([
    expect.stringContaining("/documents/safety-backups/safety-backup-1-"),
  ]);
});

test("a database that will not open gets an explanation", async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error("disk I/O error"));
  await launch("/");
  expect(
    screen.getByText(/disk I\/O error.*Nothing has been changed/),
  ).toBeVisible();
  await press("Try again");
  expect(screen.getByText("No songs yet")).toBeVisible();
});

test("the database is opened once, however often the app is mounted", async () => {
  await launch("/");
  screen.unmount();
  await launch("/");
  expect(screen.getByText("No songs yet")).toBeVisible();
  expect(openDatabaseAsync.mock.calls).toEqual([
    ["setlist.db", { useNewConnection: true }],
  ]);
});

test("a launch with no answer says so after 5 s, and Try again opens anew", async () => {
  openDatabaseAsync.mockReturnValueOnce(new Promise(() => {}));
  await launch("/");
  await pass(5000);
  expect(screen.getByText("The storage has not answered")).toBeVisible();
  await press("Try again");
  expect(screen.getByText("No songs yet")).toBeVisible();
});

test("Start afresh sets a damaged database aside, with its log", async () => {
  for (const name of ["setlist.db", "setlist.db-wal"]) {
    files.set(`file:///documents/SQLite/${name}`, Buffer.from(name));
  }
  openDatabaseAsync.mockRejectedValueOnce(
    new Error("Error code 26: file is not a database"),
  );
  await launch("/");
  await press("Start afresh");
  fireEvent.press(
    screen.getAllByRole("button", { name: "Start afresh" }).at(-1),
  );
  await pass(0);
  await pass(0);
  expect(screen.getByText("No songs yet")).toBeVisible();
  expect([...files].map(([uri, bytes]) => `${uri} ${bytes}`)).toEqual([
    "file:///documents/safety-backups/damaged-1.db-wal setlist.db-wal",
    "file:///documents/safety-backups/damaged-1.db setlist.db",
  ]);
});

const KEY_CODES = {
  ios: { right: "79", pageUp: "75" },
  android: { right: "22", pageUp: "92" },
}[Platform.OS];

async function stomp(key, repeat = false) {
  await act(async () =>
    keyModule.emit("onKeyPress", { key: KEY_CODES[key], repeat }),
  );
  await pass(1000);
}

test("with Foot pedal off, nothing listens for keys", async () => {
  await startFriday();
  await stomp("right");
  expect(shown("stage-title")).toHaveTextContent("Song 1");
  expect(keyModule.startListening).not.toHaveBeenCalled();
});

test("a pedal completes and undoes, counts once when held, and keeps the focus", async () => {
  await saveSetting(device.connection, "footPedal", true);
  await startFriday();
  await stomp("right");
  await stomp("right", true);
  expect(shown("stage-title")).toHaveTextContent("Song 2");
  expect(keyModule.startListening).toHaveBeenCalledTimes(
    Platform.OS === "android" ? 3 : 1,
  );
  await stomp("pageUp");
  expect(shown("stage-title")).toHaveTextContent("Song 1");

  await press("Running order");
  await stomp("right");
  keyModule.startListening.mockClear();
  await press("Close");
  expect(shown("stage-title")).toHaveTextContent("Song 1");
  expect(keyModule.startListening).toHaveBeenCalledTimes(1);
});

test("the stage's search asks for a dark keyboard", async () => {
  await startFriday();
  await press("Running order");
  await press("Add song");
  expect(screen.getByPlaceholderText("Search, or type a request")).toHaveProp(
    "keyboardAppearance",
    "dark",
  );
});

test("a pasted list is imported", async () => {
  await launch("/");
  await press("Import");
  fireEvent.changeText(
    screen.getByLabelText("Paste a list"),
    "1. Low Tide - Ferry 3:50",
  );
  await pass(1000);
  await press("Add songs");
  expect(
    device.raw.prepare("SELECT title, targetSec FROM songs").raw().all().join(),
  ).toBe("Low Tide,230");
});

test("a key is picked at the end of its field", async () => {
  await launch("/song");
  if (Platform.OS === "ios") await press("Pick a key");
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "F#m");
  expect(screen.getByLabelText("Key").props.value).toBe("F#m");
});
