import { Refusal } from "@/lib/errors";

/** What is wrong with some records, as the first half of a sentence. */
export class Flaw extends Error {}

export const damaged = (cause: string) =>
  new Refusal("Backup is damaged or not recognized", cause);

export const fromNewerApp = () =>
  damaged("A newer version of the app may read this file.");

export const changed = () =>
  damaged("The file has changed since it was made, so try another copy.");
