import { Alert } from "@/components/ui/alert";
import { Button } from "@/components/ui/button";
import { Card, CardBody } from "@/components/ui/card";
import { FailureNotice } from "@/components/ui/failureNotice";
import { Field } from "@/components/ui/field";
import { ProgressLine } from "@/components/ui/progressLine";
import { Caption, Text } from "@/components/ui/text";
import { useFeedback } from "@/hooks/useFeedback";
import { Section } from "./section";
import { SettingSwitch } from "./settingSwitch";

const SENT = "Sent. Thank you.";

export function FeedbackSection() {
  const { message, optIn, body, send, isSent, url } = useFeedback();
  return (
    <Section title="Feedback">
      <Field label="Message" multiline readOnly={send.isBusy} {...message} />
      <SettingSwitch
        label="Include diagnostics"
        hint="Versions and counts. Never titles or notes."
        {...optIn}
      />
      {!url && (
        <Caption>
          This build has no feedback address, so nothing can be sent.
        </Caption>
      )}
      {message.value.trim() !== "" && (
        <>
          {url && <Caption>Exactly this will be sent to {url}:</Caption>}
          <Card>
            <CardBody>
              <Text variant="smallMono" testID="feedback-preview">
                {body}
              </Text>
            </CardBody>
          </Card>
        </>
      )}
      <Button
        label="Send"
        variant="outline"
        disabled={!url || send.isBusy}
        onPress={() => send.run()}
      />
      {send.isBusy && <ProgressLine step="Sending…" />}
      {isSent && (
        <Alert role="status" text={SENT}>
          <Text>{SENT}</Text>
        </Alert>
      )}
      <FailureNotice failure={send.failure} isInset={false} />
    </Section>
  );
}
