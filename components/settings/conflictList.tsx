import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Card, CardBody } from "@/components/ui/card";
import { List } from "@/components/ui/list";
import { Sheet } from "@/components/ui/sheet";
import { Column } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import type { Conflict } from "@/lib/backup/preview";
import { conflictInWords } from "@/lib/backup/previewWords";

const SHOWN_AT_FIRST = 3;

const keyOf = ({ kind, id }: Conflict) => `${kind} ${id}`;

/** Names the first few conflicts, and all of them in a sheet of their own. */
export function ConflictList({ conflicts }: { conflicts: Conflict[] }) {
  const [isShowingAll, setIsShowingAll] = useState(false);
  const close = () => setIsShowingAll(false);
  if (conflicts.length === 0) return null;
  const rule = (
    <Caption>
      These differ between this device and the backup. Replace always takes the
      backup’s copy.
    </Caption>
  );
  return (
    <Column gap={8}>
      {rule}
      {conflicts.slice(0, SHOWN_AT_FIRST).map((conflict) => (
        <ConflictRow key={keyOf(conflict)} conflict={conflict} />
      ))}
      {conflicts.length > SHOWN_AT_FIRST && (
        <Button
          label={`Show all ${conflicts.length}`}
          variant="link"
          onPress={() => setIsShowingAll(true)}
        />
      )}
      {isShowingAll && (
        <Sheet
          title="Conflicts"
          hasCancel={false}
          action={<Button label="Done" onPress={close} />}
          onClose={close}
        >
          <List
            data={conflicts}
            keyExtractor={keyOf}
            ListHeaderComponent={rule}
            renderItem={({ item }) => <ConflictRow conflict={item} />}
          />
        </Sheet>
      )}
    </Column>
  );
}

function ConflictRow({ conflict }: { conflict: Conflict }) {
  return (
    <Card testID="conflict-row">
      <CardBody>
        <Text variant="label" numberOfLines={2}>
          {conflict.name}
        </Text>
        <Caption>{conflictInWords(conflict)}</Caption>
      </CardBody>
    </Card>
  );
}
