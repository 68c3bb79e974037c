import { Alert } from "@/components/ui/alert";
import { FieldError } from "@/components/ui/field";
import { Caption, Text } from "@/components/ui/text";
import type { Preview } from "@/hooks/useImport";
import type { PreviewRow } from "@/lib/import/preview";

type Props = { preview: Preview; ticked: PreviewRow[]; listsProblems: boolean };

export function ImportSummary({ preview, ticked, listsProblems }: Props) {
  const { words } = preview.importer;
  const tally = words.tallyWords(preview.rows, ticked);
  const headings = words.headingWords(preview.lines);
  return (
    <>
      <Alert role="status" text={tally} testID="import-tally">
        <Text variant="strong">{tally}</Text>
      </Alert>
      {headings ? <Caption>{headings}</Caption> : null}
      {listsProblems && (
        <FieldError message={words.problemWords(preview.lines)} />
      )}
    </>
  );
}
