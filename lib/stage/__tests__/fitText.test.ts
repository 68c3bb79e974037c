import { fitDigits } from "../fitText";
import { layOutStage } from "../layout";

// Android's buckets, and those that its display size setting and tablets add.
const DENSITIES = [
  160, 213, 240, 280, 300, 320, 340, 360, 380, 400, 420, 440, 450, 480, 510,
  540, 560, 600, 640,
].map((dpi) => dpi / 160);
const SHORT_SIDES_PX = [480, 600, 720, 800, 1080, 1200, 1220, 1344, 1440, 1600];
const ASPECTS = [4 / 3, 16 / 10, 16 / 9, 19.5 / 9, 21 / 9];
/** From "3:45" to "+1000:00". */
const LENGTHS = [4, 5, 6, 7, 8];

/** The font size is rounded up to a pixel, and hinting may round each glyph. */
function widthOnAndroid(characters, size, density) {
  const glyphPx = Math.ceil(size * density) * 0.6;
  return characters * Math.max(glyphPx, Math.round(glyphPx));
}

function* screens() {
  for (const density of DENSITIES)
    for (const shortPx of SHORT_SIDES_PX)
      for (const aspect of ASPECTS) {
        const short = shortPx / density;
        if (short < 320) continue;
        yield { density, width: short, height: short * aspect };
        yield { density, width: short * aspect, height: short };
      }
}

test("the countdown stays on one line at every screen size and density", () => {
  const wrapped = [];
  for (const { width, height, density } of screens()) {
    const { mainWidth, countdownHeight } = layOutStage(width, height, 1);
    for (const characters of LENGTHS) {
      const size = fitDigits(characters, mainWidth, countdownHeight);
      const neededPx = widthOnAndroid(characters, size, density);
      if (neededPx > Math.floor(mainWidth * density))
        wrapped.push({ width, height, density, characters });
    }
  }
  expect(wrapped.slice(0, 3)).toEqual([]);
});

test("digits fit a box of any width, as the set's figures need", () => {
  const wrapped = [];
  for (const density of DENSITIES)
    for (let width = 50; width < 400; width += 0.5)
      for (const characters of LENGTHS) {
        const size = fitDigits(characters, width, Infinity);
        const neededPx = widthOnAndroid(characters, size, density);
        if (neededPx > Math.floor(width * density))
          wrapped.push({ width, density, characters });
      }
  expect(wrapped.slice(0, 3)).toEqual([]);
});

test("12:18 is at least 110 points on a 390 × 844 screen", () => {
  const { mainWidth, countdownHeight } = layOutStage(390, 844, 1);
  expect(fitDigits(5, mainWidth, countdownHeight)).toBeGreaterThanOrEqual(110);
});
