import { useState } from "react";

import { countRecords } from "@/db/payload";
import { feedbackBody, feedbackForm, Unconfirmed } from "@/lib/feedback";
import { APP_INFO, FEEDBACK_URL } from "@/platform/appInfo";
import { useAction } from "./useAction";
import { useForm, type FieldBinding } from "./useForm";
import { useQuery } from "./useQuery";
import { useSetting } from "./useSetting";

// Loaded on first use, to keep network code off the launch path.
const loadSender = () => import("@/platform/feedback");

export function useFeedback() {
  const form = useForm(feedbackForm, { message: "" });
  const optIn = useSetting("diagnosticsOptIn");
  const counts = useQuery(countRecords).data;
  const [outcome, setOutcome] = useState<"sent" | "unconfirmed">();
  const body = feedbackBody(
    form.values.message,
    optIn.value && counts ? { ...APP_INFO, ...counts } : undefined,
  );

  const send = useAction(
    outcome === "unconfirmed"
      ? "Your feedback may not have arrived. It is still here, to retry."
      : "Your feedback was not sent. It is still here, to retry.",
    async () => {
      setOutcome(undefined);
      if (!FEEDBACK_URL || !form.submit()) return;
      const { sendFeedback } = await loadSender();
      await sendFeedback(FEEDBACK_URL, body).catch((error) => {
        if (error instanceof Unconfirmed) setOutcome("unconfirmed");
        throw error;
      });
      form.reset();
      setOutcome("sent");
    },
  );

  const field = form.field("message");
  const message: FieldBinding = {
    ...field,
    // Thanks and failures are about the message as it was.
    onChangeText(text) {
      setOutcome(undefined);
      send.dismiss();
      field.onChangeText(text);
    },
  };

  const isSent = outcome === "sent";
  return { message, optIn, body, send, isSent, url: FEEDBACK_URL };
}
