import { Button } from "@/components/ui/button";
import { Card, CardBody } from "@/components/ui/card";
import { FailureNotice, QueryFailure } from "@/components/ui/failureNotice";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import {
  useSafetyBackups,
  useShareSafetyBackup,
  type SafetyBackup,
} from "@/hooks/useBackup";
import { formatDate } from "@/lib/dates";
import { toIso } from "@/lib/format";

type Props = { canRestore: boolean; onRestore(name: string): void };

export function SafetyBackups(props: Props) {
  const query = useSafetyBackups();
  if (!query.data?.length) return <QueryFailure query={query} />;
  return (
    <>
      <Caption>
        A safety backup holds your data as it was just before a restore.
      </Caption>
      {query.data.map((backup) => (
        <SafetyRow key={backup.name} backup={backup} {...props} />
      ))}
    </>
  );
}

function SafetyRow({
  backup,
  canRestore,
  onRestore,
}: Props & { backup: SafetyBackup }) {
  const share = useShareSafetyBackup(backup);
  const link = { variant: "link", size: "small" } as const;
  return (
    <Card testID="safety-backup">
      <CardBody>
        <Row gap={0}>
          <Column fills>
            <Text variant="label">Safety backup {backup.number}</Text>
            <Caption>{formatDate(toIso(backup.savedAtMs))}</Caption>
          </Column>
          <Button
            {...link}
            label="Restore"
            disabled={!canRestore}
            onPress={() => onRestore(backup.name)}
          />
          <Button {...link} label="Share" onPress={() => share.run()} />
        </Row>
        <FailureNotice failure={share.failure} isInset={false} />
      </CardBody>
    </Card>
  );
}
