import { useState } from "react";
import Music from "lucide-react-native/icons/music";

import { NewSongOffer } from "@/components/import/newSongOffer";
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
import type { AddToStore } from "@/hooks/useAddToLibrary";
import type { EntryRows } from "@/hooks/useEntryRows";
import { useSongList } from "@/hooks/useSongs";
import { formatDuration } from "@/lib/format";
import { plannedTotalSec } from "@/lib/input/entryRows";
import { typedTarget } from "@/lib/input/setForm";
import type { SongSummary } from "@/lib/records/song";
import { searchForm } from "@/lib/search";
import { countOf, dotted } from "@/lib/text";

type Props = {
  entries: EntryRows;
  /** The set's target time, as typed. */
  target: string;
  onCreate: AddToStore;
  onClose(): void;
};

const timeLeft = (sec: number) =>
  `${formatDuration(Math.abs(sec))} ${sec < 0 ? "over" : "left"}`;

export function SongPicker({ entries, target, onCreate, onClose }: Props) {
  const { rows, edit, limitMessage } = entries;
  const [search, setSearch] = useState("");
  const songs = useSongList(search, null);
  const title = search.trim();
  const offersNew =
    title !== "" &&
    songs.data?.every((song) => searchForm(song.title) !== searchForm(title));
  const totalSec = plannedTotalSec(rows);
  const targetSec = typedTarget.safeParse(target).data;
  const tally =
    limitMessage ??
    dotted(
      countOf(rows.length, "entry", "entries"),
      formatDuration(totalSec),
      !!targetSec && timeLeft(targetSec - totalSec),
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
          title ? (
            <Caption>No songs match</Caption>
          ) : (
            <EmptyState
              icon={Music}
              title="No songs yet"
              hint="Type a title above to create a song."
            />
          )
        }
        ListFooterComponent={
          offersNew ? <NewSongOffer title={title} onCreate={onCreate} /> : null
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
