import { router } from "expo-router";
import Music from "lucide-react-native/icons/music";

import { TabScreen } from "@/components/shell/tabScreen";
import { AddButton } from "@/components/ui/addButton";
import { Card, CardButton } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/emptyState";
import { QueryList } from "@/components/ui/queryList";
import { useSongList } from "@/hooks/useSongs";
import { SongLine } from "./songLine";

export function SongList() {
  const songs = useSongList("", null);
  const add = <AddButton href="/song" />;
  return (
    <TabScreen title="Songs" after={!!songs.data?.length && add}>
      <QueryList
        query={songs}
        renderItem={({ item }) => (
          <Card testID="song-row">
            <CardButton onPress={() => router.navigate(`/song/${item.id}`)}>
              <SongLine song={item} />
            </CardButton>
          </Card>
        )}
        empty={
          <EmptyState
            icon={Music}
            title="No songs yet"
            hint="Start with the songs you play, and how long each one takes."
          >
            {add}
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
