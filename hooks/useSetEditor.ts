import { useMemo, useState } from "react";

import { LIMITS } from "@/constants/limits";
import { deleteDraft, putDraft, type SetToEdit } from "@/db/setDrafts";
import { saveSetlist } from "@/db/setlists";
import { putSongs } from "@/db/songs";
import { isSameValue } from "@/lib/collections";
import { Refusal } from "@/lib/errors";
import type { Additions } from "@/lib/import/additions";
import { entryProblem } from "@/lib/input/entryRows";
import { editsOfSaved, typedSetOf } from "@/lib/input/setEdits";
import { setForm, withSavedEventAt } from "@/lib/input/setForm";
import { toEntryDraft } from "@/lib/records/entry";
import { countOf } from "@/lib/text";
import { clock } from "@/platform/clock";
import { newId } from "@/platform/ids";
import { useAction } from "./useAction";
import { SET_LIMIT, useEntryRows } from "./useEntryRows";
import { useForm } from "./useForm";
import { useServices } from "./useServices";
import { useSetDraft } from "./useSetDraft";
import { useShareSet } from "./useShareSet";
import { useStart } from "./useStart";

export type SetEditorState = ReturnType<typeof useSetEditor>;

/** `opened` is null for a new set. */
export function useSetEditor(opened: SetToEdit | null, onLeave: () => void) {
  const { database, stage } = useServices();
  const saved = opened?.saved ?? null;
  const [id] = useState(() => opened?.id ?? newId());
  const [first] = useState(() => opened?.draft ?? editsOfSaved(saved));
  const [stored, setStored] = useState(() => typedSetOf(editsOfSaved(saved)));
  const [hasBeenRefused, setHasBeenRefused] = useState(false);

  const form = useForm(setForm, first.values);
  const entries = useEntryRows(first.rows);
  const { values } = form;
  const { rows } = entries;
  const typed = useMemo(() => typedSetOf({ values, rows }), [values, rows]);
  const isEdited = !isSameValue(typed, stored);
  const draftFailure = useSetDraft(
    id,
    isEdited ? typed : null,
    !!opened?.draft,
  );
  const problem = entryProblem(rows);

  /** Resolves to whether the set is now saved. */
  async function store() {
    const fields = form.submit();
    setHasBeenRefused(problem !== undefined);
    if (!fields || problem) return false;
    if (!isEdited) return true;
    const set = {
      id,
      ...withSavedEventAt(fields, saved),
      entries: rows.map(toEntryDraft),
    };
    await database.write(async (sql) => {
      await saveSetlist(sql, set, clock.read().wallMs);
      await deleteDraft(sql, id);
    });
    setStored(typed);
    return true;
  }

  /** New songs and the draft that lists them commit together, or not at all. */
  async function addWithSongs({ songs, entries: added }: Additions) {
    const all = [...rows, ...added];
    const excess = all.length - LIMITS.entriesPerSet;
    if (excess > 0) {
      throw new Refusal(
        SET_LIMIT,
        `That is ${countOf(excess, "entry", "entries")} too many.`,
      );
    }
    await database.write(async (sql) => {
      await putSongs(sql, songs);
      await putDraft(sql, id, typedSetOf({ values, rows: all }));
    });
    entries.edit.add(...added);
  }

  const share = useShareSet({ values, rows });
  const save = useAction("The set could not be saved.", async () => {
    if (await store()) onLeave();
  });
  const start = useStart(id, store);
  const standBy = useAction("The stage could not be opened.", async () => {
    if (await store()) await stage.standBy(id);
  });
  const discard = useAction("The draft could not be discarded.", async () => {
    if (isEdited) await database.write((sql) => deleteDraft(sql, id));
    onLeave();
  });

  return {
    id,
    form,
    entries,
    isEdited,
    failure:
      (hasBeenRefused ? problem : undefined) ??
      start.failure ??
      standBy.failure ??
      save.failure ??
      discard.failure ??
      share.failure ??
      draftFailure,
    save: () => save.run(),
    addWithSongs,
    share: () => share.run(),
    start: start.run,
    standBy: () => standBy.run(),
    discard: () => discard.run(),
  };
}
