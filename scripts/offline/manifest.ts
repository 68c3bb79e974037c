import { writeFileSync } from "node:fs";
import { join } from "node:path";

import appConfig from "@/app.config";
import { PALETTES } from "@/constants/theme";
import { description } from "@/package.json";

const icon = (size: number, purpose: string) => ({
  src: `/icons/${size}.png`,
  sizes: `${size}x${size}`,
  type: "image/png",
  purpose,
});

/** Writes what a home screen needs, and returns the page's tags for it. */
export function writeManifest(folder: string): string[] {
  const { name, web } = appConfig();
  const manifest = {
    id: "/",
    name,
    description,
    start_url: "/",
    display: "standalone",
    background_color: web?.backgroundColor,
    theme_color: web?.backgroundColor,
    icons: [icon(192, "any"), icon(512, "any"), icon(512, "maskable")],
  };
  writeFileSync(join(folder, "manifest.json"), JSON.stringify(manifest));
  return [
    `<link rel="manifest" href="/manifest.json">`,
    `<link rel="apple-touch-icon" href="/icons/192.png">`,
    // Dark until the app has drawn, like the splash: a relaunch must not flash.
    `<style>body{background-color:${PALETTES.dark.background}}</style>`,
    ...(["light", "dark"] as const).map(
      (scheme) =>
        `<meta name="theme-color" media="(prefers-color-scheme: ${scheme})" content="${PALETTES[scheme].background}">`,
    ),
  ];
}
