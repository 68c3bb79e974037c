import { StyleSheet } from "react-native";

import { Card, CardBody } from "@/components/ui/card";
import { Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { countsInWords } from "@/lib/backup/counts";
import type { RestorePreview } from "@/lib/backup/preview";
import { sumBy } from "@/lib/collections";
import { dotted } from "@/lib/text";

const GROUPS = [
  { key: "new", label: "New" },
  { key: "matching", label: "Matching" },
  { key: "conflicting", label: "Conflicting" },
] as const;

export function PreviewTable({ preview }: { preview: RestorePreview }) {
  const { songs, sets, performances } = preview;
  return (
    <Card>
      {GROUPS.map(({ key, label }) => (
        <CardBody key={key}>
          <Row>
            <Text variant="strong" style={styles.label}>
              {label}
            </Text>
            <Text variant="figure" testID={`preview-${key}`}>
              {sumBy([songs, sets, performances], (counts) => counts[key])}
            </Text>
          </Row>
          <Caption>
            {dotted(
              ...countsInWords({
                songs: songs[key],
                sets: sets[key],
                performances: performances[key],
              }),
            )}
          </Caption>
        </CardBody>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
