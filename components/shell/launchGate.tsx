import type { ReactNode } from "react";

import { useLaunch } from "@/hooks/useLaunch";
import { ServicesContext } from "@/hooks/useServices";
import { messageOf, Refusal } from "@/lib/errors";
import { ErrorBoundary } from "./errorBoundary";
import { ProblemScreen } from "./problemScreen";

/** Draws its children once the database is open, or says why it is not. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const { result, retry } = useLaunch();
  if (!result) return null;
  const { services, error } = result;

  if (!services) {
    const cause =
      error instanceof Refusal
        ? error.message
        : `The database could not be opened (${messageOf(error)}).`;
    return (
      <ProblemScreen
        title="Your data cannot be opened here"
        hint={`${cause} Nothing has been changed.`}
        action="Try again"
        onPress={retry}
      />
    );
  }

  return (
    <ServicesContext value={services}>
      <ErrorBoundary
        fallback={(drawError) => (
          <ProblemScreen
            title="This screen could not be drawn"
            hint={`What you saved is safe. (${messageOf(drawError)})`}
            action="Try again"
            onPress={retry}
          />
        )}
      >
        {children}
      </ErrorBoundary>
    </ServicesContext>
  );
}
