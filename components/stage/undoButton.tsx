import type { ComponentProps } from "react";
import Undo from "lucide-react-native/icons/undo-2";

import { Button } from "@/components/ui/button";
import { useLive } from "@/hooks/useStage";
import { TapButton } from "./tapButton";

type Props = Pick<
  ComponentProps<typeof TapButton>,
  "style" | "fixedTextSize" | "onDone"
>;

/** Always names the entry that it brings back. */
export function UndoButton({ onDone, ...props }: Props) {
  const title = useLive(
    ({ entries, timer }) =>
      entries[timer.lastEnded?.result.position ?? -1]?.title,
  );
  const look = {
    label: "Undo",
    icon: Undo,
    variant: "outline",
    size: "small",
  } as const;
  if (title === undefined) return <Button {...look} {...props} disabled />;
  return (
    <TapButton
      {...look}
      {...props}
      type="undo"
      detail={title}
      onDone={onDone}
    />
  );
}
