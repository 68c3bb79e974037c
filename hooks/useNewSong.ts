import { useState } from "react";

import { UNTIMED_SONG } from "@/constants/limits";
import { Refusal } from "@/lib/errors";
import { songRow } from "@/lib/input/entryRows";
import { songForm, songFormValues } from "@/lib/input/songForm";
import { stampsForSave } from "@/lib/records/revision";
import { clock } from "@/platform/clock";
import { newId } from "@/platform/ids";
import { useAction } from "./useAction";
import type { AddToStore } from "./useAddToLibrary";

/** Creates a song from its title, and adds it to the set. */
export function useNewSong(title: string, onCreate: AddToStore) {
  const [length, setLength] = useState("");
  const create = useAction("The song could not be created.", async () => {
    const { data, error } = songForm.safeParse({
      ...songFormValues(null),
      title,
      ...(length.trim()
        ? { targetSec: length }
        : { targetSec: UNTIMED_SONG.length, tags: UNTIMED_SONG.tag }),
    });
    if (!data) {
      const [issue] = error.issues;
      const field = issue?.path[0] === "title" ? "title" : "duration";
      throw new Refusal(`Check the ${field}.`, issue?.message);
    }
    const song = {
      id: newId(),
      ...data,
      ...stampsForSave(null, clock.read().wallMs),
    };
    await onCreate({ songs: [song], entries: [songRow(newId(), song)] });
  });
  return { length, setLength, create };
}
