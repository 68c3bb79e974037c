// The library's own component keeps its last style after it unmounts.
import { Appearance, Platform } from "react-native";
import { NavigationBar } from "expo-navigation-bar";

let isOverBlack = false;

function setButtons(style: "light" | "auto") {
  if (Platform.OS === "android") NavigationBar.setStyle(style);
}

// The theme sets the buttons only when the Activity is created.
Appearance.addChangeListener(() => {
  if (!isOverBlack) setButtons("auto");
});

/** Suits Android's bar to a black screen, until the result is called. */
export function darkenNavigationBar(): () => void {
  isOverBlack = true;
  setButtons("light");
  return () => {
    isOverBlack = false;
    setButtons("auto");
  };
}
