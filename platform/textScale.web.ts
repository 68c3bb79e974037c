/** The web has no font scale; the browser's base font size stands for it. */
export const readTextScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
