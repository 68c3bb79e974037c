import { getSetPlan, listSets } from "@/db/setlists";
import { usePagedQuery, useQuery } from "./useQuery";

export const useSetList = () => usePagedQuery(listSets);

export const useSetPlan = (id: string) => useQuery(getSetPlan, id);
