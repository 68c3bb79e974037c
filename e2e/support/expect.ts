import { expect as plainExpect } from "@playwright/test";

/** Runs in the page: names whatever a finger would meet in the element's place. */
function coverOf([element]) {
  if (!element) return null;
  element.scrollIntoView({ block: "nearest", inline: "nearest" });
  const { left, top, width, height } = element.getBoundingClientRect();
  if (width * height === 0) return element.textContent ? "no size" : null;
  const hit = document.elementFromPoint(left + width / 2, top + height / 2);
  if (!hit) return "off the screen";
  // A disabled control lets touches through to its parent.
  const isReached =
    element.contains(hit) ||
    (element.closest("[aria-disabled=true]") && hit.contains(element));
  return isReached ? null : hit.outerHTML.slice(0, 200);
}

const ABOUT_WHAT_IS_SEEN = [
  "toBeVisible",
  "toHaveText",
  "toContainText",
  "toHaveValue",
];

/** Playwright's, except that what is asserted to show must also be touchable. */
export const expect = new Proxy(plainExpect, {
  apply(_, __, [subject, message]) {
    const matchers = plainExpect(subject, message);
    if (!subject?.evaluateAll) return matchers;
    return new Proxy(matchers, {
      get: (_, name) =>
        ABOUT_WHAT_IS_SEEN.includes(name)
          ? async (...args) => {
              await matchers[name](...args);
              await plainExpect
                .poll(
                  () => subject.evaluateAll(coverOf),
                  `${subject} is covered`,
                )
                .toBeNull();
            }
          : matchers[name],
    });
  },
});
