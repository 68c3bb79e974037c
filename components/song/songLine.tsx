import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { formatKeyAndTempo, formatMinutes } from "@/lib/format";
import type { SongSummary } from "@/lib/records/song";
import { dotted } from "@/lib/text";

export function SongLine({ song }: { song: SongSummary }) {
  const detail = dotted(song.artist, formatKeyAndTempo(song.key, song.bpm));
  return (
    <Row gap={12}>
      <Column fills gap={2}>
        <Text variant="strong" numberOfLines={2}>
          {song.title}
        </Text>
        {detail ? <Caption numberOfLines={2}>{detail}</Caption> : null}
      </Column>
      <Text variant="mono">{formatMinutes(song.targetSec)}</Text>
    </Row>
  );
}
