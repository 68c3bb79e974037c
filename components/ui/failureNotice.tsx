import X from "lucide-react-native/icons/x";

import { GUTTER } from "@/constants/theme";
import type { Failure } from "@/hooks/useAction";
import { useColors } from "@/hooks/useColors";
import type { Query } from "@/hooks/useQuery";
import { Alert } from "./alert";
import { Button } from "./button";
import { Card, CardBody } from "./card";
import { Row } from "./stack";
import { Caption, Text } from "./text";

type Props = { failure: Failure | undefined; isInset?: boolean };

const spoken = ({ message, detail, retry }: Failure) =>
  [message, detail, retry && "Retry is available."].filter(Boolean).join("\n");

export function FailureNotice({ failure, isInset = true }: Props) {
  const { destructive } = useColors();
  if (!failure) return null;
  return (
    <Card
      style={[
        { borderColor: destructive },
        isInset && { marginHorizontal: GUTTER, marginVertical: 8 },
      ]}
    >
      <CardBody>
        <Row>
          <Alert text={spoken(failure)} style={{ flex: 1, gap: 2 }}>
            <Text variant="strong" tone="destructive">
              {failure.message}
            </Text>
            {failure.detail ? (
              <Caption numberOfLines={6}>{failure.detail}</Caption>
            ) : null}
          </Alert>
          {failure.retry && (
            <Button label="Retry" variant="outline" onPress={failure.retry} />
          )}
          {failure.dismiss && (
            <Button
              label="Dismiss"
              icon={X}
              variant="ghost"
              size="icon"
              onPress={failure.dismiss}
            />
          )}
        </Row>
      </CardBody>
    </Card>
  );
}

export function QueryFailure({ query }: { query: Query<unknown> }) {
  if (query.error === undefined) return null;
  const message = "Your data could not be read.";
  return (
    <FailureNotice
      failure={{ message, detail: query.error, retry: query.retry }}
    />
  );
}
