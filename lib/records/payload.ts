import type * as z from "zod";

import {
  correctionSchema,
  perfEntrySchema,
  perfEventSchema,
  performanceSchema,
} from "./performance";
import { setEntrySchema, setlistSchema } from "./setlist";
import { songSchema } from "./song";

export const RECORD_SCHEMAS = {
  songs: songSchema,
  setlists: setlistSchema,
  entries: setEntrySchema,
  performances: performanceSchema,
  perfEntries: perfEntrySchema,
  events: perfEventSchema,
  corrections: correctionSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

/** Records of every kind: all of a user's data but the settings. */
export type Payload = {
  [Kind in RecordKind]: z.output<(typeof RECORD_SCHEMAS)[Kind]>[];
};
