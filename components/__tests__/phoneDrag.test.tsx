// The drag library's phone code, fed the events that a phone's views would send.
// Not through the router, whose test library replaces Reanimated with a mock.
import "react-native-gesture-handler/jestSetup";

import { DeviceEventEmitter, ScrollView, View } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { EntryList } from "@/components/set/entryList";
import { useEntryRows } from "@/hooks/useEntryRows";
import { songRow } from "@/lib/input/entryRows";
import { songDraft } from "@/test/records";

const HEIGHTS = { 1: 70, 2: 70, 3: 110, 4: 70, 5: 70 };
const GRAB_Y = 300;

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const handle = (song) =>
  screen.getByRole("button", { name: `Move Song ${song}` });
const order = () =>
  screen
    .getAllByRole("button", { name: /^Move / })
    .map(({ props }) => Number(props.accessibilityLabel.at(-1)));
const detector = () => screen.UNSAFE_getByType(GestureDetector);

function cell(song) {
  let node = handle(song);
  while (node.type !== "View" || !node.props.onLayout) node = node.parent;
  return node;
}

async function layOut() {
  let y = 100;
  for (const song of order()) {
    const layout = { x: 0, y, width: 390, height: HEIGHTS[song] };
    View.prototype.measureLayout.mockImplementation((_, answer) =>
      answer(...Object.values(layout)),
    );
    act(() => cell(song).props.onLayout({ nativeEvent: { layout } }));
    y += layout.height;
  }
  await settle();
}

/** One event at a time: `fireGestureHandler` plays only whole gestures. */
async function pan(oldState, state, down) {
  const { handlerTag } = detector().props.gesture;
  const event = { handlerTag, state, absoluteY: GRAB_Y + down };
  // A phone leaves out of the translation what came before the pan activated.
  event.translationY = down - Math.sign(down) * 40;
  act(() => {
    DeviceEventEmitter.emit("onGestureHandlerStateChange", {
      ...event,
      oldState,
    });
    if (state !== State.ACTIVE) return;
    DeviceEventEmitter.emit("onGestureHandlerEvent", event);
  });
  await settle();
}

async function grab(song) {
  await pan(State.UNDETERMINED, State.BEGAN, 0);
  fireEvent(handle(song), "touchStart");
  await settle();
}

async function drag(song, down, ending = State.END) {
  await grab(song);
  await pan(State.BEGAN, State.ACTIVE, down);
  await pan(State.ACTIVE, ending, down);
}

function expectAtRest(songs) {
  expect(order()).toEqual(songs);
  expect(screen.UNSAFE_getByType(ScrollView).props.scrollEnabled).toBe(true);
  for (const song of songs) {
    expect(getAnimatedStyle(cell(song)).transform).toEqual([{ translateY: 0 }]);
  }
}

function Editor() {
  const entries = useEntryRows(
    Object.keys(HEIGHTS).map((id) => songRow(id, songDraft(`Song ${id}`))),
  );
  return <EntryList entries={entries} header={<View />} footer={<View />} />;
}

beforeEach(async () => {
  jest.useFakeTimers();
  render(<Editor />);
  await settle();
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  const container = detector().find((node) => node.props.onLayout);
  fireEvent(container, "layout", { nativeEvent: { layout } });
  const list = screen.UNSAFE_getByType(ScrollView);
  fireEvent(list, "layout", { nativeEvent: { layout } });
  fireEvent(list, "contentSizeChange", 390, 700);
  await layOut();
});

test.each([
  [2, 54, [1, 2, 3, 4, 5]],
  [2, 56, [1, 3, 2, 4, 5]],
  [2, 146, [1, 3, 4, 2, 5]],
  [2, 900, [1, 3, 4, 5, 2]],
  [4, -56, [1, 2, 4, 3, 5]],
  [4, -900, [4, 1, 2, 3, 5]],
])("song %i, dragged by %i, leaves %j", async (song, down, songs) => {
  await drag(song, down);
  expectAtRest(songs);
});

test.each(["CANCELLED", "FAILED"])(
  "a drag that the system ends as %s puts the entry back",
  async (ending) => {
    await drag(2, 150, State[ending]);
    expectAtRest([1, 2, 3, 4, 5]);
    await drag(2, -70);
    expectAtRest([2, 1, 3, 4, 5]);
  },
);

test.each(["CANCELLED", "FAILED"])(
  "a touch that never moves and ends as %s holds nothing",
  async (ending) => {
    await drag(1, 70);
    await layOut();
    await grab(4);
    await pan(State.BEGAN, State[ending], 0);
    expectAtRest([2, 1, 3, 4, 5]);
    await drag(4, 70);
    expectAtRest([2, 1, 3, 5, 4]);
  },
);

test.each(["touchEnd", "touchCancel"])(
  "a grab heard after its gesture is let go at %s",
  async (event) => {
    act(() =>
      fireGestureHandler(detector().props.gesture, [
        { state: State.BEGAN },
        { state: State.FAILED },
      ]),
    );
    await settle();
    fireEvent(handle(2), "touchStart");
    await settle();
    const container = detector().find((node) => node.props.onLayout);
    fireEvent(container, event);
    await settle();
    expectAtRest([1, 2, 3, 4, 5]);
  },
);
