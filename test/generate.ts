// Seeded, realistic data for tests and the bench.
import { toIso } from "@/lib/format";
import type { Payload } from "@/lib/records/payload";
import type { Trail } from "@/lib/records/performance";
import type { PlannedEntry, SetPlan } from "@/lib/records/setlist";
import type { Song } from "@/lib/records/song";
import { replay } from "@/lib/timer/fold";
import { snapshotSet } from "@/lib/timer/snapshot";
import { hasEnded, resultsOf, type TimerState } from "@/lib/timer/state";
import { changeOf, type Wish } from "@/lib/timer/taps";

export type Size = { songs: number; sets: number; performances: number };
export type Track = Pick<Song, "title" | "artist" | "tags" | "targetSec">;

export const USUAL: Size = { songs: 500, sets: 100, performances: 300 };
export const TEN_TIMES: Size = { songs: 5000, sets: 1000, performances: 3000 };

const DAY_MS = 86_400_000;
const WORDS =
  "midnight river você don't golden paper heart engine lantern coração winter neon harbour slow wild echo thunder café road north".split(
    " ",
  );
const TAGS = "rock ballad opener encore acoustic cover dance slow".split(" ");
const KEYS = ["C", "G", "D", "Em", "Am", "F♯m", "B♭"];

export class Generator {
  constructor(
    private state: number,
    private nowMs: number,
  ) {}

  /** A whole number below `limit`, by Park and Miller's generator. */
  below = (limit: number) => {
    this.state = ((this.state || 1) * 48271) % 2147483647;
    return this.state % limit;
  };

  pick = <T>(items: readonly T[]) => items[this.below(items.length)] as T;

  id = () =>
    "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
      this.below(16).toString(16),
    );

  words = (count: number) =>
    Array.from({ length: count }, () => this.pick(WORDS))
      .join(" ")
      .replace(/^./, (letter) => letter.toUpperCase());

  stamps() {
    const at = toIso(this.nowMs - DAY_MS * (1 + this.below(900)));
    return { createdAt: at, updatedAt: at };
  }

  song(track?: Track): Song {
    return {
      id: this.id(),
      title: this.words(2 + this.below(3)),
      artist: this.words(2),
      key: this.pick(KEYS),
      bpm: 60 + this.below(120),
      targetSec: 150 + this.below(200),
      tags: [...new Set([this.pick(TAGS), this.pick(TAGS)])],
      notes: this.below(3) ? null : this.words(12),
      cue: this.below(2) ? null : this.words(4),
      ...this.stamps(),
      ...track,
    };
  }

  set(songs: Song[], length: number): SetPlan {
    const id = this.id();
    const entries = Array.from({ length }, (_, position): PlannedEntry => {
      const song = position === 12 ? null : this.pick(songs);
      return {
        id: this.id(),
        setId: id,
        position,
        kind: song ? "song" : "break",
        songId: song?.id ?? null,
        breakLabel: song ? null : "Interval",
        plannedSec: song ? null : 900,
        title: song?.title ?? "Interval",
        artist: song?.artist ?? null,
        key: song?.key ?? null,
        bpm: song?.bpm ?? null,
        cue: song?.cue ?? null,
        songSec: song?.targetSec ?? null,
        durationSec: song?.targetSec ?? 900,
      };
    });
    return {
      id,
      name: this.words(3),
      eventName: this.words(2),
      eventAt: this.stamps().createdAt,
      venueName: this.words(2),
      venueNotes: null,
      targetSec: 6900,
      offStageBy: null,
      ...this.stamps(),
      entries,
    };
  }

  /** Performs a set for as long as `next` gives an event and its delay. */
  perform(
    set: SetPlan,
    startMs: number,
    next: (state: TimerState) => [Wish["type"], number] | null,
  ): Trail {
    const trail = snapshotSet(set, startMs, this.id);
    const { performance, entries, events } = trail;
    let timer = replay(entries, events);
    for (let step; !hasEnded(timer.phase) && (step = next(timer));) {
      const [type, monoMs] = [step[0], timer.lastEventMs + step[1]];
      const tap = { id: this.id(), type, monoMs, at: toIso(startMs + monoMs) };
      const change = changeOf({ ...trail, timer }, tap, this.id);
      if (!change) throw new Error(`${type} is not allowed`);
      events.push(change.event);
      ({ timer } = change.after);
    }
    if (!hasEnded(timer.phase)) return trail;
    Object.assign(performance, {
      status: timer.phase,
      endedAt: timer.lastEventAt,
    });
    for (const result of resultsOf(timer)) {
      Object.assign(entries[result.position] ?? {}, result);
    }
    return trail;
  }

  gig(set: SetPlan, startMs: number): Trail {
    return this.perform(set, startMs, ({ phase, current }) => {
      if (phase === "done") return ["finish", 4000];
      if (phase === "paused") return ["resume", this.below(90_000)];
      const luck = this.below(250);
      if (luck < 1) return ["abort", 30_000];
      if (luck < 9) return ["skip", 3000];
      if (luck < 20) return ["pause", 2000];
      const plannedMs = (set.entries[current ?? -1]?.durationSec ?? 0) * 1000;
      return [
        "complete_entry",
        Math.round(plannedMs * 0.9) + this.below(70_000),
      ];
    });
  }

  /** On its first entry at `nowMs`, with a trail padded by pauses. */
  runningGig(
    entryCount: number,
    eventCount: number,
    nowMs = this.nowMs,
  ): Trail {
    const set = this.set(
      Array.from({ length: entryCount }, () => this.song()),
      entryCount,
    );
    set.entries.forEach((entry) => (entry.title += ` ${entry.position}`));
    return this.perform(set, nowMs - eventCount, ({ seq, phase }) => {
      if (phase === "paused") return ["resume", 1];
      return seq < eventCount ? ["pause", 1] : null;
    });
  }

  /** Whatever the size, gigs cover the same three years. */
  payload(
    size: Size,
    { tracks = [] as Track[], setLength = 25 } = {},
  ): Payload {
    const many = <T>(length: number, make: (index: number) => T) =>
      Array.from({ length }, (_, index) => make(index));
    const songs = many(size.songs, (index) => this.song(tracks[index]));
    const sets = many(size.sets, () => this.set(songs, setLength));
    const gapMs = Math.floor((1095 * DAY_MS) / size.performances);
    const trails = many(size.performances, (index) =>
      this.gig(this.pick(sets), this.nowMs - DAY_MS / 2 - index * gapMs),
    );
    return {
      songs,
      setlists: sets.map(({ entries, ...set }) => set),
      entries: sets.flatMap((set) =>
        set.entries.map(
          ({ title, artist, key, bpm, cue, songSec, durationSec, ...entry }) =>
            entry,
        ),
      ),
      ...historyOf(trails),
      corrections: trails.flatMap(({ performance, entries }) => {
        const { id, actualSec } = this.pick(entries);
        if (actualSec === null || this.below(2)) return [];
        return {
          id: this.id(),
          performanceId: performance.id,
          perfEntryId: id,
          oldSec: actualSec,
          newSec: this.below(400),
          reason: this.words(4),
          at: performance.endedAt ?? "",
        };
      }),
    };
  }
}

export function historyOf(trails: Trail[]) {
  return {
    performances: trails.map((trail) => trail.performance),
    perfEntries: trails.flatMap((trail) => trail.entries),
    events: trails.flatMap((trail) => trail.events),
    corrections: [],
  };
}
