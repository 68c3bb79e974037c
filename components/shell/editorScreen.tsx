import { useState, type ReactNode } from "react";
import { Stack } from "expo-router";

import { Button } from "@/components/ui/button";
import { CancelButton } from "@/components/ui/cancelButton";
import { Confirmation } from "@/components/ui/confirmation";
import { FailureNotice } from "@/components/ui/failureNotice";
import { Header } from "@/components/ui/header";
import { Page } from "@/components/ui/page";
import { Column } from "@/components/ui/stack";
import type { Failure } from "@/hooks/useAction";
import { useBackButton } from "@/hooks/useBackButton";
import { useIsInSight } from "@/hooks/useQuery";

type Props = {
  title: string;
  isEdited: boolean;
  /** Back always asks before it drops changes; Cancel may do so too. */
  asksOnCancel?: boolean;
  hasOtherMainButton?: boolean;
  /** A sheet is on top. */
  isCovered?: boolean;
  failure: Failure | undefined;
  onSave(): void;
  onLeave(): void;
  children: ReactNode;
};

export function EditorScreen(props: Props) {
  const { isEdited, asksOnCancel, onLeave } = props;
  const [isAsking, setIsAsking] = useState(false);
  const ask = () => setIsAsking(true);
  useBackButton(useIsInSight() && isEdited, ask);

  return (
    <Page aria-hidden={props.isCovered}>
      <Stack.Screen options={{ gestureEnabled: !isEdited }} />
      <Column fills role="main">
        <Header
          title={props.title}
          before={
            <CancelButton onPress={isEdited && asksOnCancel ? ask : onLeave} />
          }
          after={
            <Button
              label="Save"
              variant={props.hasOtherMainButton ? "outline" : "primary"}
              onPress={() => props.onSave()}
            />
          }
        />
        <FailureNotice failure={props.failure} />
        {props.children}
      </Column>
      {isAsking && (
        <Confirmation
          title="Discard your changes?"
          message="They have not been saved."
          verb="Discard"
          onConfirm={onLeave}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Page>
  );
}
