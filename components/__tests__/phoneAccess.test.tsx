// What the web build cannot show: screen readers, keypads and system bars.
import {
  AccessibilityInfo,
  Appearance,
  Platform,
  StyleSheet,
} from "react-native";
import { NavigationBar } from "expo-navigation-bar";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { Countdown } from "@/components/stage/countdown";
import { StageSurface } from "@/components/stage/stageSurface";
import { Button } from "@/components/ui/button";
import { Confirmation } from "@/components/ui/confirmation";
import { FailureNotice } from "@/components/ui/failureNotice";
import { Field } from "@/components/ui/field";
import { WithPortalHost } from "@/components/ui/portal";
import { ProgressLine } from "@/components/ui/progressLine";
import { layOutStage } from "@/lib/stage/layout";

jest.mock("@/hooks/useServices", () => ({ useServices: () => ({}) }));
jest.mock("@/hooks/useStage", () => ({
  useCurrentEntry: () => undefined,
  useLive: (select) =>
    select({
      timer: { phase: "running" },
      readout: { countdownSec: 225, progress: 0 },
    }),
}));

jest.mock("react-native/Libraries/Utilities/Appearance", () => ({
  getColorScheme: () => "light",
  addChangeListener: jest.fn(() => ({ remove() {} })),
}));

const schemeListeners = Appearance.addChangeListener.mock.calls.flat();
const changeScheme = () => schemeListeners.forEach((listener) => listener({}));

beforeEach(() => jest.clearAllMocks());

const heard = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([text]) => text,
  );

describe("a screen reader", () => {
  test("says a field's error once, with its label, and again when it changes", () => {
    render(<Field label="BPM" />);
    screen.rerender(<Field label="BPM" error="Enter a number" />);
    screen.rerender(<Field label="BPM" error="Enter a number" value="x" />);
    screen.rerender(<Field label="BPM" error="Too fast" />);
    expect(heard()).toEqual(["BPM: Enter a number", "BPM: Too fast"]);
  });

  test("says a failure, its cause and that it can be retried", () => {
    const failure = { message: "Not saved.", detail: "Disk full", retry() {} };
    render(<FailureNotice failure={failure} />);
    expect(heard()).toEqual(["Not saved.\nDisk full\nRetry is available."]);
    // Android would say a live region a second time.
    expect(JSON.stringify(screen.toJSON())).not.toMatch(/aria-live|LiveRegion/);
  });

  test("says each step of a long job", () => {
    render(<ProgressLine step="Checking…" />);
    screen.rerender(<ProgressLine step="Restoring…" />);
    expect(heard()).toEqual(["Checking…", "Restoring…"]);
  });

  test("cannot leave a confirmation until it closes", () => {
    const onClose = jest.fn();
    const page = (isAsking) => (
      <WithPortalHost>
        <Button label="Behind" onPress={() => {}} />
        {isAsking && (
          <Confirmation title="Sure?" verb="Delete" onClose={onClose} />
        )}
      </WithPortalHost>
    );
    const behind = (options) => screen.queryByText("Behind", options);
    render(page(true));
    expect(screen.getByRole("button", { name: "Delete" })).toBeVisible();

    // Testing Library honours aria-modal, which a phone's View ignores.
    let cover = behind({ includeHiddenElements: true });
    while (cover && !cover.props["aria-hidden"]) cover = cover.parent;
    expect(cover?.props.collapsable).toBe(false);

    fireEvent(screen.getByText("Sure?"), "accessibilityEscape");
    expect(onClose).toHaveBeenCalled();
    screen.rerender(page(false));
    expect(behind()).toBeVisible();
  });
});

test.each([
  [{ variant: "duration" }, Platform.OS === "ios" ? "done" : "next"],
  [{ inputMode: "numeric" }, Platform.OS === "ios" ? "done" : "next"],
  [{}, "next"],
  [{ multiline: true }, undefined],
])("the return key of a field with %j is %s", (props, key) => {
  render(<Field label="Field" {...props} />);
  expect(screen.getByLabelText("Field").props.enterKeyHint).toBe(key);
});

test("the digits are centred in their box, though their line is taller", () => {
  const layout = layOutStage(844, 390, 1);
  render(<Countdown layout={layout} />);
  const { fontSize, lineHeight, height, marginVertical } = StyleSheet.flatten(
    screen.getByTestId("stage-countdown").props.style,
  );
  // iOS centres text only in a line that is as tall as the font's own.
  if (Platform.OS === "ios")
    expect(lineHeight).toBeGreaterThanOrEqual(fontSize * 1.3);
  expect(height).toBe(lineHeight);
  expect(height + 2 * (marginVertical ?? 0)).toBe(layout.countdownHeight);
});

test("Android's navigation bar suits the stage, then follows the scheme", () => {
  render(<StageSurface>{null}</StageSurface>);
  changeScheme();
  screen.unmount();
  changeScheme();
  expect(NavigationBar.setStyle.mock.calls.flat()).toEqual(
    Platform.OS === "android" ? ["light", "auto", "auto"] : [],
  );
});
