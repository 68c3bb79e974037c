import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LucideIcon } from "lucide-react-native";

import { RADII } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Heading, Text } from "./text";

type Props = {
  icon: LucideIcon;
  title: string;
  hint: string;
  /** What to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon: Icon, title, hint, children }: Props) {
  const colors = useColors();
  return (
    <View style={styles.empty}>
      <View style={[styles.badge, { backgroundColor: colors.muted }]}>
        <Icon size={32} color={colors.link} aria-hidden />
      </View>
      <Heading style={styles.text}>{title}</Heading>
      <Text tone="onMuted" style={styles.text}>
        {hint}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    padding: 24,
  },
  badge: { padding: 20, borderRadius: RADII.pill },
  text: { maxWidth: 320, textAlign: "center" },
});
