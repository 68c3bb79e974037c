import { useEffect, useEffectEvent } from "react";
import { useKeyEventListener } from "expo-key-event";

import { clock } from "./clock";

/** Returns whether it has a use for the key. A held key is heard once. */
export type OnKey = (key: string) => boolean;

/**
 * Hears a hardware keyboard while mounted. The library listens through a hidden
 * view that takes the focus only as it starts, so it is started again whenever
 * the focus may have moved.
 */
export function useKeys(onKey: OnKey) {
  const listening = useKeyEventListener(
    (event) => {
      if (!event.repeat) onKey(event.key);
      // Android passes the key on, and an arrow then moves the focus.
      if (process.env.EXPO_OS === "android") takeFocus();
    },
    // Only with the modifiers does it say which events are repeats.
    { captureModifiers: true, preventReload: true },
  );

  function takeFocus() {
    listening.stopListening();
    listening.startListening();
  }

  const onReturn = useEffectEvent(takeFocus);
  useEffect(
    () => clock.onAppActiveChange((isActive) => isActive && onReturn()),
    [],
  );
}
