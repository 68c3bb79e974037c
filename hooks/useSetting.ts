import { useState } from "react";

import { getSettings, saveSetting } from "@/db/settings";
import type { Settings } from "@/lib/records/settings";
import { useAction } from "./useAction";
import { useQuery } from "./useQuery";
import { useServices } from "./useServices";

const DEFAULTS = { theme: "system", keepAwake: true } as const;

/** Undefined until read. Unreadable settings must not let the stage go dark. */
export function useSettingsOrDefaults() {
  const { data, error } = useQuery(getSettings);
  return data ?? (error === undefined ? undefined : DEFAULTS);
}

/** It changes at once, and changes back if the write fails. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const { database } = useServices();
  const stored = useQuery(getSettings).data?.[name];
  const [chosen, setChosen] = useState<Settings[Name]>();
  const save = useAction(
    "The setting could not be saved.",
    (value: Settings[Name]) => {
      setChosen(value);
      return database.write((sql) => saveSetting(sql, name, value));
    },
  );
  return {
    value: save.failure ? stored : (chosen ?? stored),
    onChange: save.run,
    failure: save.failure,
  };
}
