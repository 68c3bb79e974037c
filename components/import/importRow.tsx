import Minus from "lucide-react-native/icons/minus";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";

import { Button } from "@/components/ui/button";
import { Card, CardBody, CardButton } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { useColors } from "@/hooks/useColors";
import type { PreviewRow } from "@/lib/import/preview";
import type { RowWords } from "@/lib/import/previewWords";
import { dotted } from "@/lib/text";

type Props = {
  row: PreviewRow;
  words: RowWords;
  isTicked: boolean;
  onTick(id: string): void;
  onOffer(id: string): void;
};

export function ImportRow({ row, words, isTicked, onTick, onOffer }: Props) {
  const colors = useColors();
  const Mark = !row.canAdd ? Minus : isTicked ? SquareCheck : Square;
  const face = (
    <Row gap={12}>
      <Mark
        size={22}
        color={isTicked ? colors.link : colors.onMuted}
        aria-hidden
      />
      <Column fills gap={2}>
        <Text variant="strong" numberOfLines={2}>
          {words.title}
        </Text>
        <Caption numberOfLines={3}>
          {dotted(words.status, words.detail)}
        </Caption>
        {words.warning && (
          <Text variant="small" tone="destructive">
            {words.warning}
          </Text>
        )}
      </Column>
      <Text variant="mono">{words.length}</Text>
    </Row>
  );
  return (
    <Card testID="import-row">
      {row.canAdd ? (
        <CardButton
          role="checkbox"
          aria-checked={isTicked}
          onPress={() => onTick(row.id)}
        >
          {face}
        </CardButton>
      ) : (
        <CardBody>{face}</CardBody>
      )}
      {row.offer && row.line.kind === "song" && (
        <Button
          variant="link"
          label={
            row.known
              ? `Create “${row.line.song.title}” instead`
              : `Use “${row.offer.title}”`
          }
          onPress={() => onOffer(row.id)}
        />
      )}
    </Card>
  );
}
