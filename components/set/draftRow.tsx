import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { Card, CardBody } from "@/components/ui/card";
import { Caption, Text } from "@/components/ui/text";
import { useColors } from "@/hooks/useColors";
import type { DraftSummary } from "@/hooks/useSets";
import { nameOfDraft } from "@/lib/input/setEdits";
import { countOf, dotted } from "@/lib/text";

export function DraftRow({ draft }: { draft: DraftSummary }) {
  const { link } = useColors();
  const { id, entryCount } = draft;
  const name = nameOfDraft(draft);
  return (
    <Card testID="draft-row" style={{ borderColor: link }}>
      <CardBody style={{ gap: 6 }}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Caption>
          {dotted("Unsaved changes", countOf(entryCount, "entry", "entries"))}
        </Caption>
        <Button
          label="Continue editing"
          accessibilityHint={name}
          variant="outline"
          onPress={() => router.navigate({ pathname: "/set", params: { id } })}
        />
      </CardBody>
    </Card>
  );
}
