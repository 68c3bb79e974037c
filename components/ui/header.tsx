import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GUTTER } from "@/constants/theme";
import { Row } from "./stack";
import { Heading } from "./text";

type Props = { title: string; before?: ReactNode; after?: ReactNode };

/** Actions sit up here, where the keyboard cannot cover them. */
export function Header({ title, before, after }: Props) {
  return (
    <Row style={[styles.header, !!before && styles.withBefore]}>
      {before}
      <Heading
        level={1}
        variant={before ? "heading" : "title"}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Heading>
      {after}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: GUTTER, paddingVertical: 8 },
  withBefore: { paddingLeft: GUTTER / 2 },
  title: { flex: 1 },
});
