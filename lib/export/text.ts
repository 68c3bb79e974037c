// Plain text to hand to a bandmate. It does not rely on a fixed-width font.
import { sumBy } from "@/lib/collections";
import { formatClockTime, formatDate } from "@/lib/dates";
import {
  formatDifference,
  formatDuration,
  formatKeyAndTempo,
} from "@/lib/format";
import { outcomeInWords, type ReviewedEntry } from "@/lib/records/history";
import type { Correction } from "@/lib/records/performance";
import type { SetPlan } from "@/lib/records/setlist";
import type { Song } from "@/lib/records/song";
import { countOf, dotted } from "@/lib/text";
import type { ExportedPerformance, Writer } from "./kinds";

type Line = string | null | false;

const lines = (parts: Line[]) => parts.filter(Boolean).join("\n");

const numbered = (index: number, head: string, ...details: Line[]) =>
  lines([`${index + 1}. ${head}`, ...details]).replaceAll("\n", "\n    ");

function* page<Item>(
  title: string,
  items: Item[],
  blockOf: (item: Item, index: number) => string,
) {
  yield `${title}\n`;
  for (const [index, item] of items.entries()) {
    yield `\n${blockOf(item, index)}\n`;
  }
}

function songBlock(song: Song, index: number): string {
  return numbered(
    index,
    dotted(song.title, song.artist),
    dotted(
      formatDuration(song.targetSec),
      formatKeyAndTempo(song.key, song.bpm),
    ),
    song.tags.length > 0 && `Tags: ${song.tags.join(", ")}`,
    song.cue && `Cue: ${song.cue}`,
    song.notes,
  );
}

function setBlock(set: SetPlan): string {
  let runningSec = 0;
  const entries = set.entries.map((entry, index) => {
    const from = formatDuration(runningSec);
    runningSec += entry.durationSec;
    return numbered(
      index,
      `${entry.title} (${formatDuration(entry.durationSec)}, from ${from})`,
      dotted(formatKeyAndTempo(entry.key, entry.bpm), entry.cue),
    );
  });
  return lines([
    `== ${set.name} ==`,
    dotted(
      set.eventName,
      set.eventAt && formatDate(set.eventAt),
      set.venueName,
    ),
    set.venueNotes,
    ...entries,
    dotted(
      `Total ${formatDuration(runningSec)}`,
      set.targetSec !== null &&
        `target ${formatDuration(set.targetSec)} (${formatDifference(runningSec - set.targetSec)})`,
      set.offStageBy && `off stage by ${formatClockTime(set.offStageBy)}`,
    ),
  ]);
}

const correctionLine = ({ oldSec, newSec, at, reason }: Correction) =>
  `Corrected from ${formatDuration(oldSec)} to ${formatDuration(newSec)} on ${formatDate(at)}: ${reason}`;

function performanceBlock(performance: ExportedPerformance): string {
  const { plannedSec, actualSec, onStageSec, pausedSec } = performance;
  let runningSec = 0;
  const entryLine = (entry: ReviewedEntry) => {
    const from = formatDuration(runningSec);
    runningSec += entry.effectiveSec ?? 0;
    return numbered(
      entry.number - 1,
      dotted(
        entry.title,
        outcomeInWords(entry),
        `planned ${formatDuration(entry.plannedSec)}`,
        entry.effectiveSec !== null &&
          `actual ${formatDuration(entry.effectiveSec)}, from ${from}`,
      ),
      ...performance.corrections
        .filter(({ perfEntryId }) => perfEntryId === entry.id)
        .map(correctionLine),
    );
  };
  return lines([
    `== ${performance.setName} ==`,
    dotted(formatDate(performance.startedAt), performance.status),
    ...performance.entries.map(entryLine),
    `On stage ${formatDuration(onStageSec)} · paused ${formatDuration(pausedSec)}`,
    `Total planned ${formatDuration(plannedSec)} · actual ${formatDuration(actualSec)} (${formatDifference(actualSec - plannedSec)})`,
  ]);
}

export const textWriter: Writer = {
  songs: (songs) =>
    page(
      dotted(
        countOf(songs.length, "song"),
        `total ${formatDuration(sumBy(songs, (song) => song.targetSec))}`,
      ),
      songs,
      songBlock,
    ),
  sets: (sets) => page(countOf(sets.length, "set"), sets, setBlock),
  history: (performances) =>
    page(
      countOf(performances.length, "performance"),
      performances,
      performanceBlock,
    ),
};
