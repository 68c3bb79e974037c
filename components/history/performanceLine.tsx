import { Caption, Text } from "@/components/ui/text";
import { formatDate } from "@/lib/dates";
import type { PerformanceSummary } from "@/lib/records/history";

/** When a performance was, and how it ended. */
export function PerformanceLine({ summary }: { summary: PerformanceSummary }) {
  const { startedAt, status, skippedCount } = summary;
  return (
    <Caption>
      {formatDate(startedAt)} ·{" "}
      <Text
        variant="label"
        tone={status === "aborted" ? "destructive" : "onMuted"}
      >
        {status}
      </Text>
      {skippedCount > 0 && ` · ${skippedCount}\u00a0skipped`}
      {summary.correctionCount > 0 && (
        <>
          {" · "}
          <Text variant="label" tone="link">
            corrected
          </Text>
        </>
      )}
    </Caption>
  );
}
