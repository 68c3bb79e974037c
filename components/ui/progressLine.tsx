import { ActivityIndicator } from "react-native";

import { useColors } from "@/hooks/useColors";
import { Row } from "./stack";
import { Text } from "./text";

export function ProgressLine({ step }: { step: string }) {
  const { link } = useColors();
  return (
    <Row gap={12} role="status">
      <ActivityIndicator color={link} aria-label="Working" />
      <Text>{step}</Text>
    </Row>
  );
}
