import { useState } from "react";

import { Button } from "@/components/ui/button";
import { FailureNotice } from "@/components/ui/failureNotice";
import { ProgressLine } from "@/components/ui/progressLine";
import { Segmented } from "@/components/ui/segmented";
import { useDismissal } from "@/hooks/useDismissal";
import { useExport } from "@/hooks/useExport";
import { useIsInSight } from "@/hooks/useQuery";
import type { ExportFormat, ExportKind } from "@/lib/export/kinds";
import { Section } from "./section";

const KINDS = [
  { value: "songs", label: "Songs" },
  { value: "sets", label: "Sets" },
  { value: "history", label: "History" },
] as const;

const FORMATS = [
  { value: "csv", label: "CSV" },
  { value: "txt", label: "Text" },
] as const;

export function ExportSection() {
  const [kind, setKind] = useState<ExportKind>("songs");
  const [format, setFormat] = useState<ExportFormat>("csv");
  const { run, isBusy, step, failure, dismiss } = useExport(kind, format);
  useDismissal(dismiss, useIsInSight(), `${kind} ${format}`);
  return (
    <Section title="Export">
      <Segmented
        label="What to export"
        options={KINDS}
        value={kind}
        onChange={setKind}
      />
      <Segmented
        label="File format"
        options={FORMATS}
        value={format}
        onChange={setFormat}
      />
      <Button
        label="Export"
        variant="outline"
        disabled={isBusy}
        onPress={() => run()}
      />
      {isBusy && <ProgressLine step={step} />}
      <FailureNotice failure={failure} isInset={false} />
    </Section>
  );
}
