import {
  deleteSetlist,
  duplicateSetlist,
  getSetPlan,
  listSets,
} from "@/db/setlists";
import { clock } from "@/platform/clock";
import { newId } from "@/platform/ids";
import { useAction } from "./useAction";
import { usePagedQuery, useQuery } from "./useQuery";
import { useServices } from "./useServices";

export const useSetList = () => usePagedQuery(listSets);

export const useSetPlan = (id: string) => useQuery(getSetPlan, id);

export function useSetActions(id: string) {
  const { database } = useServices();
  const duplicate = useAction("The set could not be duplicated.", () =>
    database.write((sql) =>
      duplicateSetlist(sql, id, newId, clock.read().wallMs),
    ),
  );
  const remove = useAction("The set could not be deleted.", () =>
    database.write((sql) => deleteSetlist(sql, id)),
  );
  return { duplicate, remove };
}
