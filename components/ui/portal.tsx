import { createContext, useId, type ReactNode } from "react";
import { PortalHost } from "@rn-primitives/portal";

/** Names the nearest host. A modal needs its own: the root's is behind it. */
export const PortalHostContext = createContext<string | undefined>(undefined);

export function WithPortalHost({ children }: { children: ReactNode }) {
  const name = useId();
  return (
    <PortalHostContext value={name}>
      {children}
      <PortalHost name={name} />
    </PortalHostContext>
  );
}
