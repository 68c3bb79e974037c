import { useState } from "react";

import { UndoButton } from "@/components/stage/undoButton";
import { Button } from "@/components/ui/button";
import { List } from "@/components/ui/list";
import { Caption } from "@/components/ui/text";
import { useLive } from "@/hooks/useStage";
import { runningOrder } from "@/lib/stage/runningOrder";
import { OrderFrame } from "./orderFrame";
import { OrderRow } from "./orderRow";

type Props = { onAddSong(): void; onClose(): void };

export function RunningOrder({ onAddSong, onClose }: Props) {
  const entries = useLive((live) => live.entries);
  const waiting = useLive((live) => live.timer.waiting);
  const [chosenId, setChosenId] = useState<string | null>(null);
  return (
    <OrderFrame
      label="Running order"
      onClose={onClose}
      actions={
        <>
          <UndoButton fixedTextSize={16} style={{ flex: 1 }} onDone={onClose} />
          <Button
            label="Add song"
            variant="outline"
            size="small"
            fixedTextSize={16}
            onPress={onAddSong}
          />
        </>
      }
    >
      <List
        data={runningOrder(entries, waiting)}
        windowSize={3}
        renderItem={({ item }) => (
          <OrderRow
            {...item}
            isChosen={item.id === chosenId}
            onChoose={setChosenId}
            onClose={onClose}
          />
        )}
        ListEmptyComponent={<Caption>Nothing else is to come.</Caption>}
      />
    </OrderFrame>
  );
}
