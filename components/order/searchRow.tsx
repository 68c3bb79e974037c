import { Card, CardButton } from "@/components/ui/card";
import type { Press } from "@/components/ui/pressable";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { OVERRUN_COLOR, PALETTES } from "@/constants/theme";
import { useLive } from "@/hooks/useStage";
import { formatDifference, formatMinutes } from "@/lib/format";
import { dotted } from "@/lib/text";
import { later, timeOver } from "@/lib/timer/readout";
import type { EntryContent } from "@/lib/timer/snapshot";

type Props = {
  song: EntryContent;
  note: string | null;
  isEncore: boolean;
  onPress(press: Press): void;
};

export function SearchRow({ song, note, isEncore, onPress }: Props) {
  return (
    <Card style={{ borderColor: PALETTES.stage.accent }}>
      <CardButton testID="pick-row" onPress={onPress}>
        <Row gap={12}>
          <Column fills>
            <Text variant="heading" numberOfLines={1}>
              {song.title}
            </Text>
            <Caption numberOfLines={1}>
              {dotted(formatMinutes(song.plannedSec), song.key, note)}
            </Caption>
          </Column>
          {isEncore && <OverIfPlayed plannedSec={song.plannedSec} />}
        </Row>
      </CardButton>
    </Card>
  );
}

/** The time over, if the song began now. */
function OverIfPlayed({ plannedSec }: { plannedSec: number }) {
  const sec = useLive(
    (live) => timeOver(live.performance, later(live, plannedSec * 1000))?.sec,
  );
  if (sec === undefined) return null;
  return (
    <Text variant="figure" style={sec > 0 && { color: OVERRUN_COLOR }}>
      {formatDifference(sec)}
    </Text>
  );
}
