import type { ReactNode } from "react";
import { useIsFocused } from "expo-router";

import { AfterFirstReads } from "@/components/ui/afterFirstReads";
import { InSightContext } from "@/hooks/useQuery";

function ScreenFrame({ children }: { children: ReactNode }) {
  return (
    <InSightContext value={useIsFocused()}>
      <AfterFirstReads>{children}</AfterFirstReads>
    </InSightContext>
  );
}

/** For each navigator, so that its screens' queries know when they are in sight. */
export const screenLayout = ({ children }: { children: ReactNode }) => (
  <ScreenFrame>{children}</ScreenFrame>
);
