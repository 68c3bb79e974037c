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

  /** `startPressed` is when Start was tapped; Retry keeps that time. */
  async function submit(startPressed: ClockReading | null) {
    const fields = form.submit();
    if (!fields) return;
    const bad = entries.rows.find((row) => row.error);
    if (bad) {
      const number = entries.rows.indexOf(bad) + 1;
      throw new Refusal(`Check entry ${number}, ${bad.title}.`, bad.error);
    }
    // An unchanged set keeps its updatedAt, which decides a later merge.
    if (isEdited) {
      const draft = { id, ...fields, entries: entries.rows.map(toEntryDraft) };
      await database.write((sql) =>
        saveSetlist(sql, draft, clock.read().wallMs),
      );
    }
    if (!startPressed) return onSaved();
    await stage.start(id, startPressed);
    onStarted();
  }

  const { run, failure } = useAction(
    (startPressed) =>
      startPressed
        ? "The performance could not be started."
        : "The set could not be saved.",
    submit,
  );

  return {
    form,
    entries,
    isEdited,
    failure,
    save: () => run(null),
    start: () => run(clock.read()),
  };
}
