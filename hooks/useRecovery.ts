import { useState } from "react";

import type { Database, Sql } from "@/db/database";
import { setDatabaseAside } from "@/db/open";
import { setAsideFilesIn } from "@/lib/backup/setAsideNames";
import { datedFile, withoutFirstBytes } from "@/lib/files";
import { DATABASE_OFFSET } from "@/platform/databaseFiles";
import { shareFile } from "@/platform/files";
import { safetyFolder } from "@/platform/safetyFolder";
import { useAction } from "./useAction";
import { useQuery } from "./useQuery";
import { useServices, type Services } from "./useServices";

const NO_ROWS: Sql = {
  execAsync: async () => {},
  runAsync: async () => {},
  getAllAsync: async () => [],
  getFirstAsync: async () => null,
};

/** Reads as empty. The damaged file is set aside only by the first write. */
function replacementFor(damaged: Database): Database {
  let isSetAside = false;
  return {
    ...damaged,
    read: (job) => job(NO_ROWS),
    async write(job, options) {
      if (!isSetAside) await setDatabaseAside();
      isSetAside = true;
      return damaged.write(job, options);
    },
  };
}

/** Lets the ordinary restore run, though the database cannot be read. */
export function useRecoveryServices(): Services {
  const { database, stage } = useServices();
  return useState(() => ({ stage, database: replacementFor(database) }))[0];
}

export function useStartAfresh(onDone: () => void) {
  const { database } = useServices();
  return useAction("The app could not start afresh.", () =>
    database.write(async () => {}).then(onDone),
  );
}

const listSetAside = async () => setAsideFilesIn(await safetyFolder.list());

export type SetAsideFile = Awaited<ReturnType<typeof listSetAside>>[number];

export const useSetAsideFiles = () => useQuery(listSetAside).data;

export function useShareSetAsideFile({ name, savedAtMs }: SetAsideFile) {
  return useAction("The file could not be shared.", async () => {
    const file = await safetyFolder.read(name);
    const pieces = withoutFirstBytes(file.pieces(), DATABASE_OFFSET);
    const subject = name.replace(".db", "");
    await shareFile(datedFile(subject, "db", pieces, savedAtMs));
  });
}
