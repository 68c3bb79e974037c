import { StyleSheet, View } from "react-native";
import X from "lucide-react-native/icons/x";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field";
import { Input } from "@/components/ui/input";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { useColors } from "@/hooks/useColors";
import type { EntryRows } from "@/hooks/useEntryRows";
import { durationInWords, formatDuration, formatMinutes } from "@/lib/format";
import type { EntryRow } from "@/lib/input/entryRows";
import { dotted } from "@/lib/text";
import { DragHandle } from "./dragHandle";

type Props = {
  row: EntryRow;
  index: number;
  start: string;
  blockSec: number | null;
  edit: EntryRows["edit"];
  isDragged: boolean;
  onGrab(): void;
};

export function EntryCard(props: Props) {
  const { row, index, start, blockSec, edit, isDragged, onGrab } = props;
  const colors = useColors();
  const { id, title, songSec, plannedSec } = row;
  return (
    // Padding, not a margin or gap: the list measures each cell to drag it.
    <View style={styles.cell}>
      <Card
        testID="entry-row"
        style={[
          styles.card,
          row.kind === "break" && { backgroundColor: colors.muted },
          isDragged && { borderColor: colors.link },
        ]}
      >
        <Row gap={0}>
          <DragHandle
            title={title}
            onGrab={onGrab}
            onStep={(step) => edit.move(index, index + step)}
          />
          <Column fills style={styles.text}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            <Caption numberOfLines={3}>
              {dotted(
                `#${index + 1}`,
                start.replaceAll(" ", "\u00a0"),
                plannedSec === null ? row.key : durationInWords(plannedSec),
              )}
            </Caption>
            {blockSec !== null && (
              <Caption>After {formatDuration(blockSec)} of songs</Caption>
            )}
          </Column>
          <Input
            label={`Length of ${title}`}
            variant="duration"
            value={row.typedDuration}
            placeholder={songSec === null ? "m:ss" : formatMinutes(songSec)}
            error={row.error}
            onChangeText={(typed) => edit.setDuration(id, typed)}
            style={styles.duration}
          />
          <Button
            label="Remove"
            accessibilityHint={title}
            icon={X}
            variant="ghost"
            size="icon"
            onPress={() => edit.remove(id)}
          />
        </Row>
        {row.error && (
          <View style={styles.error}>
            <FieldError message={row.error} />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: 8 },
  card: { paddingVertical: 6 },
  text: { paddingRight: 6 },
  duration: { width: 76, paddingHorizontal: 2, textAlign: "center" },
  error: { paddingHorizontal: 14, paddingTop: 4 },
});
