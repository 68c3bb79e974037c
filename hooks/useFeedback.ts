import { useState } from "react";

import { countRecords } from "@/db/payload";
import { feedbackBody, feedbackForm } from "@/lib/feedback";
import { APP_INFO, FEEDBACK_URL } from "@/platform/appInfo";
import { useAction } from "./useAction";
import { useForm } from "./useForm";
import { useQuery } from "./useQuery";
import { useSetting } from "./useSetting";

// Loaded on first use, to keep network code off the launch path.
const loadSender = () => import("@/platform/feedback");

export function useFeedback() {
  const form = useForm(feedbackForm, { message: "" });
  const optIn = useSetting("diagnosticsOptIn");
  const counts = useQuery(countRecords).data;
  const [isSent, setIsSent] = useState(false);
  const body = feedbackBody(
    form.values.message,
    optIn.value && counts ? { ...APP_INFO, ...counts } : undefined,
  );

  const send = useAction(
    "Your feedback was not sent. It is still here, to retry.",
    async () => {
      setIsSent(false);
      if (!FEEDBACK_URL || !form.submit()) return;
      await (await loadSender()).sendFeedback(FEEDBACK_URL, body);
      form.reset();
      setIsSent(true);
    },
  );

  return { form, optIn, body, send, isSent, url: FEEDBACK_URL };
}
