import { useSyncExternalStore } from "react";

import type { Failure } from "./useAction";
import { useServices } from "./useServices";

export function useNoAnswer(): Failure | undefined {
  const { database } = useServices();
  if (!useSyncExternalStore(database.onOverdueChange, database.isOverdue)) {
    return undefined;
  }
  return {
    message: "The storage has not answered yet.",
    detail: "Wait, or Retry to reconnect to it.",
    retry: database.interrupt,
  };
}
