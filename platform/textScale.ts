import { PixelRatio } from "react-native";

/** The system's text size, where 1 is normal. */
export const readTextScale = (): number => PixelRatio.getFontScale();
