import { SongEditor } from "@/components/song/songEditor";

export default function NewSongRoute() {
  return <SongEditor saved={null} />;
}
