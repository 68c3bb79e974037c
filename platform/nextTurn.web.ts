import type { nextTurn as onPhone } from "./nextTurn";

/** A message, because a hidden tab runs its timers only once a second. */
export const nextTurn: typeof onPhone = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
