import {
  getSetToEdit,
  listDrafts,
  listSetsAndDraftsUsing,
  putDraft,
} from "@/db/setDrafts";
import { deleteSong, saveSong } from "@/db/songs";
import { NOW, saveFriday, songDraft } from "@/test/records";
import { openTestDatabase } from "@/test/sqlite";

let sql, database;
beforeEach(async () => {
  ({ connection: sql, database } = await openTestDatabase());
  await saveFriday(database, [100, 200]);
});

/** A null among the songs is a break. */
const keepDraft = (id, name, songIds) =>
  putDraft(sql, id, {
    values: { name },
    entries: songIds.map((songId, index) => ({
      id: `${id} ${index}`,
      songId,
      breakLabel: null,
      typedDuration: "5:00",
    })),
  });

test("a draft is listed with as many entries as it opens with", async () => {
  await keepDraft("New", "Wedding", ["Song 1", null, "Song 2", "Song 1"]);
  expect(await listDrafts(sql)).toMatchObject([{ entryCount: 4 }]);
  await deleteSong(sql, "Song 1", NOW);
  expect(await listDrafts(sql)).toMatchObject([{ entryCount: 2 }]);
  expect((await getSetToEdit(sql, "New")).draft.rows).toHaveLength(2);
});

const FRIDAY = { name: "Friday", isDraft: false };

test.each([
  ["Song 1", [FRIDAY, { name: "Wedding", isDraft: true }]],
  ["Song 2", [FRIDAY]],
  ["Added", [{ name: "Friday late", isDraft: true }]],
  ["Unused", []],
])("%s is in %j", async (songId, sets) => {
  for (const id of ["Added", "Unused"]) await saveSong(sql, songDraft(id), NOW);
  await keepDraft("Friday", "Friday late", ["Song 1", "Added"]);
  await keepDraft("New", "Wedding", ["Song 1", null, "Song 1"]);
  expect(await listSetsAndDraftsUsing(sql, songId)).toEqual(sets);
});
