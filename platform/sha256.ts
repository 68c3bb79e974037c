import { createHash } from "react-native-quick-crypto";

import type { StartSha256 } from "@/lib/backup/format";

export const startSha256: StartSha256 = () => {
  const hash = createHash("sha256");
  return { update: (part) => hash.update(part), hex: () => hash.digest("hex") };
};
