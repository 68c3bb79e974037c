/** The web reports no font scale; the browser's base font size stands for it. */
export const textScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
