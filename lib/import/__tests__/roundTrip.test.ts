import fc from "fast-check";

import { csvWriter } from "@/lib/export/csv";
import { parseTags } from "@/lib/input/tags";
import { clean } from "@/lib/input/typed";
import { songSchema } from "@/lib/records/song";
import { NOW } from "@/test/records";
import { additionsOf } from "../additions";
import { indexSongs, previewRows } from "../preview";
import { readText } from "../read";
import { sharedSetText } from "../sharedSet";

const RUNS = { seed: 1, numRuns: 300 };

const AWKWARD = [
  ...`Encore|Break|Set 2|Total|Setlist|N/A|title|by |key |1. |3:45|(Em)|(96)| - | · |·|->|=|+|@|-|"|,|;|\t| |é|夜|🎸|\u200b|1999`.split(
    "|",
  ),
  "|",
];
const textOf = (...more) =>
  fc
    .array(
      fc.oneof(
        fc.constantFrom(...AWKWARD, ...more),
        fc.stringMatching(/^[a-z]{1,4}$/),
      ),
      { minLength: 1, maxLength: 6 },
    )
    .map((parts) => clean(parts.join("")))
    .filter(Boolean);
const text = textOf();
const sec = fc.integer({ min: 1, max: 3600 });
const summary = {
  title: text,
  artist: fc.option(text),
  key: fc.option(text),
  bpm: fc.option(fc.integer({ min: 20, max: 400 })),
  cue: fc.option(text),
};

function importInto(into, source, library = []) {
  let count = 0;
  const rows = previewRows(readText(source).lines, indexSongs(library), into);
  return additionsOf(
    rows.filter((row) => row.canAdd),
    { into, defaultSec: 240, nowMs: NOW, newId: () => `id${++count}` },
  );
}

test("the songs CSV reads back whole, and a second time adds nothing", () => {
  const song = fc.record({
    ...summary,
    targetSec: sec,
    // A comma ends a tag in the editor too.
    tags: fc
      .array(text, { maxLength: 3 })
      .map((tags) => parseTags(tags.join(",").replaceAll(",", "\n"))),
    notes: fc.option(textOf("\n", "\r\n")),
  });
  fc.assert(
    fc.property(fc.array(song, { maxLength: 6 }), (songs) => {
      const csv = [...csvWriter.songs(songs)].join("");
      expect(
        readText(csv).lines.map((line) => ({
          ...line.song,
          targetSec: line.sec,
        })),
      ).toEqual(songs);
      expect(
        importInto("library", csv, importInto("library", csv).songs).songs,
      ).toEqual([]);
    }),
    RUNS,
  );
});

test("a shared set reads back whole", () => {
  const entry = fc.oneof(
    fc.record({ song: fc.record(summary), sec }),
    fc.record({
      breakLabel: fc.option(text),
      sec: fc.integer({ min: 1, max: 86_400 }),
    }),
  );
  fc.assert(
    fc.property(text, fc.array(entry, { maxLength: 8 }), (name, entries) => {
      const shared = sharedSetText([name], entries);
      const lines = readText(shared).lines.filter(
        ({ kind }) => kind !== "heading",
      );
      expect(lines).toMatchObject(
        entries.map(({ song, breakLabel, sec }) =>
          song ? { song, sec } : { label: breakLabel, sec },
        ),
      );
      expect(
        importInto("set", shared).entries.map(
          (row) => row.plannedSec ?? row.songSec,
        ),
      ).toEqual(entries.map(({ sec }) => sec));
    }),
    RUNS,
  );
});

test("no text makes the reader throw, or yields a song that could not be saved", () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...AWKWARD,
      "\n",
      "\n",
      "\r",
      "\ud83c",
      "Length",
      "9".repeat(400),
    ),
    fc.string({ unit: "binary", maxLength: 3 }),
  );
  const source = fc
    .array(piece, { maxLength: 60, size: "max" })
    .map((parts) => parts.join(""));
  fc.assert(
    fc.property(source, (source) => {
      for (const shape of ["table", "list"])
        readText(source, { shape, isArtistFirst: true });
      for (const song of importInto("set", source).songs)
        songSchema.parse(song);
    }),
    { ...RUNS, numRuns: 1000 },
  );
});

test("a set reuses the library's songs, overrides other lengths, and offers a near match", () => {
  const library = [
    { id: "a", title: "Été à Paris", artist: "Ferry", targetSec: 200 },
    { id: "b", title: "Harbour Lights", artist: null, targetSec: 100 },
  ];
  const source =
    "ete a paris\nÉté à Paris - Ferry 5:00\nÉté à Paris - Gulls\nHarbour\nharbour 1:00";
  const { songs, entries } = importInto("set", source, library);
  expect(songs).toMatchObject([
    { artist: "Gulls", targetSec: 240, tags: ["check length"] },
    { title: "Harbour" },
  ]);
  expect(entries.map(({ songId, plannedSec }) => [songId, plannedSec])).toEqual(
    [
      ["a", null],
      ["a", 300],
      [songs[0].id, null],
      [songs[1].id, null],
      [songs[1].id, 60],
    ],
  );
  const rows = previewRows(readText(source).lines, indexSongs(library), "set");
  expect(rows[3].offer).toBe(library[1]);
});
