import { useState } from "react";
import Music from "lucide-react-native/icons/music";
import Search from "lucide-react-native/icons/search";

import { ImportSheet } from "@/components/import/importSheet";
import { TabScreen } from "@/components/shell/tabScreen";
import { AddButton } from "@/components/ui/addButton";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/emptyState";
import { FailureNotice } from "@/components/ui/failureNotice";
import { QueryList } from "@/components/ui/queryList";
import { SearchInput } from "@/components/ui/searchInput";
import { Row } from "@/components/ui/stack";
import { useAddToLibrary } from "@/hooks/useAddToLibrary";
import {
  useDeleteSong,
  useIsLibraryEmpty,
  useSongList,
  useTagFilter,
} from "@/hooks/useSongs";
import type { SongSummary } from "@/lib/records/song";
import { DeleteSongConfirmation } from "./deleteSongConfirmation";
import { SongRow } from "./songRow";
import { TagFilter } from "./tagFilter";

export function SongList() {
  const [isImporting, setIsImporting] = useState(false);
  const addToLibrary = useAddToLibrary();
  return (
    <>
      <Library onImport={() => setIsImporting(true)} />
      {isImporting && (
        <ImportSheet
          into="library"
          onAdd={addToLibrary}
          onClose={() => setIsImporting(false)}
        />
      )}
    </>
  );
}

function Library({ onImport }: { onImport(): void }) {
  const [search, setSearch] = useState("");
  const filter = useTagFilter();
  const songs = useSongList(search, filter.chosen);
  const [toDelete, setToDelete] = useState<SongSummary | null>(null);
  const remove = useDeleteSong();
  const isEmpty = useIsLibraryEmpty();
  const add = (
    <Row>
      <Button label="Import" variant="outline" onPress={onImport} />
      <AddButton href="/song" />
    </Row>
  );

  if (isEmpty) {
    return (
      <TabScreen title="Songs">
        <EmptyState
          icon={Music}
          title="No songs yet"
          hint="Add the songs you play, or import them from a spreadsheet or a message."
        >
          {add}
        </EmptyState>
      </TabScreen>
    );
  }

  const isLoaded = isEmpty !== undefined;
  return (
    <TabScreen title="Songs" after={isLoaded && add}>
      {isLoaded && <SearchInput value={search} onChangeText={setSearch} />}
      <TagFilter {...filter} />
      <FailureNotice failure={remove.failure} />
      <QueryList
        query={songs}
        // By place, so that a search redraws rows and does not rebuild their gestures.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => (
          <SongRow song={item} onAskDelete={setToDelete} />
        )}
        empty={
          <EmptyState
            icon={Search}
            title="No songs match"
            hint="Try fewer words, or clear the tag."
          />
        }
      />
      {toDelete && (
        <DeleteSongConfirmation
          song={toDelete}
          onConfirm={() => remove.run(toDelete.id)}
          onClose={() => setToDelete(null)}
        />
      )}
    </TabScreen>
  );
}
