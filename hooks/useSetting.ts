import { useState } from "react";

import { getSettings, saveSetting } from "@/db/settings";
import { useAction } from "./useAction";
import { useQuery } from "./useQuery";
import { useServices } from "./useServices";

/** An on/off setting. It flips at once, and flips back if the write fails. */
export function useSetting(
  name: "keepAwake" | "footPedal" | "diagnosticsOptIn",
) {
  const { database } = useServices();
  const stored = useQuery(getSettings).data?.[name];
  const [chosen, setChosen] = useState<boolean>();
  const save = useAction(
    "The setting could not be saved.",
    (value: boolean) => {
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
