import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/stack";
import { Caption, Heading } from "@/components/ui/text";
import type { Inspection } from "@/hooks/useRestore";
import { countsInWords, countsOf } from "@/lib/backup/counts";
import {
  listed,
  lossesOfReplace,
  unplacedSongsInWords,
} from "@/lib/backup/previewWords";
import { formatDate } from "@/lib/dates";
import { ConflictList } from "./conflictList";
import { PreviewTable } from "./previewTable";

type Props = {
  inspection: Inspection;
  replaceOnly: boolean;
  onMerge(): void;
  onReplace(): void;
};

/** What a backup holds, and what each way of restoring it would do. */
export function RestoreChoices({
  inspection,
  replaceOnly,
  onMerge,
  onReplace,
}: Props) {
  const { source, preview } = inspection;
  const isGoingBack = source.safetyName !== null;
  const contents = (
    <Caption>
      A verified backup from {formatDate(source.createdAt)}, with{" "}
      {listed(countsInWords(countsOf(source.payload)))}.
    </Caption>
  );
  const replace = (
    <Column gap={8}>
      <Button
        label="Replace"
        variant={isGoingBack || replaceOnly ? "primary" : "danger"}
        onPress={onReplace}
      />
      {!replaceOnly && (
        <Caption>
          Leaves only what is in the backup. {lossesOfReplace(preview)}
        </Caption>
      )}
    </Column>
  );
  if (replaceOnly) {
    return (
      <>
        {contents}
        <PreviewTable preview={preview} />
        {replace}
      </>
    );
  }

  const unplacedSongs = unplacedSongsInWords(preview);
  return (
    <>
      {isGoingBack && <Heading>Go back to how things were</Heading>}
      {contents}
      {isGoingBack && replace}
      <PreviewTable preview={preview} />
      <ConflictList conflicts={preview.conflicts} />
      <Column gap={8}>
        <Button
          label="Merge"
          variant={isGoingBack ? "outline" : "primary"}
          onPress={onMerge}
        />
        <Caption>
          {isGoingBack && "Merge does not undo a restore. "}
          {preview.mergeChangesNothing
            ? "It would change nothing: this device has all of it, or a newer copy."
            : "It adds what is new, and keeps the newer copy of each song and set. It brings back songs, sets and performances that you have deleted here since."}
        </Caption>
        {unplacedSongs && <Caption>{unplacedSongs}</Caption>}
      </Column>
      {!isGoingBack && replace}
    </>
  );
}
