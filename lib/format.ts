import { dotted } from "./text";

export const twoDigits = (value: number) => String(value).padStart(2, "0");

/** m:ss, however many minutes. */
export function formatMinutes(sec: number): string {
  return `${Math.floor(sec / 60)}:${twoDigits(sec % 60)}`;
}

/** m:ss, and h:mm:ss from one hour. */
export function formatDuration(sec: number): string {
  if (sec < 3600) return formatMinutes(sec);
  const rest = formatMinutes(sec % 3600).padStart(5, "0");
  return `${Math.floor(sec / 3600)}:${rest}`;
}

export function formatDifference(sec: number): string {
  const sign = sec > 0 ? "+" : sec < 0 ? "-" : "";
  return sign + formatDuration(Math.abs(sec));
}

export function formatCountdown(sec: number): string {
  return sec < 0 ? `+${formatMinutes(-sec)}` : formatMinutes(sec);
}

/** "3 min 45 s" */
export function durationInWords(sec: number): string {
  const parts = [
    [Math.floor(sec / 3600), "h"],
    [Math.floor(sec / 60) % 60, "min"],
    [sec % 60, "s"],
  ] as const;
  const words = parts.filter(([count]) => count > 0).flat();
  return words.join(" ") || "0 s";
}

export function formatKeyAndTempo(key: string | null, bpm: number | null) {
  return dotted(key, bpm !== null && `${bpm} BPM`);
}

export const toIso = (wallMs: number) => new Date(wallMs).toISOString();
