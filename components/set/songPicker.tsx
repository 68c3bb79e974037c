import { useState } from "react";
import Music from "lucide-react-native/icons/music";

import { SongLine } from "@/components/song/songLine";
import { Alert } from "@/components/ui/alert";
import { Button } from "@/components/ui/button";
import { Card, CardButton } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/emptyState";
import { QueryList } from "@/components/ui/queryList";
import { SearchInput } from "@/components/ui/searchInput";
import { Sheet } from "@/components/ui/sheet";
import { Caption, Text } from "@/components/ui/text";
import { GUTTER } from "@/constants/theme";
import type { EntryRows } from "@/hooks/useEntryRows";
import { useSongList } from "@/hooks/useSongs";
import { formatDuration } from "@/lib/format";
import { plannedTotalSec } from "@/lib/input/entryRows";
import type { SongSummary } from "@/lib/records/song";
import { countOf, dotted } from "@/lib/text";

type Props = { entries: EntryRows; onClose(): void };

export function SongPicker({ entries, onClose }: Props) {
  const { rows, edit, limitMessage } = entries;
  const [search, setSearch] = useState("");
  const songs = useSongList(search, null);
  const tally =
    limitMessage ??
    dotted(
      countOf(rows.length, "entry", "entries"),
      formatDuration(plannedTotalSec(rows)),
    );
  return (
    <Sheet
      title="Pick songs"
      hasCancel={false}
      action={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <SearchInput value={search} onChangeText={setSearch} />
      <Alert role="status" text={tally}>
        <Caption
          tone={limitMessage ? "destructive" : "onMuted"}
          style={{ paddingHorizontal: GUTTER, paddingTop: 4 }}
        >
          {tally}
        </Caption>
      </Alert>
      <QueryList
        query={songs}
        renderItem={({ item }) => (
          <PickRow
            song={item}
            count={rows.filter((row) => row.songId === item.id).length}
            onPick={edit.addSong}
          />
        )}
        empty={
          <EmptyState
            icon={Music}
            title={search ? "No songs match" : "No songs yet"}
            hint="Songs come from your library. Save this set, and add them on the Songs tab."
          />
        }
      />
    </Sheet>
  );
}

type RowProps = {
  song: SongSummary;
  count: number;
  onPick(song: SongSummary): void;
};

function PickRow({ song, count, onPick }: RowProps) {
  return (
    <Card>
      <CardButton testID="pick-row" onPress={() => onPick(song)}>
        <SongLine song={song} />
        {/* Out of the flow, so that the next song stays under the thumb. */}
        {count > 0 && (
          <Text
            variant="label"
            tone="link"
            style={{ position: "absolute", top: 0, right: 14, fontSize: 12 }}
          >
            {count > 1 ? `In set ×${count}` : "In set"}
          </Text>
        )}
      </CardButton>
    </Card>
  );
}
