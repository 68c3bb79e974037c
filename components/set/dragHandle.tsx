import GripVertical from "lucide-react-native/icons/grip-vertical";

import { Button } from "@/components/ui/button";

const STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

const ACTIONS = [
  { name: "ArrowUp", label: "Move up" },
  { name: "ArrowDown", label: "Move down" },
];

type Props = { title: string; onGrab(): void; onStep(step: number): void };

/** Moves an entry by drag, by a screen reader's actions or by the arrow keys. */
export function DragHandle({ title, onGrab, onStep }: Props) {
  function step(name: string): boolean {
    const by = STEPS[name];
    if (by) onStep(by);
    return by !== undefined;
  }

  // React Native's types lack the web's keyboard props.
  const keyboard = {
    "aria-keyshortcuts": Object.keys(STEPS).join(" "),
    onKeyDown(event: KeyboardEvent) {
      if (step(event.key)) event.preventDefault();
    },
  };

  return (
    <Button
      {...keyboard}
      label={`Move ${title}`}
      icon={GripVertical}
      variant="ghost"
      size="icon"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      // The list follows only a mouse's main button, so no other would let go.
      onPointerDown={({ nativeEvent }) => nativeEvent.button === 0 && onGrab()}
      onTouchStart={onGrab}
      style={{ touchAction: "none" }}
    />
  );
}
