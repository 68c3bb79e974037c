import { BackHandler } from "react-native";

/** Sends the system's Back to `onBack` until the function it returns is called. */
export function interceptBack(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
