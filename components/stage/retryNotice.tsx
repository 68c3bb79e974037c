import { useState } from "react";

import type { Failure } from "@/hooks/useAction";
import { useNoAnswer } from "@/hooks/useNoAnswer";
import { useServices } from "@/hooks/useServices";
import { useLive } from "@/hooks/useStage";
import { EVENT_WORDS } from "@/lib/records/history";
import { AbortConfirmation } from "./abortConfirmation";
import { StageNotice } from "./stageNotice";

const TROUBLE_WORDS = {
  failed: "was not saved",
  unknown: "may not be saved",
  unanswered: "has no answer yet",
};

/** Says that a tap is not saved. */
export function RetryNotice() {
  const { stage } = useServices();
  const tap = useLive((live) => live.unsavedTap);
  const [askedAbout, setAskedAbout] = useState<string>();
  if (!tap) return null;
  const retry = () => void stage.retry();
  return (
    <>
      <StageNotice
        message={`${EVENT_WORDS[tap.type]} ${TROUBLE_WORDS[tap.trouble]}. Retry keeps its time.`}
        retry={tap.type === "abort" ? () => setAskedAbout(tap.id) : retry}
        dismiss={() => void stage.dismiss()}
      />
      {askedAbout === tap.id && (
        <AbortConfirmation
          onConfirm={retry}
          onClose={() => setAskedAbout(undefined)}
        />
      )}
    </>
  );
}

export function StartNotice({ failure }: { failure: Failure | undefined }) {
  const shown = useNoAnswer() ?? failure;
  return shown ? <StageNotice {...shown} /> : null;
}
