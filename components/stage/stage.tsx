import { useState } from "react";
import { View } from "react-native";

import { RunningOrder } from "@/components/order/runningOrder";
import { Later } from "@/components/shell/later";
import { useHasDialog } from "@/components/ui/portal";
import { usePedal } from "@/hooks/usePedal";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";
import { useLive } from "@/hooks/useStage";
import { useStart } from "@/hooks/useStart";
import { RestorePrompt } from "./restorePrompt";
import { StageSurface } from "./stageSurface";
import { StageView } from "./stageView";

export function Stage() {
  return (
    <StageSurface>
      <Layers />
    </StageSurface>
  );
}

/** The prompt or the stage, and whatever is open over it. */
function Layers() {
  const { stage } = useServices();
  const isPrompting = useLive((live) => live.awayMs !== null);
  const start = useStart(useLive((live) => live.performance.setId ?? ""));
  const [layer, setLayer] = useState<"order" | "search" | null>(null);
  const hasDialog = useHasDialog();
  const hasPedal = useSetting("footPedal").value;

  function close() {
    stage.uncover();
    setLayer(null);
  }

  return (
    <>
      {/* Hidden, not unmounted, so that the way back is quick. */}
      <View style={{ flex: 1, display: layer ? "none" : "flex" }}>
        {isPrompting ? (
          <RestorePrompt />
        ) : (
          <StageView
            start={start}
            isCovered={layer !== null}
            onOpenOrder={() => setLayer("order")}
            onEncore={() => setLayer("search")}
          />
        )}
      </View>
      {layer === "order" && (
        <RunningOrder onAddSong={() => setLayer("search")} onClose={close} />
      )}
      {layer === "search" && (
        <Later>{({ SongSearch }) => <SongSearch onClose={close} />}</Later>
      )}
      {hasPedal && !layer && !hasDialog && <Pedal onStart={start.run} />}
    </>
  );
}

/** Mounted only while wanted: on a phone, listening takes the focus. */
function Pedal({ onStart }: { onStart(): void }) {
  usePedal(onStart);
  return null;
}
