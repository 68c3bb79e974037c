import * as z from "zod";

import { LIMITS } from "@/constants/limits";
import type { RecordCounts } from "./backup/counts";
import { clean, typedText } from "./input/typed";
import { requiredText } from "./records/fields";

export const feedbackForm = z.object({
  message: typedText.pipe(requiredText(LIMITS.notes, "Write a message first")),
});

/** A request went out, and nothing says whether the message arrived. */
export class Unconfirmed extends Error {}

/** Versions and counts: never a title or a note. */
type Diagnostics = RecordCounts & {
  appVersion: string;
  platform: string;
  osVersion: string;
};

/** The one text that is both previewed and sent. */
export function feedbackBody(
  typed: string,
  diagnostics: Diagnostics | undefined,
) {
  return JSON.stringify({ message: clean(typed), diagnostics }, null, 2);
}
