import { useLocalSearchParams } from "expo-router";

import { WithRecord } from "@/components/shell/withRecord";
import { SongEditor } from "@/components/song/songEditor";
import { useSong } from "@/hooks/useSongs";

export default function SongRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord query={useSong(id)} otherwise="/">
      {(song) => <SongEditor key={song.id} saved={song} />}
    </WithRecord>
  );
}
