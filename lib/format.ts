import dayjs from "dayjs";

import { dotted } from "./text";

const twoDigits = (value: number) => String(value).padStart(2, "0");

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

/** Runs twice in every tick of the stage, so it skips dayjs' pattern parsing. */
export function formatTimeOfDay(wallMs: number): string {
  const date = new Date(wallMs);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

export const formatTimestamp = (iso: string) => dayjs(iso).format("HH:mm:ss");

export const formatDay = (iso: string) => dayjs(iso).format("D MMM");

export const hasTimeOfDay = (iso: string) => iso.includes("T");

/** "Sat 9 Jan 2027, 21:00" in local time; a bare date gets no time. */
export function formatDate(iso: string): string {
  const time = hasTimeOfDay(iso) ? ", HH:mm" : "";
  return dayjs(iso).format(`ddd D MMM YYYY${time}`);
}
