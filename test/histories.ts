import fc from "fast-check";

import { addCorrection, deletePerformance } from "@/db/history";
import { deleteSetlist, duplicateSetlist, saveSetlist } from "@/db/setlists";
import { deleteSong, saveSong } from "@/db/songs";
import { correctionForm } from "@/lib/input/correctionForm";
import { breakForm, setForm, setFormValues } from "@/lib/input/setForm";
import { songForm, songFormValues } from "@/lib/input/songForm";
import { LOCK_MS } from "@/lib/timer/tapLocks";
import { newId } from "@/platform/ids";
import { setDraft } from "./records";

const anyText = fc.oneof(
  fc.string({ unit: "binary", maxLength: 12 }),
  fc.constantFrom(
    "",
    " 1 ",
    "null",
    '"\\',
    "a\0b",
    "\ud83c",
    "🎸".repeat(80),
    "é".repeat(200),
    "\uFEFFx\r\ny",
  ),
);

const ids = (phone, source) => phone.rows(source).flat();
const nth = (items, index) => items[index % items.length];
const write = (phone, job) =>
  phone.database.write((sql) => job(sql, Math.floor(phone.wallMs)));

/** What a user can do. Input goes through the forms, as on the screens. */
const DEEDS = {
  saveSong(phone, { text, other, n }) {
    const typed = {
      title: text,
      artist: other,
      cue: other,
      notes: text,
      tags: `${text}\n${other}`,
      targetSec: `${n + 1}s`,
    };
    const { data } = songForm.safeParse({ ...songFormValues(null), ...typed });
    return (
      data &&
      write(phone, (sql, now) =>
        saveSong(sql, { id: `song ${n % 4}`, ...data }, now),
      )
    );
  },
  saveSet(phone, { text, other, n }) {
    const typed = {
      name: text,
      venueNotes: other,
      eventDate: "2027-03-28",
      eventTime: n % 2 ? "" : "9 pm",
    };
    const fields = setForm.safeParse({ ...setFormValues(null), ...typed }).data;
    const pause = breakForm.safeParse({
      breakLabel: other,
      plannedSec: "24h",
    }).data;
    if (!fields || !pause) return;
    const draft = setDraft(
      `set ${n % 3}`,
      ids(phone, "SELECT id FROM songs"),
      fields,
    );
    draft.entries.push({ id: newId(), kind: "break", songId: null, ...pause });
    return write(phone, (sql, now) => saveSetlist(sql, draft, now));
  },
  duplicateSet: (phone, { n }) =>
    write(phone, (sql, now) =>
      duplicateSetlist(sql, `set ${n % 3}`, newId, now),
    ),
  deleteSong: (phone, { n }) =>
    write(phone, (sql, now) => deleteSong(sql, `song ${n % 4}`, now)),
  deleteSet: (phone, { n }) =>
    write(phone, (sql) => deleteSetlist(sql, `set ${n % 3}`)),
  deletePerformance: (phone, { n }) =>
    write(phone, (sql) =>
      deletePerformance(
        sql,
        nth(ids(phone, "SELECT id FROM performances ORDER BY startedAt"), n) ??
          "",
      ),
    ),
  async perform(phone, { n, taps }) {
    const setId = nth(
      ids(phone, "SELECT id FROM setlists ORDER BY createdAt"),
      n,
    );
    if (!setId) return;
    await phone.stage.start(setId, phone.clock.read());
    for (const [index, type] of [...taps, "finish", "abort"].entries()) {
      await phone.sleep(index === n % 7 ? 200_000_000 : 1000 + n);
      await phone.wait(LOCK_MS);
      await phone.moveWallClock(index === n % 5 ? -300_000_000 : 0);
      await phone.tap(type);
    }
  },
  correct(phone, { text, n }) {
    const perfEntryId = nth(
      ids(
        phone,
        "SELECT id FROM perfEntries WHERE actualSec IS NOT NULL ORDER BY actualSec",
      ),
      n,
    );
    const { data } = correctionForm.safeParse({
      newSec: `${n}s`,
      reason: text,
    });
    if (!perfEntryId || !data) return;
    return write(phone, (sql, now) =>
      addCorrection(sql, { id: newId(), perfEntryId, ...data }, now),
    );
  },
};

const CREATIVE = ["saveSong", "saveSet", "perform", "correct"];

export const anyDeeds = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(DEEDS), ...CREATIVE, ...CREATIVE),
    text: anyText,
    other: anyText,
    n: fc.nat(999),
    taps: fc.array(
      fc.constantFrom("pause", "resume", "skip", "complete_entry"),
    ),
  }),
  { maxLength: 30, size: "max" },
);

export async function live(phone, deeds) {
  for (const deed of deeds) {
    await DEEDS[deed.name](phone, deed);
    phone.freeze(deed.n);
  }
}
