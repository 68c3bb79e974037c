import { putSongs } from "@/db/songs";
import type { Additions } from "@/lib/import/additions";
import { useServices } from "./useServices";

/** Writes all of the additions in one transaction, or rejects. */
export type AddToStore = (additions: Additions) => Promise<void>;

export function useAddToLibrary(): AddToStore {
  const { database } = useServices();
  return ({ songs }) => database.write((sql) => putSongs(sql, songs));
}
