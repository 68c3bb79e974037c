import { useCallback, useLayoutEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useNoAnswer } from "@/hooks/useNoAnswer";
import { FirstReadContext } from "@/hooks/useQuery";

/**
 * Shows a screen once each query in it has answered or failed. Drawn answer by
 * answer, its controls would move from under a finger that is coming down.
 */
export function AfterFirstReads({ children }: { children: ReactNode }) {
  const [unanswered, setUnanswered] = useState<number>();
  const [hasShown, setHasShown] = useState(false);
  // The screen's header has the notice, and its Retry.
  const isOverdue = !!useNoAnswer();
  if ((unanswered === 0 || isOverdue) && !hasShown) setHasShown(true);

  const awaitRead = useCallback(() => {
    setUnanswered((count = 0) => count + 1);
    return () => setUnanswered((count = 1) => count - 1);
  }, []);
  // Starts the count for a screen with no query, so that a later one hides nothing.
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it must precede the first paint
  useLayoutEffect(() => awaitRead()(), [awaitRead]);

  const isWaiting = !hasShown && !!unanswered;
  return (
    <View
      collapsable={false}
      aria-hidden={isWaiting}
      style={[styles.fill, isWaiting && styles.unseen]}
    >
      <FirstReadContext value={awaitRead}>{children}</FirstReadContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Still laid out, so that its lists can measure themselves.
  unseen: { opacity: 0, pointerEvents: "none" },
});
