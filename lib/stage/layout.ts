import { TOUCH_SIZE } from "@/constants/theme";
import type { TextBox } from "./fitText";

export const STAGE_MARGIN = 12;
export const PROGRESS_HEIGHT = 18;

/** The height of each row of text, in units of the largest base size that fits. */
const ROWS = {
  title: 3.2,
  key: 1.3,
  cue: 3,
  status: 1.6,
  next: 1.4,
  nextDetail: 1.2,
  figure: 1.35,
};

/** Room for the system's text size to grow, unless normal text would be tiny. */
const TEXT_HEADROOM = 1.2;
const LEGIBLE_UNIT = 13.5;

export type StageLayout = ReturnType<typeof layOutStage>;

/**
 * Gives each part of the stage a box that depends on the screen alone. Neither
 * a long title nor large text can then move a button or shrink the countdown.
 */
export function layOutStage(width: number, height: number, textScale: number) {
  const isWide = width > height;
  const isCompact = height < (isWide ? 380 : 640);
  const innerWidth = width - 2 * STAGE_MARGIN;
  const bodyHeight = height - TOUCH_SIZE - STAGE_MARGIN;
  const columnGap = isWide ? 20 : 0;
  const mainWidth = isWide ? Math.round(innerWidth * 0.58) : innerWidth;
  const sideWidth = isWide ? innerWidth - columnGap - mainWidth : innerWidth;

  const controls = isCompact
    ? { primary: 72, gap: 16, secondary: TOUCH_SIZE, margin: 6 }
    : { primary: 92, gap: 24, secondary: 60, margin: 14 };
  const controlsHeight = controls.primary + controls.gap + controls.secondary;
  const countdownHeight = Math.floor(
    Math.min(mainWidth / 2.4, bodyHeight * (isWide ? 0.42 : 0.22)),
  );

  const figureColumns = sideWidth < 280 ? 1 : 2;
  const mainRows = ROWS.title + ROWS.key + ROWS.cue + ROWS.status;
  const sideRows =
    ROWS.next + ROWS.nextDetail + (4 / figureColumns) * ROWS.figure;
  const mainFixed = countdownHeight + PROGRESS_HEIGHT;
  const sideFixed = controlsHeight + controls.margin;
  const roomyUnit = isWide
    ? Math.min(
        (bodyHeight - mainFixed) / mainRows,
        (bodyHeight - sideFixed) / sideRows,
      )
    : (bodyHeight - mainFixed - sideFixed) / (mainRows + sideRows);
  const largestUnit = Math.min(roomyUnit, mainWidth / 13);
  const normalUnit = Math.max(largestUnit / TEXT_HEADROOM, LEGIBLE_UNIT);
  const unit = Math.min(largestUnit, normalUnit * textScale);

  const box = (
    row: keyof typeof ROWS,
    boxWidth: number,
    maxUnits: number,
    minSize: number,
  ): TextBox => ({
    width: boxWidth,
    height: Math.floor(ROWS[row] * largestUnit),
    maxSize: maxUnits * unit,
    minSize,
  });
  const figureWidth = figureColumns === 1 ? sideWidth : sideWidth / 2;

  return {
    isWide,
    columnGap,
    mainWidth,
    sideWidth,
    countdownHeight,
    controls: { ...controls, height: controlsHeight },
    /** For the top bar, whose width holds less than the rows below it. */
    barTextSize: Math.min(unit * 0.95, innerWidth / 18, 26),
    buttonTextSize: Math.min(unit * 1.25, sideWidth / 13, 32),
    title: box("title", mainWidth, 2.2, 1.25 * unit),
    key: box("key", mainWidth, 1.05, 0.6 * largestUnit),
    cue: box("cue", mainWidth, 1.2, 1),
    status: box("status", mainWidth, 1.3, 1),
    next: box("next", sideWidth, 1.12, 0.9 * unit),
    nextDetail: box("nextDetail", sideWidth, 0.92, 0.75 * unit),
    figure: box("figure", figureWidth, 1.05, 1),
  };
}
