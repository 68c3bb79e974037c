import { FONT_FILES } from "./fontFiles";

/** The browser's own loader: expo-font's is slow to start. Metro gives each file's URL. */
export const loadFonts = (): Promise<unknown> =>
  Promise.all(
    Object.entries(FONT_FILES).map(async ([name, url]) =>
      document.fonts.add(await new FontFace(name, `url("${url}")`).load()),
    ),
  );
