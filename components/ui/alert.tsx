import { useEffect } from "react";
import { View, type ViewProps } from "react-native";

import { announceLiveRegion } from "@/platform/announce";

type Props = Pick<ViewProps, "style" | "children" | "testID"> & {
  /** What a phone's screen reader says. The web's reads the children. */
  text: string;
  /** A status is news that can wait, such as progress. */
  role?: "alert" | "status";
};

/** Is said by a screen reader when it appears and when its text changes. */
export function Alert({ text, role = "alert", ...props }: Props) {
  useEffect(() => announceLiveRegion(text), [text]);
  return <View role={role} {...props} />;
}
