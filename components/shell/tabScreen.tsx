import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { Header } from "@/components/ui/header";
import { useIsInSight } from "@/hooks/useQuery";

type Props = ComponentProps<typeof Header> & { children: ReactNode };

export function TabScreen({ children, ...header }: Props) {
  // The web keeps visited tabs in the page, where a keyboard would reach them.
  const isHidden = !useIsInSight() && process.env.EXPO_OS === "web";
  return (
    <View role="main" style={{ flex: 1, display: isHidden ? "none" : "flex" }}>
      <Header {...header} />
      {children}
    </View>
  );
}
