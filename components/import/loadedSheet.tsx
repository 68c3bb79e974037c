import { useState } from "react";

import { Button } from "@/components/ui/button";
import { FailureNotice, QueryFailure } from "@/components/ui/failureNotice";
import { List } from "@/components/ui/list";
import { Sheet } from "@/components/ui/sheet";
import { Column } from "@/components/ui/stack";
import { SwitchRow } from "@/components/ui/switchRow";
import { useImport, type Importer } from "@/hooks/useImport";
import { ImportRow } from "./importRow";
import type { ImportSheetProps } from "./importSheet";
import { ImportSource } from "./importSource";
import { ImportSummary } from "./importSummary";
import { ReadingChoices } from "./readingChoices";

const WORDS = {
  library: { title: "Import", verb: "Add songs" },
  set: { title: "Paste list", verb: "Add to set" },
};

/** In a longer preview, a problem could be scrolled past. */
const SHORT_PREVIEW_ROWS = 12;

type Props = ImportSheetProps & { importer: Importer };

export function LoadedSheet({ importer, into, onAdd, onClose }: Props) {
  const state = useImport(importer, into, onAdd, onClose);
  const { preview, add, ticked } = state;
  const [showsOnlyProblems, setShowsOnlyProblems] = useState(false);
  const rows = preview?.rows ?? [];
  const problems =
    rows.length > SHORT_PREVIEW_ROWS
      ? rows.filter(importer.words.needsALook)
      : [];

  return (
    <Sheet
      title={WORDS[into].title}
      action={
        <Button
          label={WORDS[into].verb}
          disabled={ticked.length === 0 || add.isBusy}
          onPress={() => add.run()}
        />
      }
      onClose={onClose}
    >
      <FailureNotice failure={state.failure} />
      <QueryFailure query={state.songs} />
      <List
        data={showsOnlyProblems && problems.length > 0 ? problems : rows}
        initialNumToRender={5}
        ListHeaderComponent={
          <Column gap={10}>
            <ImportSource state={state} />
            {preview && (
              <ReadingChoices
                preview={preview}
                choices={state.choices}
                onChange={state.change}
              />
            )}
            {preview && (
              <ImportSummary
                preview={preview}
                ticked={ticked}
                listsProblems={problems.length > 0}
              />
            )}
            {problems.length > 0 && (
              <SwitchRow
                label="Only problems"
                hint="Hides the rows that read cleanly."
                value={showsOnlyProblems}
                onChange={setShowsOnlyProblems}
              />
            )}
          </Column>
        }
        renderItem={({ item }) => (
          <ImportRow
            row={item}
            words={importer.words.rowWords(item, state.defaultSec)}
            isTicked={item.canAdd && !state.unticked.has(item.id)}
            onTick={state.toggleTick}
            onOffer={state.toggleOffer}
          />
        )}
      />
    </Sheet>
  );
}
