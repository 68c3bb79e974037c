import { useState } from "react";

import { saveSetlist } from "@/db/setlists";
import { Refusal } from "@/lib/errors";
import { setForm, setFormValues } from "@/lib/input/setForm";
import { toEntryDraft, type SetPlan } from "@/lib/records/setlist";
import type { ClockReading } from "@/lib/timer/timeline";
import { clock } from "@/platform/clock";
import { newId } from "@/platform/ids";
import { useAction } from "./useAction";
import { useEntryRows } from "./useEntryRows";
import { useForm } from "./useForm";
import { useServices } from "./useServices";

export type SetEditorState = ReturnType<typeof useSetEditor>;

export function useSetEditor(
  saved: SetPlan | null,
  { onSaved, onStarted }: { onSaved(): void; onStarted(): void },
) {
  const { database, stage } = useServices();
  const [id] = useState(() => saved?.id ?? newId());
  const form = useForm(setForm, setFormValues(saved));
  const entries = useEntryRows(saved?.entries ?? []);
  const isEdited = form.isEdited || entries.isEdited;

  /** Resolves to false if a field is invalid. */
  async function store(): Promise<boolean> {
    const fields = form.submit();
    if (!fields) return false;
    const bad = entries.rows.find((row) => row.error);
    if (bad) {
      const number = entries.rows.indexOf(bad) + 1;
      throw new Refusal(`Check entry ${number}, ${bad.title}.`, bad.error);
    }
    // An unchanged set keeps its updatedAt, which decides a later merge.
    if (!isEdited) return true;
    const draft = { id, ...fields, entries: entries.rows.map(toEntryDraft) };
    await database.write((sql) => saveSetlist(sql, draft, clock.read().wallMs));
    return true;
  }

  const save = useAction("The set could not be saved.", async () => {
    if (await store()) onSaved();
  });
  const start = useAction(
    "The performance could not be started.",
    async (pressed: ClockReading) => {
      if (!(await store())) return;
      await stage.start(id, pressed);
      onStarted();
    },
  );

  return {
    form,
    entries,
    isEdited,
    failure: save.failure ?? start.failure,
    save: () => save.run(),
    start: () => start.run(clock.read()),
  };
}
