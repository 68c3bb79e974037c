import { useLocalSearchParams } from "expo-router";

import { WithRecord } from "@/components/shell/withRecord";
import { SongEditor } from "@/components/song/songEditor";
import { useSong } from "@/hooks/useSongs";

export default function SongRoute() {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const query = useSong(id);
  if (!id) return <SongEditor saved={null} />;
  return (
    <WithRecord query={query} otherwise="/">
      {(song) => <SongEditor key={song.id} saved={song} />}
    </WithRecord>
  );
}
