import { useState } from "react";

import { RestoreSheet } from "@/components/settings/restoreSheet";
import { SafetyBackups } from "@/components/settings/safetyBackups";
import { Alert } from "@/components/ui/alert";
import { Button } from "@/components/ui/button";
import { Confirmation } from "@/components/ui/confirmation";
import { FailureNotice } from "@/components/ui/failureNotice";
import { Header } from "@/components/ui/header";
import { Page } from "@/components/ui/page";
import { WithPortalHost } from "@/components/ui/portal";
import { ProgressLine } from "@/components/ui/progressLine";
import { Scroll } from "@/components/ui/scroll";
import { Caption, Text } from "@/components/ui/text";
import { useRecoveryServices, useStartAfresh } from "@/hooks/useRecovery";
import { useInspection } from "@/hooks/useRestore";
import { ServicesContext } from "@/hooks/useServices";
import { MissingData, type DamagedData } from "@/lib/errors";

type Props = { damage: DamagedData; onRelaunch(): void };

export function DamagedScreen(props: Props) {
  return (
    <ServicesContext value={useRecoveryServices()}>
      <WithPortalHost>
        <WaysOn {...props} />
      </WithPortalHost>
    </ServicesContext>
  );
}

function WaysOn({ damage, onRelaunch }: Props) {
  const inspector = useInspection();
  const afresh = useStartAfresh(onRelaunch);
  const [isAsking, setIsAsking] = useState(false);
  const [isRestored, setIsRestored] = useState(false);
  const isBusy = inspector.isChecking || afresh.isBusy;
  const fate =
    damage instanceof MissingData
      ? "Your safety backups are kept."
      : "The damaged file is set aside, never deleted, and Settings can share it.";
  const advice = `${damage.message} Restore a backup, or start afresh. ${fate}`;

  return (
    <Page aria-hidden={inspector.inspection !== null}>
      <Scroll role="main">
        <Header title="Damaged data" isFlush />
        <Alert text={advice}>
          <Text>{advice}</Text>
        </Alert>
        <Button
          label="Restore from file"
          disabled={isBusy}
          onPress={inspector.openFile}
        />
        {inspector.isChecking && <ProgressLine step={inspector.step} />}
        <FailureNotice
          failure={inspector.failure ?? afresh.failure}
          isInset={false}
        />
        <SafetyBackups
          canRestore={!isBusy}
          onRestore={inspector.openSafetyBackup}
        />
        <Button
          label="Start afresh"
          variant="danger"
          disabled={isBusy}
          onPress={() => setIsAsking(true)}
        />
        <Button label="Try again" variant="link" onPress={onRelaunch} />
        <Caption numberOfLines={4}>{damage.detail}</Caption>
      </Scroll>
      {isAsking && (
        <Confirmation
          title="Start with no data?"
          message={`The app will have no songs, sets or history. ${fate}`}
          verb="Start afresh"
          onConfirm={afresh.run}
          onClose={() => setIsAsking(false)}
        />
      )}
      {inspector.inspection && (
        <RestoreSheet
          replaceOnly
          inspection={inspector.inspection}
          onRestored={() => setIsRestored(true)}
          onClose={isRestored ? onRelaunch : inspector.close}
        />
      )}
    </Page>
  );
}
