import { useRef, useState } from "react";

import { messageOf, Refusal } from "@/lib/errors";

export type Failure = {
  message: string;
  detail: string | undefined;
  /** Absent when trying again cannot help. */
  retry?: () => void;
  dismiss?(): void;
};

/**
 * Runs one write at a time, and keeps its failure for the screen. Retry calls
 * the newest `action`, so it saves what the form holds by then.
 */
export function useAction<Args extends unknown[]>(
  failureMessage: string | ((...args: Args) => string),
  action: (...args: Args) => Promise<unknown>,
) {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failed, setFailed] = useState<{ error: unknown; args: Args }>();

  async function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setFailed(undefined);
    await action(...args).catch((error) => setFailed({ error, args }));
    isRunning.current = false;
    setIsBusy(false);
  }

  const dismiss = () => setFailed(undefined);
  const refusal = failed?.error instanceof Refusal ? failed.error : null;
  const failure: Failure | undefined = failed && {
    message:
      refusal?.message ??
      (typeof failureMessage === "string"
        ? failureMessage
        : failureMessage(...failed.args)),
    detail: refusal ? refusal.detail : messageOf(failed.error),
    retry: refusal ? undefined : () => void run(...failed.args),
    dismiss,
  };

  return { run, isBusy, failure, dismiss };
}
