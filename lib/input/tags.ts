// A tag field's value is one line for each chip, then the tag being typed.
import { tagKey } from "@/lib/search";
import { clean } from "./typed";

export function parseTags(value: string): string[] {
  const tags = new Map<string, string>();
  for (const tag of value.split("\n").map(clean)) {
    if (tag && !tags.has(tagKey(tag))) tags.set(tagKey(tag), tag);
  }
  return [...tags.values()];
}

export function splitTagField(value: string) {
  const lastLineAt = value.lastIndexOf("\n") + 1;
  return {
    chips: parseTags(value.slice(0, lastLineAt)),
    typing: value.slice(lastLineAt),
  };
}

/** A comma in `typing` ends a tag. */
export function joinTagField(chips: string[], typing = ""): string {
  return [...chips, typing.replace(/[,，、]\s*/g, "\n")].join("\n");
}
