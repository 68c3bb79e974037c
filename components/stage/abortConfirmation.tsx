import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Confirmation } from "@/components/ui/confirmation";
import { useCurrentEntry } from "@/hooks/useStage";
import { useStageLayout } from "@/hooks/useStageLayout";
import { useTap } from "@/hooks/useTap";

type Props = {
  /** In place of a new Abort. */
  onConfirm?(): void;
  onClose(): void;
};

export function AbortConfirmation({ onConfirm, onClose }: Props) {
  const entry = useCurrentEntry();
  const tap = useTap();
  const { isWide, sideWidth, controls } = useStageLayout();
  const insets = useSafeAreaInsets();
  // A blind tap on Complete entry must never land on this question's verb.
  const keepClear = isWide
    ? { right: sideWidth + insets.right }
    : { bottom: controls.height + insets.bottom };
  return (
    <Confirmation
      title="Abort this performance?"
      message={
        entry
          ? `“${entry.title}” and everything after it will be recorded as not reached. If you played it, cancel and complete it first.`
          : "Every entry has ended, but the performance will be recorded as aborted. To record it as completed, cancel and choose Finish."
      }
      verb="Abort"
      keepClear={keepClear}
      onConfirm={onConfirm ?? (() => tap({ type: "abort" }))}
      onClose={onClose}
    />
  );
}
