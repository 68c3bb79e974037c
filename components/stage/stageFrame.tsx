import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TOUCH_SIZE } from "@/constants/theme";
import { STAGE_MARGIN, type StageLayout } from "@/lib/stage/layout";
import { Countdown } from "./countdown";
import { CurrentEntry } from "./currentEntry";

type Props = {
  layout: StageLayout;
  bar: ReactNode;
  /** Below the countdown, or beside it on a wide screen. */
  children: ReactNode;
  testID?: string;
};

/** The current entry and its time, as the stage and the prompt both show them. */
export function StageFrame({ layout, bar, children, testID }: Props) {
  const { isWide, columnGap, mainWidth, sideWidth, controls } = layout;
  return (
    <View role="main" testID={testID} style={styles.frame}>
      <View style={styles.bar}>{bar}</View>
      <View
        style={[
          styles.body,
          isWide && styles.wide,
          { columnGap, rowGap: controls.margin },
        ]}
      >
        <View style={[styles.main, { width: mainWidth }]}>
          <CurrentEntry layout={layout} />
          <Countdown layout={layout} />
        </View>
        <View style={[styles.side, { width: sideWidth, gap: controls.margin }]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    paddingHorizontal: STAGE_MARGIN,
    paddingBottom: STAGE_MARGIN,
  },
  bar: {
    height: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  body: { flex: 1 },
  wide: { flexDirection: "row" },
  main: { flexGrow: 1, justifyContent: "space-evenly" },
  side: { justifyContent: "flex-end" },
});
