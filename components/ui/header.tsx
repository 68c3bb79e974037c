import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GUTTER } from "@/constants/theme";
import { NoAnswerNotice } from "./noAnswerNotice";
import { Row } from "./stack";
import { Heading } from "./text";

type Props = {
  title: string;
  before?: ReactNode;
  after?: ReactNode;
  isFlush?: boolean;
};

/** Actions sit up here, where the keyboard cannot cover them. */
export function Header({ title, before, after, isFlush }: Props) {
  return (
    <>
      <Row
        style={[
          styles.header,
          !!before && styles.withBefore,
          isFlush && styles.flush,
        ]}
      >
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
      <NoAnswerNotice />
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: GUTTER, paddingVertical: 8 },
  withBefore: { paddingLeft: GUTTER / 2 },
  flush: { paddingHorizontal: 0 },
  title: { flex: 1 },
});
