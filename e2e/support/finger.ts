/**
 * Real touches, each with the time that the screen would have stamped on it.
 * A double tap is then as quick on a loaded machine as on an idle one.
 */
export async function createFinger(page) {
  const devTools = await page.context().newCDPSession(page);
  const send = (type, touchPoints, atMs) =>
    devTools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints,
      timestamp: atMs / 1000,
    });
  const down = (spot, atMs = Date.now()) => send("touchStart", [spot], atMs);
  const up = (atMs = Date.now()) => send("touchEnd", [], atMs);
  return {
    down,
    up,
    /** Resolves to the time of the lift. */
    async tap(spot, atMs = Date.now()) {
      await down(spot, atMs);
      await up(atMs + 40);
      return atMs + 40;
    },
  };
}

export async function centreOf(target) {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
