// All that the restore prompt and the stage can do without. With it come the
// router, Reanimated, the gesture handler and zod.
export { App as Routes } from "expo-router/build/qualified-entry";
export { SongSearch } from "@/components/order/songSearch";
export { DamagedScreen } from "./damagedScreen";
