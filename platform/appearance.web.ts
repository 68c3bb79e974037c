import type * as Phone from "./appearance";

export const followTheme: typeof Phone.followTheme = (theme) => {
  document.documentElement.style.colorScheme =
    theme === "system" ? "light dark" : theme;
};

export const paintBackdrop: typeof Phone.paintBackdrop = (color) => {
  document.body.style.backgroundColor = color;
  document.body.style.scrollbarColor = `gray ${color}`;
  for (const tag of document.querySelectorAll("meta[name=theme-color]")) {
    tag.setAttribute("content", color);
  }
};
