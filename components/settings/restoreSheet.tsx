import { useState } from "react";
import Check from "lucide-react-native/icons/check";

import { Button } from "@/components/ui/button";
import { Confirmation } from "@/components/ui/confirmation";
import { EmptyState } from "@/components/ui/emptyState";
import { FailureNotice } from "@/components/ui/failureNotice";
import { ProgressLine } from "@/components/ui/progressLine";
import { Scroll } from "@/components/ui/scroll";
import { Sheet } from "@/components/ui/sheet";
import { Caption } from "@/components/ui/text";
import { useRestore, type Inspection } from "@/hooks/useRestore";
import { formatDate } from "@/lib/dates";
import { countOf } from "@/lib/text";
import { countsInWords, PreviewTable } from "./previewTable";

type Props = { inspection: Inspection; onClose(): void };

export function RestoreSheet({
  inspection: { source, preview },
  onClose,
}: Props) {
  const { run, isBusy, step, isComplete, failure } = useRestore(source);
  const [isAsking, setIsAsking] = useState(false);
  const removed = `${countsInWords(preview, "localOnly").join(", ")} and ${countOf(preview.localOnlyCorrections, "correction")}`;

  function content() {
    if (isComplete) {
      return (
        <EmptyState
          icon={Check}
          title="Restore complete"
          hint="Your songs, sets and history are ready."
        >
          <Button label="Done" onPress={onClose} />
        </EmptyState>
      );
    }
    if (isBusy) return <ProgressLine step={step} />;
    return (
      <>
        <FailureNotice failure={failure} isInset={false} />
        <Caption>
          A verified backup from {formatDate(source.createdAt)}.
        </Caption>
        <PreviewTable preview={preview} />
        <Button label="Merge" onPress={() => run("merge")} />
        <Caption>
          Adds what is new, and keeps the newer copy of each song and set. It
          brings back songs, sets and performances that you have deleted here
          since.
        </Caption>
        <Button
          label="Replace"
          variant="danger"
          onPress={() => setIsAsking(true)}
        />
        <Caption>
          Leaves only what is in the backup, even where your copy is newer. It
          would remove {removed}.
        </Caption>
      </>
    );
  }

  return (
    <Sheet
      title={isBusy || isComplete ? "Restore" : "Preview"}
      hasCancel={!isBusy && !isComplete}
      onClose={() => isBusy || onClose()}
    >
      <Scroll>{content()}</Scroll>
      {isAsking && (
        <Confirmation
          title="Replace all your data?"
          message={`This removes ${removed}. Whatever is here now is first written to a safety backup, which Settings can restore.`}
          verb="Replace"
          onConfirm={() => run("replace")}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Sheet>
  );
}
