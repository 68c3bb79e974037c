export { SongList as default } from "@/components/song/songList";
