// The router cannot veto the browser's Back, so a listener ahead of the
// router's own hides the step from it and walks forward again.
const handlers: (() => void)[] = [];
const lengthAtLaunch = history.length;
let hasSpareEntry = false;
let isReturning = false;

window.addEventListener(
  "popstate",
  (event) => {
    const onBack = handlers.at(-1);
    if (!onBack && !isReturning) return;
    event.stopImmediatePropagation();
    isReturning = !isReturning;
    if (isReturning) history.forward();
    else onBack?.();
  },
  { capture: true },
);

export function interceptBack(onBack: () => void): () => void {
  // From the page's first entry, Back would leave the page unasked.
  if (!hasSpareEntry && history.length === lengthAtLaunch) {
    history.pushState(history.state, "");
  }
  hasSpareEntry = true;
  handlers.push(onBack);
  return () => handlers.splice(handlers.lastIndexOf(onBack), 1);
}
