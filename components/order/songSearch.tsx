import { useState } from "react";
import Plus from "lucide-react-native/icons/plus";

import { LockingButton } from "@/components/stage/tapButton";
import { FieldError } from "@/components/ui/field";
import type { Press } from "@/components/ui/pressable";
import { QueryList } from "@/components/ui/queryList";
import { SearchInput } from "@/components/ui/searchInput";
import { Column } from "@/components/ui/stack";
import { Caption } from "@/components/ui/text";
import { LIMITS } from "@/constants/limits";
import { useSongList } from "@/hooks/useSongs";
import { useLive } from "@/hooks/useStage";
import { useTap } from "@/hooks/useTap";
import { formatMinutes } from "@/lib/format";
import { songForm } from "@/lib/input/songForm";
import {
  droppedSongs,
  librarySong,
  REQUEST_SEC,
  requestedSong,
} from "@/lib/stage/runningOrder";
import type { Wish } from "@/lib/timer/taps";
import { OrderFrame } from "./orderFrame";
import { SearchRow } from "./searchRow";

/** Finds a song to play next, or after the last entry, as an encore. */
export function SongSearch({ onClose }: { onClose(): void }) {
  const [search, setSearch] = useState("");
  const songs = useSongList(search, null);
  const tap = useTap();
  const entries = useLive((live) => live.entries);
  const timer = useLive((live) => live.timer);
  const isEncore = timer.phase === "done";
  const isFull = entries.length >= LIMITS.entriesPerSet;
  const dropped = isEncore ? droppedSongs(entries, timer.waiting, search) : [];
  const request = songForm.shape.title.safeParse(search);

  async function pick(wish: Wish, press: Press) {
    if (await tap(wish, press)) onClose();
  }

  const header = (
    <Column gap={8}>
      {dropped.map((entry) => (
        <SearchRow
          key={entry.id}
          song={entry}
          note="Dropped"
          isEncore
          onPress={(press) =>
            pick({ type: "play_next", position: entry.position }, press)
          }
        />
      ))}
      {isFull && (
        <FieldError
          message={`A set holds at most ${LIMITS.entriesPerSet} entries.`}
        />
      )}
      {!isFull && search.trim() !== "" && (
        <>
          <LockingButton
            lock="add"
            label="Add request"
            detail={`“${search.trim()}”, at ${formatMinutes(REQUEST_SEC)}`}
            icon={Plus}
            variant="outline"
            onPress={(press) =>
              request.success &&
              pick({ type: "add", song: requestedSong(request.data) }, press)
            }
          />
          <FieldError message={request.error?.issues[0]?.message} />
        </>
      )}
    </Column>
  );

  return (
    <OrderFrame
      label={isEncore ? "Encore" : "Add song"}
      hasActionsOnTop
      actions={
        <SearchInput
          value={search}
          onChangeText={setSearch}
          placeholder="Search, or type a request"
          keyboardAppearance="dark"
          style={{ flex: 1, minWidth: 0 }}
        />
      }
      onClose={onClose}
    >
      <QueryList
        query={isFull ? { ...songs, data: [] } : songs}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <SearchRow
            song={librarySong(item)}
            note={item.artist}
            isEncore={isEncore}
            onPress={(press) =>
              pick({ type: "add", song: librarySong(item) }, press)
            }
          />
        )}
        empty={
          isFull ? null : <Caption>No song in your library matches.</Caption>
        }
      />
    </OrderFrame>
  );
}
