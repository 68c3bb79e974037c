// Column names in English, French, German, Spanish, Portuguese and Italian.
import { searchForm } from "@/lib/search";
import type { NumberUnit } from "./lengths";
import type { Field } from "./lines";

/** A `moment` is a start or an end; `other` columns feed no field. */
export type Meaning = Field | "moment" | "other";

/**
 * In a name of several words the earlier meaning wins, so "Song key" is a key.
 * Of two columns with one meaning, the earlier name wins.
 */
const NAMES: Record<Meaning, string> = {
  moment: `start starts end ends begin elapsed cumulative debut fin beginn ende
    uhrzeit inicio fim hora inizio fine`,
  other: `id uri url link isrc album disc disco number no nr num numero nummer
    position signature date datum fecha data added year annee jahr ano anno size
    file playlist set event venue status sort lyrics keyboard`,
  artist: `artist artiste interpret interprete kunstler artista performer band
    banda groupe grupo gruppo singer chanteur cantante cantor author auteur autor
    autore composer compositeur komponist compositor compositore songwriter by`,
  length: `duration length duree dauer lange duracion duracao durata planned time
    temps zeit tiempo seconds secondes sekunden segundos secondi sec secs minutes
    minuten minutos minuti min mins ms`,
  bpm: "bpm tempo andamento",
  key: "key tonalite tonart tonalidad tonalidade tonalita tono tom ton camelot",
  tags: "tags tag genre genero genere style stil estilo stile category etiquetas",
  cue: "cue",
  notes: `notes note comment remarks remarques notizen bemerkung kommentar notas
    comentario observaciones observacoes obs`,
  title: `title titre titel titulo titolo song chanson lied cancion cancao canzone
    tune morceau stuck tema musica brano piece track name nom nombre nome`,
};

const VOCABULARY = Object.entries(NAMES).flatMap(([meaning, names]) =>
  names
    .split(/\s+/)
    .map((name, place) => ({ meaning: meaning as Meaning, name, place })),
);

const UNIT_NAMES: [NumberUnit, RegExp][] = [
  ["milliseconds", /^(ms$|milli|mili)/],
  ["seconds", /^(s$|sec|sek|seg)/],
  ["minutes", /^min/],
];

const SHORTEST_INSIDE_A_WORD = 4;
const LONGEST_NAME = 60;

function wordsOf(cell: string): string[] {
  if (cell.length > LONGEST_NAME) return [];
  const spaced = cell
    .replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2")
    .replace(/\p{P}/gu, " ");
  return searchForm(spaced).match(/\p{L}+/gu) ?? [];
}

export type ColumnName = {
  meaning: Meaning;
  /** Every word of it is a known name. */
  isExact: boolean;
  /** Lower is better. */
  rank: number;
};

export function nameOf(cell: string): ColumnName | undefined {
  const words = wordsOf(cell);
  const isSame = (word: string, name: string) =>
    word === name || (name.length > 2 && word === `${name}s`);
  const whole = VOCABULARY.filter(({ name }) =>
    words.some((word) => isSame(word, name)),
  );
  const found =
    whole[0] ??
    VOCABULARY.find(
      ({ name, meaning }) =>
        meaning !== "moment" &&
        name.length >= SHORTEST_INSIDE_A_WORD &&
        words.some((word) => word.includes(name)),
    );
  if (!found) return undefined;
  const isExact =
    !/\d/.test(cell) &&
    words.every((word) => whole.some(({ name }) => isSame(word, name)));
  return {
    meaning: found.meaning,
    isExact,
    rank: found.place + (isExact ? 0 : 100),
  };
}

export function unitNamedBy(cell: string): NumberUnit | undefined {
  const words = wordsOf(cell);
  return UNIT_NAMES.find(([, name]) =>
    words.some((word) => name.test(word)),
  )?.[0];
}
