// The router cannot veto the browser's Back, so a listener ahead of the
// router's own hides the step from it and walks forward again.
const handlers: (() => void)[] = [];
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
  handlers.push(onBack);
  return () => handlers.splice(handlers.lastIndexOf(onBack), 1);
}
