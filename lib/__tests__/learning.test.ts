import { startInWords, usualTotalSec, withTimes } from "@/lib/input/setTimes";
import { findSplits } from "@/lib/split";
import { usualLength } from "@/lib/usualLength";

test.each([
  [[], null],
  [[240, 250], null],
  [[240, 250, 261], { sec: 250, plays: 3, leftOut: 0 }],
  [[240, 250, 260, 517, 1], { sec: 250, plays: 5, leftOut: 2 }],
  // Exactly half and twice the median stay.
  [[100, 200, 400], { sec: 233, plays: 3, leftOut: 0 }],
  [[99, 200, 401], { sec: 200, plays: 3, leftOut: 2 }],
  // The median of an even number is between the middle two.
  [[100, 180, 220, 400], { sec: 225, plays: 4, leftOut: 0 }],
  [[1, 1, 1000, 1000], { sec: 1000, plays: 4, leftOut: 2 }],
])("plays of %j usually take %j", (playsSec, usual) => {
  expect(usualLength(playsSec)).toEqual(usual);
});

test.each([
  [
    "a forgotten tap",
    [
      [276, 517],
      [240, 1],
    ],
    [[277, 518]],
  ],
  [
    "just over half, and just under a quarter",
    [
      [200, 321],
      [240, 59],
    ],
    [[173, 380]],
  ],
  [
    "over by exactly half",
    [
      [200, 320],
      [240, 1],
    ],
    [],
  ],
  [
    "exactly a quarter",
    [
      [200, 500],
      [240, 60],
    ],
    [],
  ],
  [
    "a next entry not reached",
    [
      [200, 500],
      [240, null],
    ],
    [],
  ],
  [
    "the last entry",
    [
      [240, 1],
      [200, 500],
    ],
    [],
  ],
  [
    "two in one gig",
    [
      [100, 200],
      [100, 0],
      [100, 300],
      [200, 0],
    ],
    [
      [100, 200],
      [100, 300],
    ],
  ],
])("Split after %s", (_, entries, expected) => {
  const splits = findSplits(
    entries.map(([plannedSec, effectiveSec]) => ({ plannedSec, effectiveSec })),
  );
  expect(splits.map(({ firstSec, totalSec }) => [firstSec, totalSec])).toEqual(
    expected,
  );
});

const song = (songId, songSec, plannedSec = null) => ({
  kind: "song",
  songId,
  songSec,
  plannedSec,
});
const pause = (plannedSec) => ({
  kind: "break",
  songId: null,
  songSec: null,
  plannedSec,
});
const usual = new Map([["a", { sec: 260 }]]);

test.each([
  ["no song with a usual length", [song("b", 200), pause(600)], null],
  ["others as planned", [song("a", 240), song("b", 200), pause(600)], 1060],
  ["an override as planned", [song("a", 240, 100), song("a", 240)], 360],
])("a set usually takes, with %s", (_, rows, sec) => {
  expect(usualTotalSec(rows, usual)).toBe(sec);
});

test("entries start in turn, and a break knows the block before it", () => {
  const rows = [
    pause(60),
    song("a", 240),
    song("b", 200, 100),
    pause(900),
    song("a", 240),
    pause(300),
  ];
  expect(
    withTimes(rows).map(({ startSec, blockSec }) => [startSec, blockSec]),
  ).toEqual([
    [0, null],
    [60, null],
    [300, null],
    [400, 340],
    [1300, null],
    [1540, 240],
  ]);
});

test.each([
  [3725, undefined, "from 1:02:05"],
  [3725, "20:30", "at 21:32"],
  [2700, "23:30", "at 00:15"],
])("%i s into a set at %s is %s", (sec, setTime, words) => {
  expect(startInWords(sec, setTime)).toBe(words);
});
