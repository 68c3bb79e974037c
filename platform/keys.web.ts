import { useEffect, useEffectEvent } from "react";

import type { OnKey } from "./keys";

/** expo-key-event's web build cannot keep a key from scrolling the page. */
export function useKeys(onKey: OnKey) {
  const hear = useEffectEvent((event: KeyboardEvent) => {
    const isShortcut = event.altKey || event.ctrlKey || event.metaKey;
    if (event.repeat || isShortcut) return;
    if (onKey(event.key)) event.preventDefault();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => hear(event);
    window.addEventListener("keydown", listener, { capture: true });
    return () =>
      window.removeEventListener("keydown", listener, { capture: true });
  }, []);
}
