import type { ColorName } from "@/constants/theme";
import { Column } from "./stack";
import { Caption, Text } from "./text";

type Props = {
  label: string;
  value: string;
  testID?: string;
  tone?: ColorName;
  size?: "default" | "large";
};

/** A duration or a count under its label. */
export function Figure({ label, value, testID, tone, size }: Props) {
  return (
    <Column style={{ flex: 1, minWidth: 76 }}>
      <Caption>{label}</Caption>
      <Text
        variant={size === "large" ? "figure" : "mono"}
        tone={tone}
        testID={testID}
      >
        {value}
      </Text>
    </Column>
  );
}

export const toneOfDifference = (sec: number): ColorName =>
  sec > 0 ? "destructive" : "foreground";
