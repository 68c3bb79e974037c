import { useState } from "react";

import { getSong, listSongs, saveSong } from "@/db/songs";
import { songForm, songFormValues } from "@/lib/input/songForm";
import type { Song } from "@/lib/records/song";
import { clock } from "@/platform/clock";
import { newId } from "@/platform/ids";
import { useAction } from "./useAction";
import { useForm } from "./useForm";
import { usePagedQuery, useQuery } from "./useQuery";
import { useServices } from "./useServices";

export const useSong = (id: string) => useQuery(getSong, id);

export const useSongList = (search: string, tag: string | null) =>
  usePagedQuery(listSongs, search, tag);

export function useSongEditor(saved: Song | null, onSaved: () => void) {
  const { database } = useServices();
  const [id] = useState(() => saved?.id ?? newId());
  const form = useForm(songForm, songFormValues(saved));
  const save = useAction("The song could not be saved.", async () => {
    const fields = form.submit();
    if (!fields) return;
    await database.write((sql) =>
      saveSong(sql, { id, ...fields }, clock.read().wallMs),
    );
    onSaved();
  });
  return { form, save };
}
