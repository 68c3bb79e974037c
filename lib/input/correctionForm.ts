import * as z from "zod";

import { correctionSchema } from "@/lib/records/performance";
import { typedDuration, typedText } from "./typed";

export const correctionForm = z.object({
  newSec: typedDuration.pipe(correctionSchema.shape.newSec),
  reason: typedText.pipe(correctionSchema.shape.reason),
});
