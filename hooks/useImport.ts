import { useMemo, useState } from "react";

import { UNTIMED_SONG } from "@/constants/limits";
import type { Sql } from "@/db/database";
import { listSongs } from "@/db/songs";
import { Refusal } from "@/lib/errors";
import type { Destination } from "@/lib/import/preview";
import type { Choices } from "@/lib/import/read";
import { songForm } from "@/lib/input/songForm";
import { clock } from "@/platform/clock";
import { pickFile } from "@/platform/files";
import { newId } from "@/platform/ids";
import { useAction } from "./useAction";
import type { AddToStore } from "./useAddToLibrary";
import { useForm } from "./useForm";
import { useQuery } from "./useQuery";

export type Importer = typeof import("@/jobs/textFiles");
export type ImportState = ReturnType<typeof useImport>;
export type Preview = NonNullable<ImportState["preview"]>;

const NO_LIMIT = -1;
const listAllSongs = (sql: Sql) => listSongs(sql, NO_LIMIT, "", null);
const lengthForm = songForm.pick({ targetSec: true });

const NO_IDS: ReadonlySet<string> = new Set();

function toggled(ids: ReadonlySet<string>, id: string) {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

const firstLine = (text: string) => /^.*/.exec(text)?.[0];

export function useImport(
  importer: Importer,
  into: Destination,
  onAdd: AddToStore,
  onDone: () => void,
) {
  const songs = useQuery(listAllSongs);
  const [{ text, isFile }, setSource] = useState({ text: "", isFile: false });
  const [choices, setChoices] = useState<Choices>({});
  const [unticked, setUnticked] = useState(NO_IDS);
  const [accepted, setAccepted] = useState(NO_IDS);
  const form = useForm(lengthForm, { targetSec: `${UNTIMED_SONG.length}` });

  const library = useMemo(
    () => songs.data && importer.indexSongs(songs.data),
    [importer, songs.data],
  );
  const read = useMemo(
    () =>
      isFile || text.trim() ? importer.readText(text, choices) : undefined,
    [importer, text, isFile, choices],
  );
  const matched = useMemo(
    () => read && library && importer.previewRows(read.lines, library, into),
    [importer, read, library, into],
  );
  const rows = matched?.map((row) =>
    row.offer && accepted.has(row.id)
      ? { ...row, known: row.offer, repeats: undefined }
      : row,
  );
  const ticked =
    rows?.filter((row) => row.canAdd && !unticked.has(row.id)) ?? [];

  const add = useAction("Nothing was imported.", async () => {
    if (ticked.length === 0) return;
    const fields = form.submit();
    if (!fields) throw new Refusal("Check the default length.");
    const nowMs = clock.read().wallMs;
    await onAdd(
      importer.additionsOf(ticked, {
        into,
        defaultSec: fields.targetSec,
        nowMs,
        newId,
      }),
    );
    onDone();
  });

  const choose = useAction(
    "The file could not be read. Save it as CSV, or paste its cells.",
    () =>
      pickFile(async (file) => {
        setSource({ text: await importer.textOfFile(file), isFile: true });
        setChoices({});
        setUnticked(NO_IDS);
        add.dismiss();
      }),
  );

  function paste(pasted: string) {
    // Choices outlast a correction, but not another list.
    if (firstLine(pasted) !== firstLine(text)) setChoices({});
    setSource({ text: pasted, isFile: false });
    choose.dismiss();
    add.dismiss();
  }

  return {
    pasted: isFile ? "" : text,
    isFile,
    paste,
    choose,
    defaultLength: form.field("targetSec"),
    defaultSec: lengthForm.safeParse(form.values).data?.targetSec,
    choices,
    change: (change: Choices) => setChoices({ ...choices, ...change }),
    refusal: read?.refusal,
    preview:
      read && rows && !read.refusal ? { ...read, rows, importer } : undefined,
    ticked,
    unticked,
    toggleTick: (id: string) => setUnticked((old) => toggled(old, id)),
    toggleOffer: (id: string) => setAccepted((old) => toggled(old, id)),
    add,
    songs,
    failure: add.failure ?? choose.failure,
  };
}
