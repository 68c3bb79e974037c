import fc from "fast-check";

import {
  deleteSetlist,
  duplicateSetlist,
  getSetPlan,
  listSets,
  saveSetlist,
} from "@/db/setlists";
import { deleteSong, getSong, listSongs, listTags, saveSong } from "@/db/songs";
import { newId } from "@/platform/ids";
import { Phone } from "@/test/phone";
import { NOW, saveFriday, setDraft, songDraft } from "@/test/records";
import { dump, openTestDatabase } from "@/test/sqlite";

let sql, database;
beforeEach(async () => {
  ({ connection: sql, database } = await openTestDatabase());
});

const LIBRARY = [
  songDraft("Você", { artist: "Tim Maia", tags: ["Soul"] }),
  songDraft("Don't Stop", { tags: ["rock", "Opener"] }),
  songDraft("Don’t Look Back", { tags: ["Rock"] }),
  songDraft("100% Pure"),
  songDraft("snake_case"),
  songDraft("(Da Le) Yaleo"),
  songDraft("Étude 10", { artist: "Mø" }),
  songDraft("etude 2", { notes: "stop" }),
];

async function titles(query, tag = null) {
  for (const song of LIBRARY) await saveSong(sql, song, NOW);
  return (await listSongs(sql, 99, query, tag)).map(({ title }) => title);
}

test.each([
  ["voce", ["Você"]],
  ["VOCE\u0302", ["Você"]],
  ["ｖｏｃｅ", ["Você"]],
  ["dont", ["Don’t Look Back", "Don't Stop"]],
  ["don’t", ["Don’t Look Back", "Don't Stop"]],
  ["  stop   don't ", ["Don't Stop"]],
  ["maia soul", ["Você"]],
  ["mo", ["Étude 10"]],
  ["%", ["100% Pure"]],
  ["_", []],
  ["snake_case", ["snake_case"]],
  ["' OR 1=1 --", []],
  ["vocetim", []],
])("search for %j", async (query, expected) => {
  expect(await titles(query)).toEqual(expected);
});

const PUNCTUATED = [
  "Y.M.C.A.",
  "AC/DC Medley",
  "Hey Jude",
  "Rock & Roll",
  "Sweet and Low",
  "Paper\u200b Boats",
  "שָׁלוֹם",
  "حَبِيبِي",
  "!!!",
  "Mr. Brightside",
  "Salt ’n’ Pepper",
  "Stand By Me",
  "It's Late",
  "Let It Snow",
];

test.each([
  ["ymca", "Y.M.C.A."],
  ["y.m.c.a", "Y.M.C.A."],
  ["acdc", "AC/DC Medley"],
  ["ac dc", "AC/DC Medley"],
  ["hey, jude", "Hey Jude"],
  ["hey\u200b ju\u00adde", "Hey Jude"],
  ["“Hey Jude” -", "Hey Jude"],
  ["rock and roll", "Rock & Roll"],
  ["sweet & low", "Sweet and Low"],
  ["paper boats", "Paper\u200b Boats"],
  ["שלום", "שָׁלוֹם"],
  ["حبيبي", "حَبِيبِي"],
  ["!!", "!!!"],
  ["hey,jude", "Hey Jude"],
  ["stand-by-me", "Stand By Me"],
  ["mr.brightside", "Mr. Brightside"],
  ["rock&roll", "Rock & Roll"],
  ["sweet& low", "Sweet and Low"],
  ["salt'n'pepper", "Salt ’n’ Pepper"],
  ["Salt’N pepper", "Salt ’n’ Pepper"],
  ["it's", "It's Late"],
])("search for %j finds only %j", async (query, title) => {
  for (const each of PUNCTUATED) await saveSong(sql, songDraft(each), NOW);
  expect(await listSongs(sql, 99, query, null)).toMatchObject([{ title }]);
});

test("any title finds its own song", async () => {
  const unit = fc.constantFrom(..."an1é\u0301 &'’.-(%$\u200b🎸");
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, minLength: 1 }), async (title) => {
      await saveSong(sql, songDraft("A", { title }), NOW);
      expect(await listSongs(sql, 1, title, null)).toMatchObject([{ title }]);
    }),
    { seed: 9, numRuns: 500 },
  );
});

test("the longest search that can be typed is answered", async () => {
  const words = Array.from(
    { length: 125 },
    (_, index) => `${String.fromCharCode(0x4e00 + index)}-a`,
  );
  expect(await titles(words.join(" "))).toEqual([]);
});

test("sorting skips any opening punctuation", async () => {
  const sorted = [
    "«Après»",
    "#Beautiful",
    "Coda",
    "*Dawn*",
    "– Echo",
    "「Fjord」",
  ];
  for (const each of sorted) await saveSong(sql, songDraft(each), NOW);
  expect((await listSongs(sql, 9, "", null)).map(({ id }) => id)).toEqual(
    sorted,
  );
});

test("a save that changes nothing writes nothing", async () => {
  await saveFriday(database, [240]);
  const changes = () => sql.getFirstAsync("SELECT total_changes()", []);
  const before = await changes();
  await saveSong(sql, songDraft("Song 1"), NOW + 1000);
  await saveSetlist(sql, setDraft("Friday", ["Song 1"]), NOW + 1000);
  expect(await changes()).toEqual(before);
});

test("songs sort as people read", async () => {
  expect(await titles("")).toEqual([
    "100% Pure",
    "(Da Le) Yaleo",
    "Don’t Look Back",
    "Don't Stop",
    "etude 2",
    "Étude 10",
    "snake_case",
    "Você",
  ]);
});

test("tags that differ by case are one filter, and go with their last song", async () => {
  expect(await titles("", "ROCK")).toEqual(["Don’t Look Back", "Don't Stop"]);
  expect(await titles("look", "rock")).toEqual(["Don’t Look Back"]);
  await deleteSong(sql, "Você", NOW);
  await saveSong(sql, songDraft("Don't Stop"), NOW);
  expect(await listTags(sql)).toEqual(["Rock"]);
});

test("each save is newer than the last, even on a clock set back", async () => {
  await saveSong(sql, songDraft("A"), NOW);
  await saveSong(sql, songDraft("A", { bpm: 90 }), NOW - 60_000);
  expect(await getSong(sql, "A")).toMatchObject({
    createdAt: "2027-01-09T21:00:00.000Z",
    updatedAt: "2027-01-09T21:00:00.001Z",
  });
});

test("a set's total takes overrides and breaks, and follows its songs", async () => {
  await saveFriday(database, [100, 200]);
  const draft = setDraft("Friday", ["Song 1", "Song 2", null]);
  draft.entries[1].plannedSec = 50;
  Object.assign(draft.entries[2], { kind: "break", plannedSec: 300 });
  await saveSetlist(sql, draft, NOW);
  await saveSong(sql, songDraft("Song 1", { targetSec: 110 }), NOW);
  expect(await listSets(sql, 9)).toMatchObject([
    { entryCount: 3, plannedTotalSec: 460 },
  ]);
  expect((await getSetPlan(sql, "Friday")).entries[2].title).toBe("Break");
});

test("deleting a song takes it out of its sets, and marks them changed", async () => {
  await saveFriday(database, [100, 200]);
  await deleteSong(sql, "Song 1", NOW + 1000);
  expect(await getSetPlan(sql, "Friday")).toMatchObject({
    updatedAt: "2027-01-09T21:00:01.000Z",
    entries: [{ title: "Song 2" }],
  });
});

test("a duplicate has its own entries, and a name that fits", async () => {
  await saveFriday(database, [100]);
  await saveSetlist(
    sql,
    setDraft("Friday", ["Song 1"], { name: "🎸".repeat(200) }),
    NOW,
  );
  await duplicateSetlist(sql, "Friday", newId, NOW);
  await deleteSetlist(sql, "Friday");
  expect(await listSets(sql, 9)).toMatchObject([
    { name: `${"🎸".repeat(193)} (copy)`, entryCount: 1, plannedTotalSec: 100 },
  ]);
});

test("renaming or deleting songs and sets changes no performance", async () => {
  const phone = await Phone.performing([60, 60]);
  await phone.wait(1000);
  await phone.tap("abort");
  await phone.start();
  const history = () => {
    const { performances, perfEntries, events } = dump(phone.raw);
    return { performances, perfEntries, events };
  };
  const before = history();

  await phone.database.write(async (sql) => {
    await saveSong(sql, songDraft("Song 1", { title: "Renamed" }), NOW);
    await saveSetlist(
      sql,
      setDraft("Friday", ["Song 2"], { name: "Renamed" }),
      NOW,
    );
    await deleteSong(sql, "Song 2", NOW);
    await deleteSetlist(sql, "Friday");
  });
  await phone.kill(1000);
  expect(history()).toEqual(before);
  expect(phone.live.entries.map(({ title }) => title)).toEqual([
    "Song 1",
    "Song 2",
  ]);
});
