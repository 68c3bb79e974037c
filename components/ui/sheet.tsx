import type { ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useBackButton } from "@/hooks/useBackButton";
import { CancelButton } from "./cancelButton";
import { Header } from "./header";
import { Page } from "./page";
import { WithPortalHost } from "./portal";

type Props = {
  title: string;
  onClose(): void;
  hasCancel?: boolean;
  action?: ReactNode;
  children: ReactNode;
};

/** A full-screen step on top of a screen, which keeps its unsaved state. */
export function Sheet(props: Props) {
  const { title, onClose, hasCancel = true, action, children } = props;
  useBackButton(true, onClose);
  return (
    <Modal
      aria-label={title}
      animationType={Platform.OS === "web" ? "none" : "slide"}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own, with its own insets. */}
      <SafeAreaProvider>
        <WithPortalHost>
          <Page>
            <Header
              title={title}
              before={hasCancel && <CancelButton onPress={onClose} />}
              after={action}
            />
            {children}
          </Page>
        </WithPortalHost>
      </SafeAreaProvider>
    </Modal>
  );
}
