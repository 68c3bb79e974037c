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
import { useDismissal } from "@/hooks/useDismissal";
import { useIsInSight } from "@/hooks/useQuery";
import { countsInWords } from "@/lib/backup/counts";
import { SAFETY_BACKUPS_KEPT } from "@/lib/backup/safetyNames";
import { formatDate } from "@/lib/dates";
import { toIso } from "@/lib/format";
import { dotted } from "@/lib/text";

type Props = {
  canRestore: boolean;
  onRestore(name: string): void;
};

export function SafetyBackups(props: Props) {
  const query = useSafetyBackups();
  if (!query.data?.length) return <QueryFailure query={query} />;
  return (
    <>
      <Caption>
        A safety backup holds your data as it was just before a restore. The
        newest {SAFETY_BACKUPS_KEPT} are kept.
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
  useDismissal(share.dismiss, useIsInSight(), canRestore);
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
        <Caption>
          {backup.counts
            ? dotted(...countsInWords(backup.counts))
            : "Tap Restore to see what it holds."}
        </Caption>
        <FailureNotice failure={share.failure} isInset={false} />
      </CardBody>
    </Card>
  );
}
