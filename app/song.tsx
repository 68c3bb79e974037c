import { useLocalSearchParams } from "expo-router";

import { WithRecord } from "@/components/shell/withRecord";
import { SongEditor } from "@/components/song/songEditor";
import { useSong } from "@/hooks/useSongs";

export default function SongRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <SavedSong id={id} /> : <SongEditor saved={null} />;
}

function SavedSong({ id }: { id: string }) {
  const query = useSong(id);
  return (
    <WithRecord query={query} otherwise="/">
      {(song) => <SongEditor key={song.id} saved={song} />}
    </WithRecord>
  );
}
