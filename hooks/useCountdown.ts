import {
  BREAK_COLOR,
  OVERRUN_COLOR,
  PALETTES,
  PAUSED_COLOR,
} from "@/constants/theme";
import { formatCountdown, formatMinutes } from "@/lib/format";
import { statusWord } from "@/lib/timer/readout";
import { useCurrentEntry, useLive } from "./useStage";

const STATUS_COLORS = { PAUSED: PAUSED_COLOR, OVER: OVERRUN_COLOR };

/** The word for the timer's state, and the colours of it and of the digits. */
export function useStatus() {
  const status = useLive(({ timer, readout }) => statusWord(timer, readout));
  const isBreak = useCurrentEntry()?.kind === "break";
  const { foreground } = PALETTES.stage;
  const plain = isBreak ? BREAK_COLOR : foreground;
  return {
    status,
    wordColor: status === "OVER" ? OVERRUN_COLOR : foreground,
    digitColor:
      status === "PAUSED" || status === "OVER" ? STATUS_COLORS[status] : plain,
  };
}

/** After the last entry, the digits show how long the set was. */
export const useDigits = () =>
  useLive(({ timer, readout }) =>
    timer.phase === "done"
      ? formatMinutes(readout.elapsedSec)
      : formatCountdown(readout.countdownSec),
  );
