// Each line beside the library: what importing it would do.
import { LIMITS } from "@/constants/limits";
import type { SongSummary } from "@/lib/records/song";
import { searchWords } from "@/lib/search";
import type { Line } from "./lines";

export type Destination = "library" | "set";

export type SongLine = Extract<Line, { kind: "song" }>;

export type PreviewRow = {
  /** Stays the same while other lines are edited. */
  id: string;
  line: Exclude<Line, { kind: "heading" }>;
  /** Whether a tick would add anything. */
  canAdd: boolean;
  /** The library's song that the line names. */
  known?: SongSummary;
  /** The earlier line that names the same new song. */
  repeats?: SongLine;
  /** The one song whose title holds the line's. */
  offer?: SongSummary;
};

const folded = (text: string | null) =>
  text ? searchWords(text).join(" ") : "";

/** Songs of one title, by artist. A missing artist matches any. */
function createMatcher<Match>() {
  const byTitle = new Map<string, Map<string, Match>>();
  return {
    add(title: string, artist: string, match: Match) {
      const byArtist = byTitle.get(title) ?? new Map<string, Match>();
      if (!byArtist.has(artist)) byArtist.set(artist, match);
      byTitle.set(title, byArtist);
    },
    find(title: string, artist: string): Match | undefined {
      const byArtist = byTitle.get(title);
      return (
        byArtist?.get(artist) ??
        (artist ? byArtist?.get("") : byArtist?.values().next().value)
      );
    },
  };
}

export type Library = ReturnType<typeof indexSongs>;

export function indexSongs(songs: SongSummary[]) {
  const titled = songs.map((song) => ({ song, title: folded(song.title) }));
  const matcher = createMatcher<SongSummary>();
  for (const { song, title } of titled)
    matcher.add(title, folded(song.artist), song);
  return {
    find: matcher.find,
    /** From the start of a word: "Nope" is no part of "Gymnopédies". */
    onlyOneHolding(part: string) {
      const holding = titled.filter(({ title }) =>
        ` ${title}`.includes(` ${part}`),
      );
      return holding.length === 1 ? holding[0]?.song : undefined;
    },
  };
}

export function previewRows(
  lines: Line[],
  library: Library,
  into: Destination,
): PreviewRow[] {
  const isSet = into === "set";
  const earlier = createMatcher<SongLine>();
  const timesSeen = new Map<string, number>();

  function match(line: SongLine, mayOffer: boolean) {
    const [title, artist] = [folded(line.song.title), folded(line.song.artist)];
    const known = library.find(title, artist);
    if (known) return { known, canAdd: isSet };
    const repeats = earlier.find(title, artist);
    if (!repeats) earlier.add(title, artist, line);
    const offer = mayOffer ? library.onlyOneHolding(title) : undefined;
    return { repeats, offer, canAdd: isSet || !repeats };
  }

  return lines
    .filter((line) => line.kind !== "heading")
    .map((line, index) => {
      const times = timesSeen.get(line.source) ?? 0;
      timesSeen.set(line.source, times + 1);
      const id = `${times} ${line.source}`;
      // An offer searches the whole library, so only as many as a set can hold get one.
      return line.kind === "song"
        ? { id, line, ...match(line, isSet && index < LIMITS.entriesPerSet) }
        : { id, line, canAdd: isSet && line.kind === "break" };
    });
}
