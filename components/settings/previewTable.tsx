import { StyleSheet } from "react-native";

import { Card, CardBody } from "@/components/ui/card";
import { Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import type { RestorePreview } from "@/lib/backup/merge";
import { sumBy } from "@/lib/collections";
import { countOf, dotted } from "@/lib/text";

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
          <Caption>{dotted(...countsInWords(preview, key))}</Caption>
        </CardBody>
      ))}
    </Card>
  );
}

export function countsInWords(
  { songs, sets, performances }: RestorePreview,
  key: keyof RestorePreview["songs"],
) {
  return [
    countOf(songs[key], "song"),
    countOf(sets[key], "set"),
    countOf(performances[key], "performance"),
  ];
}

const styles = StyleSheet.create({ label: { flex: 1 } });
