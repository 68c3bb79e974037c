import fc from "fast-check";

import { durationInWords, formatDuration } from "@/lib/format";
import { correctionForm } from "@/lib/input/correctionForm";
import { parseDuration } from "@/lib/input/duration";
import { songRow, withDuration } from "@/lib/input/entryRows";
import { breakForm, targetAsHours, typedTarget } from "@/lib/input/setForm";
import { songForm } from "@/lib/input/songForm";

const FIELDS = {
  song: songForm.shape.targetSec,
  break: breakForm.shape.plannedSec,
  target: typedTarget,
  correction: correctionForm.shape.newSec,
};

const each = (table) =>
  table.flatMap(([field, expected, ...forms]) =>
    forms.map((typed) => [field, typed, expected]),
  );

test.each(
  each([
    ["song", 225, "3:45", "03:45", "3.45", "3,45", "3m45s", "3 min 45 s"],
    [
      "song",
      225,
      " 3M45S ",
      "３：４５",
      "3 : 45",
      "3m45",
      "3'45\"",
      "3′45″",
      "0:03:45",
    ],
    ["song", 240, "4", "4m", "4 min", "4 Minutes", "04", "4:00"],
    ["song", 45, "0:45", ":45", "45s", ".45", "45 sec"],
    ["song", 90, "90s", "1:30"],
    ["song", 3600, "60", "60:00", "1h", "1:00:00"],
    ["break", 5400, "90:00", "1:30:00", "1h 30m", "1.30.00", "1h30", "90 min"],
    ["song", 225, "3:45 min", "3:45min", "3:45 mins.", "3:45 minutes"],
    ["target", 5400, "90", "1:30 h", "1:30hrs"],
    ["target", null, "", "  "],
    ["correction", 0, "0", "0:00"],
  ]),
)("in a %s, %j is %s s", (field, typed, sec) => {
  expect(FIELDS[field].parse(typed)).toBe(sec);
});

test.each(
  each([
    ["song", "two digits", "3:5", "3.5", "3,5", "3:456", "3m5", "1:5:00"],
    ["song", "Ambiguous", "3.5 min", "3.45 min", "1.5h"],
    ["song", "up to 59", "3:75", "1:75:00", "3m75s"],
    ["song", "negative", "-1", "−3:45"],
    ["song", "Not a duration", "abc", "3:", "3 45", "1e3", "3:45:00:00", "m"],
    ["song", "Enter a duration", "", " "],
    ["song", "longer than 0", "0", "0:00", "0s"],
    ["song", "m:ss", "345", "61"],
    ["break", "m:ss", "90"],
    ["song", "60:00", "60:01", "2h", `${"9".repeat(400)}:00`],
    ["break", "24 hours", "24:00:01"],
    ["target", "24 hours", "1441"],
    ["correction", "24 hours", "25h"],
  ]),
)("in a %s, %j is refused: %s", (field, typed, cause) => {
  expect(FIELDS[field].safeParse(typed).error?.issues[0].message).toContain(
    cause,
  );
});

test.each([
  ["1:30", 5400],
  ["0.45", 2700],
  ["4:59", 17_940],
  ["5:00", null],
  ["2", null],
  ["90s", null],
  ["1:30 min", null],
])("a target of %j may have meant %s s", (typed, sec) => {
  expect(targetAsHours(typed)).toBe(sec);
});

test("an override may be empty, and has a song's limit", () => {
  const row = songRow("entry", {
    id: "song",
    title: "A",
    key: null,
    targetSec: 60,
  });
  expect(withDuration(row, "3.45")).toMatchObject({
    plannedSec: 225,
    error: undefined,
  });
  expect(withDuration(row, " ")).toMatchObject({
    plannedSec: null,
    error: undefined,
  });
  expect(withDuration(row, "60:01").error).toContain("60:00");
});

test("whatever the app shows can be typed back", () => {
  fc.assert(
    fc.property(fc.nat(86_400), (sec) => {
      expect(parseDuration(formatDuration(sec)).value).toBe(sec);
      expect(parseDuration(durationInWords(sec)).value).toBe(sec);
    }),
    { seed: 1 },
  );
});
