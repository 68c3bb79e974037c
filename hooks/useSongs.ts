import { useState } from "react";

import { listSetsAndDraftsUsing } from "@/db/setDrafts";
import {
  deleteSong,
  getSong,
  isLibraryEmpty,
  listSongs,
  listTags,
  saveSong,
} from "@/db/songs";
import { songForm, songFormValues } from "@/lib/input/songForm";
import type { Song } from "@/lib/records/song";
import { tagKey } from "@/lib/search";
import { clock } from "@/platform/clock";
import { newId } from "@/platform/ids";
import { useAction } from "./useAction";
import { useForm } from "./useForm";
import { usePagedQuery, useQuery } from "./useQuery";
import { useServices } from "./useServices";

export const useSong = (id: string) => useQuery(getSong, id);

export const useSongList = (search: string, tag: string | null) =>
  usePagedQuery(listSongs, search, tag);

export const useIsLibraryEmpty = () => useQuery(isLibraryEmpty).data;

export const useSetsUsing = (songId: string) =>
  useQuery(listSetsAndDraftsUsing, songId);

export function useTagFilter() {
  const tags = useQuery(listTags).data ?? [];
  const [wanted, onChoose] = useState<string | null>(null);
  // A tag that has lost its last song has no chip left to turn it off.
  const chosen = tags.find((tag) => tagKey(tag) === tagKey(wanted ?? ""));
  if (wanted !== null && chosen === undefined) onChoose(null);
  return { tags, chosen: chosen ?? null, onChoose };
}

export function useDeleteSong() {
  const { database } = useServices();
  return useAction("The song could not be deleted.", (id: string) =>
    database.write((sql) => deleteSong(sql, id, clock.read().wallMs)),
  );
}

export function useSongEditor(saved: Song | null, onSaved: () => void) {
  const { database } = useServices();
  const [id] = useState(() => saved?.id ?? newId());
  const form = useForm(songForm, songFormValues(saved));
  const save = useAction("The song could not be saved.", async () => {
    const fields = form.submit();
    if (!fields) return;
    if (form.isEdited) {
      await database.write((sql) =>
        saveSong(sql, { id, ...fields }, clock.read().wallMs),
      );
    }
    onSaved();
  });
  return { form, save };
}
