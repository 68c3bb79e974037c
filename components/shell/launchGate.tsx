import type { ReactNode } from "react";

import { useDamage } from "@/hooks/useDamage";
import { useLaunch, type LaunchResult } from "@/hooks/useLaunch";
import { ServicesContext } from "@/hooks/useServices";
import { useStageState } from "@/hooks/useStage";
import { DamagedData, messageOf, Refusal } from "@/lib/errors";
import { ErrorBoundary } from "./errorBoundary";
import { Later } from "./later";
import { ProblemScreen } from "./problemScreen";

type Props = { children: ReactNode; onRelaunch(): void };

/** Draws its children once the database is open, or says why it is not. */
export function LaunchGate({ children }: Pick<Props, "children">) {
  const { result, services, relaunch } = useLaunch();
  if (result.status === "opening") return null;
  return (
    <ServicesContext value={services}>
      {result.status === "ready" ? (
        <WhileSound onRelaunch={relaunch}>{children}</WhileSound>
      ) : (
        <NotOpened result={result} onRelaunch={relaunch} />
      )}
    </ServicesContext>
  );
}

function NotOpened({
  result,
  onRelaunch,
}: Pick<Props, "onRelaunch"> & { result: LaunchResult }) {
  const again = { action: "Try again", onPress: onRelaunch };
  if (result.status !== "failed") {
    return (
      <ProblemScreen
        title="The storage has not answered"
        hint="Your data has not been changed, and a running performance keeps its time. Wait, try again, or close the app and open it again."
        {...again}
      />
    );
  }
  const { error } = result;
  if (error instanceof DamagedData) {
    return <Damaged damage={error} onRelaunch={onRelaunch} />;
  }
  const cause =
    error instanceof Refusal
      ? error.message
      : `The database could not be opened (${messageOf(error)}).`;
  return (
    <ProblemScreen
      title="Your data cannot be opened here"
      hint={`${cause} Nothing has been changed.`}
      {...again}
    />
  );
}

function WhileSound({ children, onRelaunch }: Props) {
  const damage = useDamage();
  // Damage elsewhere in the file is no reason to take the stage away.
  const isOnStage = useStageState((state) => state.isOnStage);
  if (damage && !isOnStage) {
    return <Damaged damage={damage} onRelaunch={onRelaunch} />;
  }
  return (
    <ErrorBoundary
      fallback={(error) => (
        <ProblemScreen
          title="This screen could not be drawn"
          hint={`What you saved is safe. (${messageOf(error)})`}
          action="Try again"
          onPress={onRelaunch}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

function Damaged(props: Pick<Props, "onRelaunch"> & { damage: DamagedData }) {
  return <Later>{({ DamagedScreen }) => <DamagedScreen {...props} />}</Later>;
}
