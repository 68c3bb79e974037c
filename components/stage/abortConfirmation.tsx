import { Confirmation } from "@/components/ui/confirmation";
import { useLiveEntry } from "@/hooks/useStage";
import { useTap } from "@/hooks/useTap";

export function AbortConfirmation({ onClose }: { onClose(): void }) {
  const entry = useLiveEntry();
  const abort = useTap("abort");
  return (
    <Confirmation
      title="Abort this performance?"
      message={
        entry
          ? `“${entry.title}” and everything after it will be recorded as not reached. If you played it, cancel and complete it first.`
          : "Every entry has ended, but the performance will be recorded as aborted. To record it as completed, cancel and choose Finish."
      }
      verb="Abort"
      onConfirm={abort.onPress}
      onClose={onClose}
    />
  );
}
