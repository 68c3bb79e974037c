import * as z from "zod";

import { correctionSchema } from "@/lib/records/performance";
import { typedDuration, typedText } from "./typed";

export const correctionForm = z.object({
  newSec: typedDuration.pipe(correctionSchema.shape.newSec),
  reason: typedText.pipe(correctionSchema.shape.reason),
});

export const splitForm = z.object({
  firstSec: correctionForm.shape.newSec,
  secondSec: correctionForm.shape.newSec,
  reason: correctionForm.shape.reason,
});
