import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

/** Adds tags to the head of the page, and of its copy at every route. */
export function addToPages(folder: string, tags: string[]) {
  const paths = readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".html"))
    .map((file) => join(folder, file));
  for (const path of paths) {
    const html = readFileSync(path, "utf8");
    writeFileSync(path, html.replace("</head>", `${tags.join("")}</head>`));
  }
}
