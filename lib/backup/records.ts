import type * as z from "zod";

import { batches } from "@/lib/collections";
import { between, counting, type Pace } from "@/lib/pace";
import {
  RECORD_KINDS,
  RECORD_SCHEMAS,
  type Payload,
  type RecordKind,
} from "@/lib/records/payload";
import { checkConsistency } from "./consistency";
import { recordCount } from "./counts";
import { Flaw, fromNewerApp } from "./flaw";

const NOUNS: Record<RecordKind, string> = {
  songs: "A song",
  setlists: "A set",
  entries: "An entry of a set",
  performances: "A performance",
  perfEntries: "An entry of a performance",
  events: "An event of a performance",
  corrections: "A correction",
};

/** An unknown field, or an unknown word where one of a few is expected. */
const isNovelty = ({ code, input }: z.core.$ZodIssue) =>
  code === "unrecognized_keys" ||
  (code === "invalid_value" && typeof input === "string");

function parseRecord(kind: RecordKind, record: unknown) {
  const schema = RECORD_SCHEMAS[kind];
  const { data } = schema.safeParse(record);
  if (data) return data;
  const { error } = schema.safeParse(record, { reportInput: true });
  if (error?.issues.some(isNovelty)) throw fromNewerApp();
  throw new Flaw(`${NOUNS[kind]} has a missing or impossible value`);
}

/** Checks each record, in place so that a large file's are held once, then all together. */
export async function checkRecords(
  lists: Record<RecordKind, unknown[]>,
  pace: Pace,
): Promise<Payload> {
  const tick = counting(between(0, 0.7, pace), recordCount(lists));
  for (const kind of RECORD_KINDS) {
    const records = lists[kind];
    let index = 0;
    for (const batch of batches(records, 200)) {
      for (const record of batch) records[index++] = parseRecord(kind, record);
      await tick(batch.length);
    }
  }
  await checkConsistency(lists as Payload, between(0.7, 1, pace));
  return lists as Payload;
}
