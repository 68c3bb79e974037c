import { formatDuration } from "@/lib/format";
import { Generator } from "@/test/generate";
import { NOW, setDraft } from "@/test/records";
import { DraggedList } from "./support/dragging";
import { expect, test } from "./support/fixtures";

const SONGS = [
  { title: "Alpha", key: "G" },
  { title: "Alpha", key: "G" },
  { title: "Bravo", key: "G" },
  { title: "A title that is long enough to take a second line", key: "D" },
];

async function editSet(app, handName, length) {
  const songIds = Array.from(
    { length },
    (_, index) => `Song ${(index % SONGS.length) + 1}`,
  );
  const entries = setDraft("Friday", songIds).entries.map((entry, index) => ({
    ...entry,
    plannedSec: 101 + index,
  }));
  await app.seed(SONGS, { entries });
  await app.open("/sets");
  await app.openSet();
  const list = await DraggedList.open(app, handName);
  list.order = entries.map(({ plannedSec }) => formatDuration(plannedSec));
  await list.expectOrder();
  return list;
}

for (const handName of ["touch", "mouse"]) {
  test.describe(`by ${handName}`, () => {
    test.use({ hasTouch: handName === "touch" });

    test("50 seeded drags in 30 entries land where they are dropped", async ({
      app,
    }) => {
      test.setTimeout(600_000);
      const list = await editSet(app, handName, 30);
      const { below } = new Generator(handName.charCodeAt(0), NOW);
      const between = (low, high) => low + below(high - low + 1);
      let autoScrolls = 0;
      for (let count = 1; count <= 50; count++) {
        const from = between(0, 29);
        const reach = count % 3 === 0 ? 29 : 4;
        const to = between(
          Math.max(0, from - reach),
          Math.min(29, from + reach),
        );
        await test.step(`drag ${count}: ${from + 1} to ${to + 1}`, async () => {
          await list.show(from, between(20, 80) / 100);
          await list.grab(from, between(-15, 15));
          await list.carryTo(to, {
            miss: between(-15, 15),
            steps: between(1, 5),
          });
          const { scrollTop } = await list.measure();
          if (scrollTop !== list.start.scrollTop) autoScrolls += 1;
          await list.drop(to);
          expect(await list.rest()).toBe(scrollTop);
        });
      }
      expect(autoScrolls).toBeGreaterThanOrEqual(15);

      await app.press("Save");
      await app.openSet();
      const saved = await DraggedList.open(app, handName);
      saved.order = list.order;
      await saved.expectOrder();
    });

    test("in 11 entries scrolled to the end, 9 goes to 8", async ({ app }) => {
      // Tall enough for the last entries to show above the gig's details.
      await app.page.setViewportSize({ width: 390, height: 1100 });
      const list = await editSet(app, handName, 11);
      await list.scrollTo(9999);
      expect(await list.rest()).toBeGreaterThan(400);
      await list.drag(9, 10);
      await list.drag(8, 7);
    });

    test("taps on a handle move nothing, even at the list's edges", async ({
      app,
    }) => {
      const list = await editSet(app, handName, 30);
      await list.show(12);
      await list.drag(12, 14);
      for (const share of [0.5, 0.01, 0.99]) {
        for (const taps of [1, 2]) {
          await list.show(14, share);
          const scrollTop = await list.rest();
          for (let tap = 0; tap < taps; tap++) {
            await list.grab(14);
            if (taps === 1) await list.rest();
            await list.hand.up();
          }
          expect(await list.rest()).toBe(scrollTop);
          await list.expectOrder();
        }
      }
      await list.show(14);
      await list.drag(14, 13);
    });

    test("an entry brought back to its place stays, and drags again", async ({
      app,
    }) => {
      const list = await editSet(app, handName, 30);
      for (const detour of [12, 22]) {
        await list.show(10);
        await list.grab(10);
        await list.carryTo(detour);
        await list.carryTo(10);
        await list.drop(10);
      }
      await list.show(10);
      await list.drag(10, 11);
    });

    test("a list that glides on after the grab still auto-scrolls", async ({
      app,
    }) => {
      const list = await editSet(app, handName, 30);
      for (const to of [2, 27]) {
        await list.show(15);
        await list.grab(15);
        await list.scrollTo((await list.rest()) + 20);
        await list.carryTo(to);
        await list.drop(to);
      }
    });

    test("an entry flung past either end lands at that end", async ({
      app,
    }) => {
      const list = await editSet(app, handName, 4);
      await list.show(1);
      await list.grab(1);
      for (const y of [30, 40])
        await list.moveTo(list.start.view.bottom + y, 1);
      await list.drop(3);
      await list.show(2);
      await list.grab(2);
      for (const y of [10, 20]) await list.moveTo(list.start.view.top - y, 1);
      await list.drop(0);
    });

    test("the other entries make way where the drop will land", async ({
      app,
    }) => {
      const list = await editSet(app, handName, 30);
      await list.show(3);
      await list.drag(3, 25);
      await list.show(20);
      await list.grab(20);
      await list.carryTo(22, { steps: 1 });
      const shown = async () =>
        (await list.measure()).rows
          .sort((a, b) => a.top - b.top)
          .map(({ name }) => name);
      const [first, second, third] = list.order.slice(20);
      await expect
        .poll(shown)
        .toEqual(list.order.toSpliced(20, 3, second, third, first));
      await list.drop(22);
    });

    test("drags follow a removal, an addition and error lines", async ({
      app,
    }) => {
      const list = await editSet(app, handName, 14);
      const row = (index) => app.id("entry-row").nth(index);
      const dragAround = async (index) => {
        await list.expectOrder();
        await list.show(index);
        await list.drag(index, index - 2, { miss: 15 });
        await list.drag(index - 3, index, { miss: -15 });
      };
      const type = async (index, text) => {
        await row(index).getByRole("textbox").fill(text);
        list.order[index] = text;
      };

      await app.click(app.button("Remove", row(7)));
      list.order.splice(7, 1);
      await dragAround(9);

      await app.pickSongs(["Bravo"]);
      list.order.push("");
      await dragAround(13);

      for (const index of [4, 5, 6, 8]) await type(index, `x${index}`);
      await expect(row(8).getByRole("alert")).toBeVisible();
      await dragAround(9);
      await type(4, "9:04");
      await type(5, "9:05");
      await dragAround(9);
    });
  });
}

test.describe("by touch only", () => {
  test.use({ hasTouch: true });

  test("a cancelled touch puts the entry back", async ({ app }) => {
    const list = await editSet(app, "touch", 30);
    for (const to of [null, 12, 22]) {
      await list.show(10);
      await list.grab(10);
      if (to) await list.carryTo(to);
      await list.rest();
      await list.hand.cancel();
      await list.expectOrder();
    }
    await list.show(10);
    await list.drag(10, 8);
  });

  test("the list scrolls outside the handles, whatever came before", async ({
    app,
  }) => {
    const list = await editSet(app, "touch", 30);
    expect(await list.swipe(-200)).toBeGreaterThan(100);
    await list.show(10);
    await list.drag(10, 20);
    expect(await list.swipe(200)).toBeLessThan(-100);
    await list.show(10);
    await list.grab(10);
    await list.hand.up();
    await list.expectOrder();
    expect(await list.swipe(-200)).toBeGreaterThan(100);
    await list.expectOrder();
  });
});

test("a right click on a handle, or a stroke beside it, holds nothing", async ({
  app,
}) => {
  const list = await editSet(app, "mouse", 11);
  await list.show(5);
  await list.swipe(150);
  await list.grab(5);
  await list.drop(5);
  await app.page.mouse.click(list.x, list.y, { button: "right" });
  await list.rest();
  await list.expectOrder();
  await list.drag(5, 6);
});

test("a grab moves no row where a scrollbar takes up room", async ({
  killable,
}) => {
  // Playwright's own browser hides scrollbars.
  const list = await editSet(await killable.launch(), "mouse", 30);
  const rowBoxes = () =>
    list.app
      .id("entry-row")
      .evaluateAll((rows) =>
        rows.map((row) => row.getBoundingClientRect().toJSON()),
      );
  expect(
    await list.scroller.evaluate((node) => node.offsetWidth - node.clientWidth),
  ).toBeGreaterThan(0);
  await list.show(22);
  const before = await rowBoxes();
  await list.grab(22);
  await list.rest();
  expect(await rowBoxes()).toEqual(before);
  await list.carryTo(1);
  await list.drop(1);
});
