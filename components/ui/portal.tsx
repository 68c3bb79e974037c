import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactNode,
} from "react";
import { Platform, StyleSheet, View } from "react-native";
import { PortalHost } from "@rn-primitives/portal";

type Host = { name: string; countDialogs(update: (n: number) => number): void };

/** The nearest host. A modal needs its own: the root's is behind it. */
const HostContext = createContext<Host | undefined>(undefined);

const HasDialogContext = createContext(false);

export const useHasDialog = () => useContext(HasDialogContext);

export function WithPortalHost({ children }: { children: ReactNode }) {
  const name = useId();
  const [dialogs, countDialogs] = useState(0);
  const [host] = useState({ name, countDialogs });
  return (
    <HostContext value={host}>
      <View
        style={styles.fill}
        // Hiding a flattened view would move its children to a new parent.
        collapsable={false}
        // The web's dialog hides the rest of the page by itself.
        aria-hidden={dialogs > 0 && Platform.OS !== "web"}
      >
        <HasDialogContext value={dialogs > 0}>{children}</HasDialogContext>
      </View>
      <PortalHost name={name} />
    </HostContext>
  );
}

/** Names a dialog's host, and hides all behind it from a screen reader. */
export function useDialogHost(): string | undefined {
  const host = useContext(HostContext);
  useEffect(() => {
    host?.countDialogs((count) => count + 1);
    return () => host?.countDialogs((count) => count - 1);
  }, [host]);
  return host?.name;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
