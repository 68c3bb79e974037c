import { useState } from "react";

import {
  deleteDraft,
  getSetToEdit,
  listDrafts,
  type SetToEdit,
} from "@/db/setDrafts";
import { deleteSetlist, duplicateSetlist, listSets } from "@/db/setlists";
import { clock } from "@/platform/clock";
import { newId } from "@/platform/ids";
import { useAction } from "./useAction";
import { usePagedQuery, useQuery, type Query } from "./useQuery";
import { useServices } from "./useServices";

export type { DraftSummary, SetToEdit } from "@/db/setDrafts";

export const useSetList = () => usePagedQuery(listSets);

export const useSetDrafts = () => useQuery(listDrafts).data;

/** A new set's draft goes when it is edited back to nothing; its editor stays. */
export function useSetToEdit(id: string): Query<SetToEdit | null> {
  const query = useQuery(getSetToEdit, id);
  const [last, setLast] = useState<SetToEdit>();
  if (query.data && query.data !== last) setLast(query.data);
  return last?.id === id ? { ...query, data: last } : query;
}

export function useSetActions(id: string) {
  const { database, stage } = useServices();
  const duplicate = useAction("The set could not be duplicated.", () =>
    database.write((sql) =>
      duplicateSetlist(sql, id, newId, clock.read().wallMs),
    ),
  );
  const remove = useAction("The set could not be deleted.", () =>
    database.write(async (sql) => {
      await deleteSetlist(sql, id);
      await deleteDraft(sql, id);
    }),
  );
  const standBy = useAction("The stage could not be opened.", () =>
    stage.standBy(id),
  );
  return { standBy, duplicate, remove };
}
