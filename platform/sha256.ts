import { createHash } from "react-native-quick-crypto";

import type { Sha256 } from "@/lib/backup/format";

export const sha256: Sha256 = async (parts) => {
  const hash = createHash("sha256");
  for (const part of parts) hash.update(part);
  return hash.digest("hex");
};
