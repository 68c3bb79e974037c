/** The user's text size, where 1 is normal. A phone reports it directly. */
export const textScale = (fontScale: number): number => fontScale;
