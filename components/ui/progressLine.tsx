import { ActivityIndicator } from "react-native";

import { useColors } from "@/hooks/useColors";
import { Alert } from "./alert";
import { Row } from "./stack";
import { Text } from "./text";

export function ProgressLine({ step }: { step: string }) {
  const { link } = useColors();
  return (
    <Alert role="status" text={step}>
      <Row gap={12}>
        <ActivityIndicator color={link} aria-label="Working" />
        <Text>{step}</Text>
      </Row>
    </Alert>
  );
}
