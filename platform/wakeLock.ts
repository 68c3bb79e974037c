import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { clock } from "./clock";
import { newId } from "./ids";

/** Keeps the screen on until the function it returns is called. */
export function holdScreenAwake(): () => void {
  const tag = newId();
  // In order, so that a slow request cannot land after the release. Any step
  // may be refused, as on a low battery; the next return to the app asks again.
  let steps = Promise.resolve();
  const enqueue = (step: (tag: string) => Promise<void>) => {
    steps = steps.then(() => step(tag)).catch(() => {});
  };

  enqueue(activateKeepAwakeAsync);
  const stopWatching = clock.onAppActiveChange((isActive) => {
    if (!isActive) return;
    // Android ignores a request while it believes that one is held.
    enqueue(deactivateKeepAwake);
    enqueue(activateKeepAwakeAsync);
  });
  return () => {
    stopWatching();
    enqueue(deactivateKeepAwake);
  };
}
