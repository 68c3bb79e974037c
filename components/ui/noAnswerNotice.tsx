import { useNoAnswer } from "@/hooks/useNoAnswer";
import { FailureNotice } from "./failureNotice";

/** Shows for as long as the storage keeps a tap or a list waiting. */
export function NoAnswerNotice() {
  return <FailureNotice failure={useNoAnswer()} />;
}
