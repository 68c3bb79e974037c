import { getUsualLengths } from "@/db/plays";
import { useQuery } from "./useQuery";

/** Reordering a set asks nothing new. */
export const useUsualLengths = (songIds: string[]) =>
  useQuery(getUsualLengths, JSON.stringify([...new Set(songIds)].sort())).data;
