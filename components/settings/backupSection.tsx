import { Button } from "@/components/ui/button";
import { FailureNotice } from "@/components/ui/failureNotice";
import { ProgressLine } from "@/components/ui/progressLine";
import { Caption, Text } from "@/components/ui/text";
import { useCreateBackup } from "@/hooks/useBackup";
import { useDismissal } from "@/hooks/useDismissal";
import { useIsInSight } from "@/hooks/useQuery";
import { useInspection } from "@/hooks/useRestore";
import { useIsPerforming } from "@/hooks/useStage";
import { formatDate } from "@/lib/dates";
import { RestoreSheet } from "./restoreSheet";
import { SafetyBackups } from "./safetyBackups";
import { Section } from "./section";

export function BackupSection() {
  const backup = useCreateBackup();
  const { inspection, isChecking, ...inspector } = useInspection();
  const isPerforming = useIsPerforming();
  const isDisabled = isPerforming || isChecking || backup.isBusy;
  const isInSight = useIsInSight();
  useDismissal(backup.dismiss, isInSight && !isChecking);
  useDismissal(inspector.dismiss, isInSight && !backup.isBusy);
  return (
    <Section title="Backup">
      <Caption>
        Your data is only on this device.{" "}
        {backup.lastBackupAt
          ? `A backup file was last made on ${formatDate(backup.lastBackupAt)}.`
          : "No backup file has been made yet."}
      </Caption>
      {isPerforming && (
        <Text variant="label">
          Backup and restore are off while a performance is running.
        </Text>
      )}
      <Button
        label="Create backup"
        disabled={isDisabled}
        onPress={() => backup.run()}
      />
      <Button
        label="Restore from file"
        variant="outline"
        disabled={isDisabled}
        onPress={inspector.openFile}
      />
      {backup.isBusy && <ProgressLine step={backup.step} />}
      {isChecking && <ProgressLine step={inspector.step} />}
      <FailureNotice failure={backup.failure} isInset={false} />
      <FailureNotice failure={inspector.failure} isInset={false} />
      {inspection ? (
        <RestoreSheet inspection={inspection} onClose={inspector.close} />
      ) : (
        // Mounted anew after a restore, so that it lists the folder again.
        <SafetyBackups
          canRestore={!isDisabled}
          onRestore={inspector.openSafetyBackup}
        />
      )}
    </Section>
  );
}
