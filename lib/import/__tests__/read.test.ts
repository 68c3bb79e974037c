import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";

import expected from "@/test/import/expected.json";
import { incoming } from "@/test/incomingFile";
import { indexSongs, previewRows } from "../preview";
import { readText } from "../read";
import { textOfFile } from "../source";

/** In the terms of expected.json. */
function brief(line) {
  if (line.kind === "problem")
    return { line: line.number, problem: line.cause };
  if (line.kind === "break") return { breakLabel: line.label, sec: line.sec };
  const given = Object.entries(line.song).filter(
    ([, value]) => value !== null && value.length !== 0,
  );
  return { ...Object.fromEntries(given), sec: line.sec };
}

const read = (text, choices) =>
  previewRows(readText(text, choices).lines, indexSongs([]), "library")
    .filter((row) => !row.repeats)
    .map((row) => brief(row.line));

const song = (title, sec = null, more = {}) => ({ title, sec, ...more });
const problem = (line, cause) => ({
  line,
  problem: expect.stringContaining(cause),
});

describe.each(Object.entries(expected))("%s", (name, rows) => {
  const wanted = rows.map((row) =>
    row.problem ? problem(row.line, row.problem) : row,
  );
  const load = () =>
    textOfFile(incoming(readFileSync(`test/import/${name}`), 50));

  test("as a file", async () => expect(read(await load())).toEqual(wanted));
  test("pasted", async () =>
    expect(read((await load()).replaceAll("\r\n", "\n").trim())).toEqual(
      wanted,
    ));
});

test.each([
  ["5:15", song("5:15")],
  ["10:15 Saturday Night", song("10:15 Saturday Night")],
  ["1-2-3", song("1-2-3")],
  ["7-Eleven", song("7-Eleven")],
  ["22 - Ferry", song("22", null, { artist: "Ferry" })],
  ["Break On Through", song("Break On Through")],
  ["Break 4 Love", song("Break 4 Love")],
  ["Total Eclipse", song("Total Eclipse")],
  ["Hook, Line, Sinker", song("Hook, Line, Sinker")],
  ["(Don't) Go (Live - 1999)", song("(Don't) Go (Live - 1999)")],
  ["Tide - Ferry (Live)", song("Tide (Live)", null, { artist: "Ferry" })],
  ["Tide (F#m, 96) [3:45]", song("Tide", 225, { key: "F#m", bpm: 96 })],
  [
    "Tide - Ferry - Em - 4 min",
    song("Tide", 240, { artist: "Ferry", key: "Em" }),
  ],
  ["Tide 3:45 - Ferry", song("Tide", 225, { artist: "Ferry" })],
  ["Encore: Tide", song("Tide")],
  ["=1+1", song("=1+1")],
  ["Interval", { breakLabel: "Interval", sec: 900 }],
  ["-- 20 min break --", { breakLabel: "break", sec: 1200 }],
  ["Break (10)", { breakLabel: "Break", sec: 600 }],
  ["Break 15-20 min", problem(1, "Length")],
  ["Tide 3:75", problem(1, "Seconds go up to 59")],
  ["Tide 61:00", problem(1, "60:00")],
  ["x".repeat(121), problem(1, "120 characters")],
])("the line %s", (line, wanted) => expect(read(line)).toEqual([wanted]));

test("bare numbers are dropped only from a list that counts", () => {
  expect(read("1 Tide\n2 - Road\n03 Boats\n99 Balloons")).toEqual(
    ["Tide", "Road", "Boats", "99 Balloons"].map((title) => song(title)),
  );
});

test("an artist who comes first is noticed, and the user outranks the guess", () => {
  const text = ["Tide", "Road", "Boats", "Quay"]
    .map((title) => `Ferry - ${title}`)
    .join("\n");
  expect(read(text)[0]).toEqual(song("Tide", null, { artist: "Ferry" }));
  expect(read(text, { isArtistFirst: false })[0].title).toBe("Ferry");
});

test.each([
  ["3.45 4.10", [225, 250]],
  ["3.45 4.5", [207, 270]],
  ["3:45:00 4:10:00", [225, 250]],
  ["00:03:45 00:04:00", [225, 240]],
  ["3:45 4", [225, 240]],
  ["225 58", [225, 58]],
  ["225,000 2.5E+05", [225, 250]],
])("the lengths %s", (cells, secs) => {
  const rows = cells.split(" ").map((cell, index) => `Song ${index};${cell}`);
  expect(
    read(["Title;Length", ...rows].join("\n")).map(({ sec }) => sec),
  ).toEqual(secs);
});

test.each([
  ["a start time", "Start,Song,Whatever\n21:00,Tide,3:45"],
  ["a metre", "Song,Time,Dauer\nTide,4/4,225"],
  ["names inside words", "Albumtitel;Songtitel;Spieldauer\nMaps;Tide;225"],
  ["an unknown language", "Låt;Längd\nTide;3:45"],
  ["a title and no header", "Our songs\n\n1,Tide,3:45\n2,Tide,3:45"],
  ["Markdown", "| Song | Length |\n|---|--:|\n| Tide | 3:45 |"],
  ["a heading and a total", "Song,Length\nSet 1,\nTide,3:45\nTotal,3:45"],
])("a table with %s", (_, text) =>
  expect(read(text)).toEqual([song("Tide", 225)]),
);

test("songs that sound like column names are no header", () => {
  expect(read("Love Song,The Band\nTide,Ferry\nTime,The Band")).toHaveLength(3);
});

test("a bad row gives its line, and blocks no other", () => {
  expect(read('Song,Notes\nTide,"a\nb"\n"Open,\nRoad,\n,x')).toEqual([
    song("Tide", null, { notes: "a\nb" }),
    problem(4, "quotation mark"),
    song("Road"),
    problem(6, "Enter a title"),
  ]);
});

test("a bad BPM or tag is left out with a note", () => {
  const [line] = readText(
    `Song,BPM,Tags\nTide,999,"slow, ${"x".repeat(201)}"`,
  ).lines;
  expect(brief(line)).toEqual(song("Tide", null, { tags: ["slow"] }));
  expect(line.leftOut).toHaveLength(2);
});

test("the user's columns and unit outrank the guess", () => {
  const choices = { mapping: { title: 1, artist: null }, unit: "seconds" };
  expect(read("Song,Artist,Length\nTide,Ferry,4", choices)).toEqual([
    song("Ferry", 4),
  ]);
});

test("limits and binary files are refused by name", async () => {
  expect(readText("a\n".repeat(20_000)).refusal).toBeUndefined();
  expect(readText("a\n".repeat(20_001)).refusal).toMatch("20,000 lines");
  await expect(textOfFile({ size: 11 * 2 ** 20 })).rejects.toThrow("10 MB");
  const zipped = gzipSync(readFileSync("test/import/expected.json"));
  expect(readText(await textOfFile(incoming(zipped))).refusal).toMatch("CSV");
});
