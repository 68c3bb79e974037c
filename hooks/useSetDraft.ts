import { useEffect, useRef, useState } from "react";

import { deleteDraft, putDraft } from "@/db/setDrafts";
import { messageOf } from "@/lib/errors";
import type { TypedSet } from "@/lib/input/setEdits";
import type { Failure } from "./useAction";
import { useServices } from "./useServices";

/** Keeps each change as it is made, since a phone kills an app unannounced. */
export function useSetDraft(
  setId: string,
  /** Null while nothing differs from the saved set. */
  typed: TypedSet | null,
  wasResumed: boolean,
): Failure | undefined {
  const { database } = useServices();
  const [error, setError] = useState<string>();
  const mayBeStored = useRef(wasResumed);

  useEffect(() => {
    if (!typed && !mayBeStored.current) return;
    mayBeStored.current = typed !== null;
    database
      .write(
        (sql) =>
          typed ? putDraft(sql, setId, typed) : deleteDraft(sql, setId),
        { isQuiet: typed !== null },
      )
      .then(
        () => setError(undefined),
        (cause) => setError(messageOf(cause)),
      );
  }, [database, setId, typed]);

  if (error === undefined || !typed) return undefined;
  return {
    message: "Your changes could not be kept as a draft. Save them soon.",
    detail: error,
  };
}
