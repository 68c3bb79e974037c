import { useState } from "react";
import Check from "lucide-react-native/icons/check";

import { Button } from "@/components/ui/button";
import { Confirmation } from "@/components/ui/confirmation";
import { EmptyState } from "@/components/ui/emptyState";
import { FailureNotice } from "@/components/ui/failureNotice";
import { ProgressLine } from "@/components/ui/progressLine";
import { Scroll } from "@/components/ui/scroll";
import { Sheet } from "@/components/ui/sheet";
import { useRestore, type Inspection } from "@/hooks/useRestore";
import { lossesOfReplace } from "@/lib/backup/previewWords";
import { RestoreChoices } from "./restoreChoices";

const ENDINGS = {
  restored: {
    title: "Restore complete",
    hint: "Your songs, sets and history are ready.",
  },
  unchanged: {
    title: "Nothing to merge",
    hint: "This device already has everything in the backup, or a newer copy. Nothing was changed.",
  },
};

type Props = {
  inspection: Inspection;
  /** For a device whose own data cannot be read, and so cannot be compared. */
  replaceOnly?: boolean;
  /** Called once the restore is stored, while the sheet still says so. */
  onRestored?(): void;
  onClose(): void;
};

export function RestoreSheet(props: Props) {
  const { inspection, replaceOnly = false, onRestored, onClose } = props;
  const { run, isBusy, step, outcome, failure } = useRestore(
    inspection.source,
    onRestored,
  );
  const [isAsking, setIsAsking] = useState(false);
  const isChoosing = !isBusy && !outcome;

  function content() {
    const done = <Button label="Done" onPress={onClose} />;
    if (outcome && outcome !== "unknown") {
      return (
        <EmptyState icon={Check} {...ENDINGS[outcome]}>
          {done}
        </EmptyState>
      );
    }
    if (isBusy) return <ProgressLine step={step} />;
    return (
      <>
        <FailureNotice failure={failure} isInset={false} />
        {/* After an unknown outcome the preview may no longer be true. */}
        {outcome ? (
          done
        ) : (
          <RestoreChoices
            inspection={inspection}
            replaceOnly={replaceOnly}
            onMerge={() => run("merge")}
            onReplace={() => setIsAsking(true)}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      title={isChoosing ? "Preview" : "Restore"}
      hasCancel={isChoosing}
      onClose={() => isBusy || onClose()}
    >
      <Scroll>{content()}</Scroll>
      {isAsking && (
        <Confirmation
          title="Replace all your data?"
          message={
            replaceOnly
              ? "The app will hold what is in this backup, and nothing else."
              : `${lossesOfReplace(inspection.preview)} Whatever is here now is first written to a safety backup, which Settings can restore.`
          }
          verb="Replace"
          onConfirm={() => run("replace")}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Sheet>
  );
}
