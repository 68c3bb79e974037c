import { TOUCH_SIZE } from "@/constants/theme";
import type { TextBox } from "./fitText";

export const STAGE_MARGIN = 12;
export const PROGRESS_HEIGHT = 18;

/** The height of each row of text, in units of the largest base size that fits. */
const ROWS = { title: 3.1, key: 1.3, cue: 2.8, figure: 1.28 };
const FIGURE_ROWS = 3;

/** Shares of their row's width. */
const UNDO_SHARE = 0.58;
const OVER_SHARE = 0.46;

/** Room for the system's text size to grow, unless normal text would be tiny. */
const TEXT_HEADROOM = 1.2;
const LEGIBLE_UNIT = 15;
/** What the rest of the countdown's column needs, with the phone on its side. */
const LEAST_BESIDE_COUNTDOWN = 166;

export type StageLayout = ReturnType<typeof layOutStage>;

/**
 * Gives each part of the stage a box that depends on the screen alone. Neither
 * a long title nor large text can then move a button or shrink the countdown.
 */
export function layOutStage(width: number, height: number, textScale: number) {
  const isWide = width > height;
  const isCompact = height < (isWide ? 380 : 680);
  const innerWidth = width - 2 * STAGE_MARGIN;
  const bodyHeight = height - TOUCH_SIZE - STAGE_MARGIN;
  const columnGap = isWide ? 20 : 0;
  const mainWidth = isWide ? Math.round(innerWidth * 0.56) : innerWidth;
  const sideWidth = isWide ? innerWidth - columnGap - mainWidth : innerWidth;

  const controls = isCompact
    ? { primary: 72, gap: 16, secondary: TOUCH_SIZE, margin: 6 }
    : { primary: 92, gap: 24, secondary: 60, margin: 14 };
  const controlsHeight = controls.primary + controls.gap + controls.secondary;
  const countdownHeight = Math.floor(
    Math.min(
      mainWidth / 2.4,
      bodyHeight * (isWide ? 0.42 : 0.2),
      bodyHeight - LEAST_BESIDE_COUNTDOWN,
    ),
  );
  // The status shares its line with Undo, and the Next line is a button too.
  const lineHeight = Math.max(TOUCH_SIZE, Math.floor(height * 0.07));

  const mainRows = ROWS.title + ROWS.key + ROWS.cue;
  const sideRows = FIGURE_ROWS * ROWS.figure;
  const mainFixed = countdownHeight + PROGRESS_HEIGHT + lineHeight;
  const sideFixed =
    controlsHeight + lineHeight + controls.margin * (isWide ? 1 : 2);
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
  const partOfLine = (share: number, maxUnits: number): TextBox => {
    const boxHeight = Math.floor(lineHeight * share);
    const maxSize = Math.min(
      maxUnits * Math.max(unit, LEGIBLE_UNIT),
      boxHeight / 1.25,
    );
    return {
      width: sideWidth,
      height: boxHeight,
      maxSize,
      minSize: 0.8 * maxSize,
    };
  };
  const overWidth = Math.floor(sideWidth * OVER_SHARE);
  const undoWidth = Math.floor(mainWidth * UNDO_SHARE);

  return {
    isWide,
    columnGap,
    mainWidth,
    sideWidth,
    countdownHeight,
    lineHeight,
    undoWidth,
    controls: { ...controls, height: controlsHeight },
    /** For the top bar, whose width holds less than the rows below it. */
    barTextSize: Math.min(
      Math.max(unit, LEGIBLE_UNIT) * 0.95,
      innerWidth / 20,
      26,
    ),
    buttonTextSize: Math.min(
      Math.max(unit, LEGIBLE_UNIT) * 1.25,
      sideWidth / 13,
      32,
    ),
    statusSize: Math.min(lineHeight / 1.5, (mainWidth - undoWidth) / 5.6),
    title: box("title", mainWidth, 2.2, 1.25 * unit),
    key: box("key", mainWidth, 1.05, 0.6 * largestUnit),
    cue: box("cue", mainWidth, 1.2, 1),
    next: partOfLine(0.5, 1.12),
    nextDetail: partOfLine(0.41, 0.92),
    figure: box("figure", sideWidth - overWidth, 1, 1),
    over: { width: overWidth, maxSize: 2 * largestUnit },
  };
}
