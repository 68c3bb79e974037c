import { useEffect, useState } from "react";

import type { DamagedData } from "@/lib/errors";
import { useServices } from "./useServices";

/** The damage that any query has met since this was mounted. */
export function useDamage() {
  const { database } = useServices();
  const [damage, setDamage] = useState<DamagedData>();
  useEffect(() => database.onDamage(setDamage), [database]);
  return damage;
}
