import { expect } from "@playwright/test";

const ROW = '[data-testid="entry-row"]';

/** Input goes through the browser itself, which decides whether it scrolls. */
const HANDS = {
  async touch(page) {
    const session = await page.context().newCDPSession(page);
    const send = (type, ...touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });
    return {
      down: (x, y) => send("touchStart", { x, y }),
      move: (x, y) => send("touchMove", { x, y }),
      up: () => send("touchEnd"),
      cancel: () => send("touchCancel"),
    };
  },
  async mouse({ mouse }) {
    return {
      down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
      move: (x, y) => mouse.move(x, y),
      up: () => mouse.up(),
    };
  },
};

/**
 * The set editor's list under one hand. Titles repeat, so an entry is known by
 * the length typed in it. `order` is what the list ought to show.
 */
export class DraggedList {
  static async open(app, handName) {
    await expect(app.id("entry-row").first()).toBeVisible();
    const scroller = await app.page.evaluateHandle((selector) => {
      let node = document.querySelector(selector);
      while (getComputedStyle(node).overflowY !== "auto") {
        node = node.parentElement;
      }
      return node;
    }, ROW);
    const hand = await HANDS[handName](app.page);
    return Object.assign(new DraggedList(), { app, scroller, hand });
  }

  /** Rows are placed from the top of the content, and `view` on the screen. */
  measure() {
    return this.scroller.evaluate((scroller, selector) => {
      const { scrollTop, scrollHeight, clientHeight } = scroller;
      const view = scroller.getBoundingClientRect().toJSON();
      const shift = scrollTop - view.top;
      const rows = [...scroller.querySelectorAll(selector)].map((row) => {
        const { top, bottom } = row.getBoundingClientRect();
        const grip = row
          .querySelector('[aria-label^="Move "]')
          .getBoundingClientRect();
        return {
          name: row.querySelector("input").value,
          top: top + shift,
          bottom: bottom + shift,
          gripX: grip.x + grip.width / 2,
          gripY: grip.y + grip.height / 2 + shift,
        };
      });
      return { view, rows, scrollTop, scrollMax: scrollHeight - clientHeight };
    }, ROW);
  }

  frame = () =>
    this.app.page.evaluate(() => new Promise(requestAnimationFrame));

  /** Waits until the list has kept its scroll position for some frames. */
  rest() {
    return this.scroller.evaluate(async (scroller) => {
      for (let still = 0; still < 8;) {
        const last = scroller.scrollTop;
        await new Promise(requestAnimationFrame);
        still = scroller.scrollTop === last ? still + 1 : 0;
      }
      return scroller.scrollTop;
    });
  }

  async scrollTo(top) {
    await this.scroller.evaluate((node, y) => (node.scrollTop = y), top);
    await this.frame();
  }

  /** Scrolls an entry's handle to this share of the list's height. */
  async show(index, share = 0.5) {
    const { rows, view } = await this.measure();
    await this.scrollTo(rows[index].gripY - view.height * share);
  }

  async grab(index, offCentre = 0) {
    this.start = await this.measure();
    this.from = index;
    const { rows, view, scrollTop } = this.start;
    this.offCentre = offCentre;
    this.x = rows[index].gripX;
    this.y = rows[index].gripY + offCentre - scrollTop + view.top;
    await this.hand.down(this.x, this.y);
  }

  async moveTo(y, steps = 4) {
    const fromY = this.y;
    for (let step = 1; step <= steps; step++) {
      await this.frame();
      this.y = fromY + ((y - fromY) * step) / steps;
      await this.hand.move(this.x, this.y);
    }
  }

  /** Holds the entry over place `to`, by way of the list's edge if need be. */
  async carryTo(to, { miss = 0, steps } = {}) {
    const { rows, view, scrollMax } = this.start;
    const [held, target] = [rows[this.from], rows[to]];
    const travel =
      to > this.from ? target.bottom - held.bottom : target.top - held.top;
    const aim = async () =>
      held.gripY + this.offCentre + travel - (await this.rest()) + view.top;
    const [high, low] = [view.top + 110, view.bottom - 110];

    for (let y = await aim(); ; y = await aim()) {
      const { scrollTop } = await this.measure();
      const beyond = y - Math.min(Math.max(y, high), low);
      const goal = Math.min(Math.max(scrollTop + beyond, 0), scrollMax);
      if (Math.abs(goal - scrollTop) < 3) return this.moveTo(y + miss, steps);
      await this.moveTo(beyond > 0 ? view.bottom - 5 : view.top + 5);
      await this.app.page.waitForFunction(
        ([node, top, sign]) => (node.scrollTop - top) * sign > -3,
        [this.scroller, goal, Math.sign(beyond)],
      );
      await this.moveTo((high + low) / 2, 1);
    }
  }

  async drop(to) {
    await this.hand.up();
    this.order.splice(to, 0, ...this.order.splice(this.from, 1));
    await this.expectOrder();
  }

  async drag(from, to, manner) {
    await this.grab(from);
    await this.carryTo(to, manner);
    await this.drop(to);
  }

  /** Also that nothing is still held, and that every row sits in its place. */
  async expectOrder() {
    await expect
      .poll(
        () =>
          this.scroller.evaluate((scroller, selector) => {
            const rows = [...scroller.querySelectorAll(selector)];
            const boxes = rows.map((row) => row.getBoundingClientRect());
            const gaps = boxes
              .slice(1)
              .map(({ top }, index) => Math.round(top - boxes[index].bottom));
            return {
              order: rows.map((row) => row.querySelector("input").value),
              scrolls: getComputedStyle(scroller).overflowY === "auto",
              isEven: new Set(gaps).size === 1,
            };
          }, ROW),
        { intervals: [20, 100] },
      )
      .toEqual({ order: this.order, scrolls: true, isEven: true });
  }

  /** Swipes on the titles, clear of the handles, and returns the scroll made. */
  async swipe(down) {
    const { view, scrollTop } = await this.measure();
    [this.x, this.y] = [view.width / 3, view.top + view.height / 2];
    await this.hand.down(this.x, this.y);
    await this.moveTo(this.y + down, 6);
    await this.rest();
    await this.hand.up();
    return (await this.rest()) - scrollTop;
  }
}
