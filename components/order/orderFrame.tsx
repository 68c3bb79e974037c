import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { END_OF_SET } from "@/components/stage/currentEntry";
import { RetryNotice } from "@/components/stage/retryNotice";
import { TimeOverFigure } from "@/components/stage/setFigures";
import { StageText } from "@/components/stage/stageText";
import { Button } from "@/components/ui/button";
import { Page } from "@/components/ui/page";
import { Column, Row } from "@/components/ui/stack";
import { GUTTER, PALETTES } from "@/constants/theme";
import { useBackButton } from "@/hooks/useBackButton";
import { useDigits, useStatus } from "@/hooks/useCountdown";
import { useCurrentEntry } from "@/hooks/useStage";
import { dotted } from "@/lib/text";

type Props = {
  label: string;
  /** Beside Close. */
  actions?: ReactNode;
  /** A keyboard would cover the bottom of the screen. */
  hasActionsOnTop?: boolean;
  onClose(): void;
  children: ReactNode;
};

/** A layer over the stage, under the live countdown and the time over. */
export function OrderFrame({
  label,
  actions,
  hasActionsOnTop,
  onClose,
  children,
}: Props) {
  useBackButton(true, onClose);
  const bar = (
    <Row style={styles.bar}>
      {actions}
      <Button
        label="Close"
        size="small"
        fixedTextSize={16}
        style={styles.close}
        onPress={onClose}
      />
    </Row>
  );
  return (
    <Page edges={[]}>
      <Column fills role="main" aria-label={label}>
        <View>
          <LiveHeader />
          <RetryNotice />
        </View>
        {hasActionsOnTop && bar}
        {children}
        {!hasActionsOnTop && bar}
      </Column>
    </Page>
  );
}

function LiveHeader() {
  const title = useCurrentEntry()?.title ?? END_OF_SET;
  const { status, digitColor } = useStatus();
  return (
    <Row style={styles.header}>
      <Column fills>
        <StageText role="heading" size={15} numberOfLines={1}>
          {dotted(status, title)}
        </StageText>
        <Digits color={digitColor} />
      </Column>
      <TimeOverFigure
        testID="order-over"
        width={130}
        maxSize={32}
        labelSize={15}
      />
    </Row>
  );
}

function Digits({ color }: { color: string }) {
  return (
    <StageText testID="order-countdown" font="mono" size={36} color={color}>
      {useDigits()}
    </StageText>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: PALETTES.stage.border,
  },
  bar: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  close: { minWidth: 72 },
});
