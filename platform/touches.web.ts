// react-native-web presses on the browser's click, whoever the responder is,
// and dialogs lie outside the root view. So the guard listens on the window.
import { createDoubleTapJudge } from "@/lib/doubleTap";
import type * as Phone from "./touches";

const judge = createDoubleTapJudge();
let isRepeat = false;

/** A click made by a keyboard or a screen reader counts no presses. */
const isByPointer = (event: object) => "detail" in event && event.detail !== 0;

window.addEventListener(
  "pointerdown",
  ({ clientX: x, clientY: y, timeStamp: atMs }) => {
    isRepeat = judge.begin({ x, y, atMs });
  },
  { capture: true },
);

// It is `mousedown`, after a touch too, that moves the focus or opens a list.
for (const type of ["mousedown", "click"]) {
  window.addEventListener(
    type,
    (event) => {
      if (!isRepeat || !isByPointer(event)) return;
      event.preventDefault();
      event.stopPropagation();
      if (type === "click") isRepeat = false;
    },
    { capture: true },
  );
}

export const DOUBLE_TAP_GUARD: typeof Phone.DOUBLE_TAP_GUARD = {};

export const notePress: typeof Phone.notePress = (event) =>
  event && isByPointer(event.nativeEvent) ? judge.press(event.timeStamp) : null;

export const forgetPress = judge.forget;
